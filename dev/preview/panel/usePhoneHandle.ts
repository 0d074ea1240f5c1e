import { useEffect, useReducer, type RefObject } from 'react';
import type { PhoneHandle } from '../PhoneHandle';

const POLL_INTERVAL_MS = 200;

/**
 * Returns the handle of the page in `frameRef`, or undefined while it loads. The simulator and the
 * services are mutable objects without change events, so the caller re-renders on an interval.
 */
export function usePhoneHandle(
  frameRef: RefObject<HTMLIFrameElement | null>,
): PhoneHandle | undefined {
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return frameRef.current?.contentWindow?.eftase;
}
