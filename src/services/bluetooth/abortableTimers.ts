import {ConnectionError} from './BleTransport';

const REQUEST_ATTEMPT_COUNT = 3;
const REPLY_TIMEOUT_MS = 1500;

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The Bluetooth operation was aborted');
  }
}

/** Calls `callback` after `delayMs`, or earlier if `signal` aborts. Returns a function that cancels it. */
export function scheduleCallback(
  callback: () => void,
  delayMs: number,
  signal: AbortSignal,
): () => void {
  const cancelCallback = () => {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', runCallback);
  };
  const runCallback = () => {
    cancelCallback();
    callback();
  };
  const timeoutId = setTimeout(runCallback, delayMs);
  signal.addEventListener('abort', runCallback);
  return cancelCallback;
}

/** Returns whether `promise` resolved within `timeoutMs`. Rejects if it rejects or `signal` aborts. */
export async function waitForPromise(
  promise: Promise<unknown>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  throwIfAborted(signal);
  const hasResolved = await new Promise<boolean>((resolve, reject) => {
    const cancelTimeout = scheduleCallback(() => resolve(false), timeoutMs, signal);
    promise.finally(cancelTimeout).then(() => resolve(true), reject);
  });
  throwIfAborted(signal);
  return hasResolved;
}

/** Resolves after `delayMs`. Rejects if `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>(resolve => scheduleCallback(resolve, delayMs, signal));
  throwIfAborted(signal);
}

/** Repeats `sendRequest` until `reply` resolves, because a new subscription can miss the first reply. */
export async function requestUntilReply(
  sendRequest: () => Promise<void>,
  reply: Promise<unknown>,
  signal: AbortSignal,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < REQUEST_ATTEMPT_COUNT; attemptIndex += 1) {
    await sendRequest();
    if (await waitForPromise(reply, REPLY_TIMEOUT_MS, signal)) {
      return;
    }
  }
  throw new ConnectionError('noReply', `No reply to ${REQUEST_ATTEMPT_COUNT} requests`);
}
