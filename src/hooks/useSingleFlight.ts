import { useRef, useState } from 'react';

/**
 * Runs one task at a time and drops the others. The lock is a ref, because two taps in one frame
 * would both see the old state.
 */
export function useSingleFlight(): [
  isBusy: boolean,
  runTask: (task: () => Promise<unknown>) => Promise<void>,
] {
  const isLocked = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsBusy(false);
    }
  }

  return [isBusy, runTask];
}
