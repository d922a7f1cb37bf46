import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function that keeps its identity and calls the latest `callback`, for a memoized child's events. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
