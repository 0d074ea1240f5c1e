import type { PhoneOptions } from '../../preview/phoneOptions';
import type { PhoneDriver } from '../PhoneDriver';

/** Saves the current screen in light, in dark and with large text, `settleMs` of page time later. */
export type Capture = (name: string, settleMs?: number) => Promise<void>;

/** A path through the app, from a newly opened phone page. */
export interface Scene {
  name: string;
  phoneOptions?: Partial<PhoneOptions>;
  play(phone: PhoneDriver, capture: Capture): Promise<void>;
}

/** Jumps ahead in the page's clock, past a toast, a read lock or a check period. */
export async function skipSeconds({ page }: PhoneDriver, secondCount: number): Promise<void> {
  await page.clock.fastForward(secondCount * 1000);
}

/** Scrolls every scroll view of the page to its end. */
export function scrollToEnd({ page }: PhoneDriver): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}
