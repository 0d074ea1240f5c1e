import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

/** The first load waits for Vite to bundle the dependencies. */
export const LOAD_TIMEOUT_MS = 120_000;

export interface OpenedPage {
  /** Closing the page closes its browser context. */
  page: Page;
  /** Console errors and uncaught exceptions so far. The array grows while the page is open. */
  errors: string[];
}

export async function openPage(
  browser: Browser,
  url: string,
  options: BrowserContextOptions,
): Promise<OpenedPage> {
  const page = await browser.newPage(options);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  await page.goto(url, { timeout: LOAD_TIMEOUT_MS });
  return { page, errors };
}
