import type { PhoneDriver } from '../PhoneDriver';

/** Advances the page's clock past a toast, a read lock or a check period. */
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
