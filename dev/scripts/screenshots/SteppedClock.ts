import type { Page } from 'playwright-core';

const STEP_MS = 50;

/**
 * Advances the page's clock in steps. Page time then depends on how many steps ran, not on how busy
 * the machine is, and it can stop on a state that lasts only a moment.
 */
export class SteppedClock {
  private isStepping = false;
  private stepping = Promise.resolve();

  private constructor(private readonly page: Page) {}

  static async install(page: Page): Promise<SteppedClock> {
    const now = Date.now();
    await page.clock.install({ time: now - 60_000 });
    await page.clock.pauseAt(now);
    const clock = new SteppedClock(page);
    clock.startStepping();
    return clock;
  }

  /** Lets `settleMs` of page time pass, then runs `task` with the clock stopped. */
  async runStopped(settleMs: number, task: () => Promise<void>): Promise<void> {
    await this.stopStepping();
    for (let elapsedMs = 0; elapsedMs < settleMs; elapsedMs += STEP_MS) {
      await this.page.clock.runFor(STEP_MS);
    }
    await task();
    this.startStepping();
  }

  stopStepping(): Promise<void> {
    this.isStepping = false;
    return this.stepping;
  }

  private startStepping(): void {
    this.isStepping = true;
    this.stepping = (async () => {
      while (this.isStepping) {
        await this.page.clock.runFor(STEP_MS);
        await this.page.waitForTimeout(STEP_MS / 2);
      }
    })();
  }
}
