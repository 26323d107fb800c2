import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until `deadlineMs`, and re-renders once a second until then. */
export function useSecondsUntil(deadlineMs) {
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((deadlineMs - Date.now()) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(forceRender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
