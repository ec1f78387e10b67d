import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';
import {Platform} from 'react-native';

const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/**
 * `error.stack` starts with the message, whose lines Sentry may parse as frames. So only positions
 * in the bundle are kept; the source map restores the function names.
 */
function sanitizeFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(({filename = ''}) => BUNDLE_FILE_NAMES.includes(filename))
    .map(({filename, lineno, colno}) => ({filename, lineno, colno, in_app: true}));
}

function sanitizeException({type = '', mechanism, stacktrace}: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {frames: sanitizeFrames(stacktrace?.frames ?? [])},
  };
}

/** Rebuilds `event` from an allow-list of the fields that cannot contain user data. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    tags: {'os.name': Platform.OS, 'os.version': String(Platform.Version)},
    exception: {values: event.exception?.values?.map(sanitizeException)},
  };
}
