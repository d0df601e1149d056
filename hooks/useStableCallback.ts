import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function whose identity never changes, and that calls the `callback` of the latest render. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Arguments) => latestCallback.current(...args), []);
}
