export type Limiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks in call order, at most `concurrency` at a time. */
export function createLimiter(concurrency: number): Limiter {
  const waitingTasks: Array<() => void> = [];
  let runningCount = 0;

  return async task => {
    if (runningCount < concurrency) {
      runningCount += 1;
    } else {
      await new Promise<void>(resolve => waitingTasks.push(resolve));
    }
    try {
      return await task();
    } finally {
      const startNextTask = waitingTasks.shift();
      if (startNextTask) {
        startNextTask();
      } else {
        runningCount -= 1;
      }
    }
  };
}
