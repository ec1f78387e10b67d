// Runs the real Sentry JavaScript SDK over a fake of its native module, which is the transport.
import {addBreadcrumb, setExtra, setTag, setUser} from '@sentry/react-native';
import {NativeModules, Platform} from 'react-native';
import {SentryCrashReporter} from './SentryCrashReporter';

const DSN = 'https://key@sentry.invalid/1';
const BUNDLE_NAME = Platform.select({ios: 'main.jsbundle', android: 'index.android.bundle'});
const BUNDLE_PATH = Platform.select({
  ios: '/private/var/containers/Bundle/Application/0A1B/Chalkline.app/main.jsbundle',
  android: 'index.android.bundle',
});

const PROJECT_NAME = 'Whitlock Cottage';
const LABEL = 'Bay window';
const READING = '3.417 m';
const PHOTO_PATH = 'file:///documents/media/porch.jpg';
const USER_DATA = `${PROJECT_NAME}, ${LABEL}, ${READING}, ${PHOTO_PATH}`;
const USER_DATA_PATTERN = /Whitlock|Cottage|Bay|window|3\.417 m|media|porch/;

const nativeSdk = {
  initNativeSdk: jest.fn(async () => true),
  closeNativeSdk: jest.fn(async () => {}),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({id: 'com.chalkline.app', version: '1.0.0', build: '7'}),
  addBreadcrumb: () => {},
  setExtra: () => {},
  setTag: () => {},
  setUser: () => {},
};
NativeModules.RNSentry = nativeSdk;

// On an engine other than Hermes, the SDK replaces the global Promise.
globalThis.HermesInternal = {hasPromise: () => true, enablePromiseRejectionTracker: () => {}};

const defaultErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(defaultErrorHandler);

let reporter;

/** Returns an error with the stack format of a Hermes release build. */
function createHermesError(message, name = 'TypeError') {
  const stack = `${name}: ${message}\n    at saveItem (address at ${BUNDLE_PATH}:1:5200)`;
  return Object.assign(new Error(message), {name, stack});
}

function flushSdk() {
  return jest.advanceTimersByTimeAsync(100);
}

async function setEnabled(isEnabled) {
  reporter.enable(isEnabled);
  await flushSdk();
}

async function getSentEnvelopes() {
  await flushSdk();
  return nativeSdk.captureEnvelope.mock.calls.map(([base64]) => atob(base64));
}

async function getSentEvent() {
  const [envelope] = await getSentEnvelopes();
  // The envelope header and the item header precede the event.
  return JSON.parse(envelope.split('\n')[2]);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  reporter = new SentryCrashReporter(DSN);
});

afterEach(() => setEnabled(false));

describe('opt-in', () => {
  it('does not initialise the SDK before opt-in', async () => {
    reporter.capture(createHermesError('Failure'));
    await setEnabled(false);

    expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  });

  it('does not initialise the SDK with an empty DSN', async () => {
    reporter = new SentryCrashReporter('');

    await setEnabled(true);

    expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  });

  it('initialises the SDK once for repeated opt-ins', async () => {
    await setEnabled(true);
    await setEnabled(true);

    expect(nativeSdk.initNativeSdk).toHaveBeenCalledTimes(1);
  });

  it('turns off native capture, sessions and client reports', async () => {
    await setEnabled(true);

    expect(nativeSdk.initNativeSdk.mock.calls[0][0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
    });
  });

  it('does not send an error captured before opt-in', async () => {
    reporter.capture(createHermesError('Failure'));
    await setEnabled(true);

    expect(await getSentEnvelopes()).toEqual([]);
  });
});

describe('opt-out', () => {
  beforeEach(() => setEnabled(true));

  it('closes the native SDK', async () => {
    await setEnabled(false);

    expect(nativeSdk.closeNativeSdk).toHaveBeenCalledTimes(1);
  });

  it('stops sending at once, while the SDK is still closing', async () => {
    reporter.enable(false);

    reporter.capture(createHermesError('Captured'));
    ErrorUtils.reportFatalError(createHermesError('Uncaught'));

    expect(await getSentEnvelopes()).toEqual([]);
  });

  it('still passes an uncaught error to the default handler', async () => {
    const error = createHermesError('Uncaught');
    await setEnabled(false);

    ErrorUtils.reportFatalError(error);
    await flushSdk();

    expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
  });

  it('sends again after an immediate second opt-in', async () => {
    reporter.enable(false);
    await setEnabled(true);

    reporter.capture(createHermesError('Failure'));

    expect(await getSentEnvelopes()).toHaveLength(1);
  });
});

describe('outgoing event', () => {
  beforeEach(() => setEnabled(true));

  it('contains exactly the allow-listed fields', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(26);

    reporter.capture(createHermesError('Failure'));

    expect(await getSentEvent()).toEqual({
      event_id: expect.stringMatching(/^[0-9a-f]{32}$/),
      timestamp: expect.any(Number),
      level: 'error',
      platform: 'javascript',
      environment: 'development',
      release: 'com.chalkline.app@1.0.0+7',
      dist: '7',
      tags: {'os.name': Platform.OS, 'os.version': '26'},
      sdk: expect.objectContaining({settings: {infer_ip: 'never'}}),
      exception: {
        values: [
          {
            type: 'TypeError',
            mechanism: {type: 'generic', handled: true},
            stacktrace: {
              frames: [{filename: `app:///${BUNDLE_NAME}`, lineno: 1, colno: 5201, in_app: true}],
            },
          },
        ],
      },
    });
  });

  it('marks an uncaught error as fatal and unhandled', async () => {
    ErrorUtils.reportFatalError(createHermesError('Uncaught'));

    expect(await getSentEvent()).toMatchObject({
      level: 'fatal',
      exception: {values: [{mechanism: {type: 'onerror', handled: false}}]},
    });
  });

  it.each([
    ['the message', createHermesError(USER_DATA)],
    [
      'message lines that parse as stack frames',
      createHermesError(
        [
          'Cannot save',
          `    at ${PROJECT_NAME} (${PHOTO_PATH}:1:2)`,
          `${LABEL}@${PHOTO_PATH}`,
          `    at ${LABEL} ${READING} (${BUNDLE_PATH}:1:2)`,
        ].join('\n'),
      ),
    ],
    ['the error name', createHermesError('Failure', PROJECT_NAME)],
    ['the cause', Object.assign(createHermesError('Failure'), {cause: new Error(USER_DATA)})],
    ['a thrown string', USER_DATA],
    ['a thrown object', {name: PROJECT_NAME, [LABEL]: READING, photoPath: PHOTO_PATH}],
  ])('omits user data in %s', async (_location, error) => {
    reporter.capture(error);

    expect(await getSentEnvelopes()).toEqual([expect.not.stringMatching(USER_DATA_PATTERN)]);
  });

  it('omits user data in an uncaught error', async () => {
    ErrorUtils.reportFatalError(createHermesError(USER_DATA));

    expect(await getSentEnvelopes()).toEqual([expect.not.stringMatching(USER_DATA_PATTERN)]);
  });

  it('omits user data in the scope', async () => {
    setUser({username: PROJECT_NAME});
    setTag('label', LABEL);
    setExtra('reading', READING);
    addBreadcrumb({message: PHOTO_PATH});

    reporter.capture(createHermesError('Failure'));

    expect(await getSentEnvelopes()).toEqual([expect.not.stringMatching(USER_DATA_PATTERN)]);
  });
});
