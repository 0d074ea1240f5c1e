import { useEffect, useReducer } from 'react';

/** The current time. The component renders again every `intervalMs` until `until` has passed. */
export function useNow(intervalMs: number, until: number | undefined): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  const isTicking = until !== undefined && now < until;

  useEffect(() => {
    const timer = isTicking ? setInterval(rerender, intervalMs) : undefined;
    return () => clearInterval(timer);
  }, [intervalMs, isTicking]);

  return now;
}
