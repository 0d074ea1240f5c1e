import type { Browser, Page } from 'playwright-core';
import type {} from '../preview/PhoneHandle';
import { getPhonePath, type PhoneOptions } from '../preview/phoneOptions';

/** The first load waits for Vite to bundle the dependencies. */
const LOAD_TIMEOUT_MS = 120_000;

export interface OpenPhoneOptions extends Partial<PhoneOptions> {
  /** Defaults to 390 × 844. At a height of 700 or less the phone has no notch and no home bar. */
  size?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  deviceScaleFactor?: number;
  /** Defaults to Europe/Athens. */
  timezoneId?: string;
}

export interface OpenedPhone {
  /** `window.eftase` is set. Closing the page closes its browser context. */
  page: Page;
  /** Console errors and uncaught exceptions so far. The array grows while the page is open. */
  errors: string[];
}

export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: OpenPhoneOptions = {},
): Promise<OpenedPhone> {
  const page = await browser.newPage({
    viewport: options.size ?? { width: 390, height: 844 },
    locale: options.locale ?? 'en-GB',
    timezoneId: options.timezoneId ?? 'Europe/Athens',
    colorScheme: options.colorScheme,
    reducedMotion: options.reducedMotion,
    deviceScaleFactor: options.deviceScaleFactor,
  });
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });

  await page.goto(previewUrl + getPhonePath(options), { timeout: LOAD_TIMEOUT_MS });
  try {
    await page.waitForFunction(() => 'eftase' in window);
  } catch (cause) {
    throw new Error(`The phone page did not start. Errors:\n${errors.join('\n')}`, { cause });
  }
  return { page, errors };
}
