import {useRef, useState} from 'react';
import {useServices} from './useServices';

interface AsyncAction<Parameters extends unknown[]> {
  /** Starts the action, unless it is already running. */
  runAction: (...parameters: Parameters) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Tracks an action that the user starts and that can fail. A double tap runs it once. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown> | void,
): AsyncAction<Parameters> {
  const {crashReporter} = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // A second tap can arrive before `status` has been rendered.
  const isRunningRef = useRef(false);

  const runOnce = async (parameters: Parameters) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('pending');
    try {
      await action(...parameters);
      setStatus('idle');
    } catch (error) {
      crashReporter.capture(error);
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  };

  return {
    runAction: (...parameters) => void runOnce(parameters),
    isPending: status === 'pending',
    hasFailed: status === 'failed',
  };
}
