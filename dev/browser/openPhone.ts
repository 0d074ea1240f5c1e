import type { Browser } from 'playwright-core';
import type {} from '../preview/PhoneHandle';
import { getPhonePath, type PhoneOptions } from '../preview/phoneOptions';
import { LOAD_TIMEOUT_MS, openPage, type OpenedPage } from './openPage';

export interface OpenPhoneOptions extends Partial<PhoneOptions> {
  /** Defaults to 390 × 844. At a height of 700 or less the phone has no notch and no home bar. */
  size?: { width: number; height: number };
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  deviceScaleFactor?: number;
}

/** Resolves once `window.eftase` is set. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  options: OpenPhoneOptions = {},
): Promise<OpenedPage> {
  const { page, errors } = await openPage(browser, previewUrl + getPhonePath(options), {
    viewport: options.size ?? { width: 390, height: 844 },
    locale: options.locale ?? 'en-GB',
    timezoneId: 'Europe/Athens',
    colorScheme: options.colorScheme,
    reducedMotion: options.reducedMotion,
    deviceScaleFactor: options.deviceScaleFactor,
  });
  try {
    await page.waitForFunction(() => 'eftase' in window, undefined, { timeout: LOAD_TIMEOUT_MS });
  } catch (cause) {
    throw new Error(`The phone page did not start. Errors:\n${errors.join('\n')}`, { cause });
  }
  return { page, errors };
}
