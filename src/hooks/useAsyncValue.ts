import {useEffect, useState} from 'react';
import {useLatestCallback} from './useLatestCallback';

type AsyncValue<Value> =
  {status: 'loading'} | {status: 'loaded'; value: Value} | {status: 'failed'; error: unknown};

/** Calls `loadValue` on mount, and again on each `retryLoad`. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncValue<Value> & {retryLoad: () => void} {
  const [result, setResult] = useState<AsyncValue<Value>>({status: 'loading'});

  const startLoad = useLatestCallback(() => {
    loadValue().then(
      value => setResult({status: 'loaded', value}),
      (error: unknown) => setResult({status: 'failed', error}),
    );
  });
  useEffect(startLoad, [startLoad]);

  const retryLoad = () => {
    setResult({status: 'loading'});
    startLoad();
  };
  return {...result, retryLoad};
}
