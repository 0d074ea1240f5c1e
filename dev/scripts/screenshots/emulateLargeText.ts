import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Sets text to 200% or back. A browser has no system text size, and react-native-web drops
 * `maxFontSizeMultiplier`, so each text's limit is read from the React tree. Icons have none set.
 */
export function emulateLargeText(page: Page, isLarge: boolean): Promise<void> {
  return page.evaluate(scalesText => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ];
    for (const { style } of elements.filter(element => 'scaled' in element.dataset)) {
      style.removeProperty('font-size');
      style.removeProperty('line-height');
    }
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of scalesText ? sizes : []) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = fiberEntry?.[1] as Fiber | null | undefined;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const scale = fiber?.memoizedProps?.maxFontSizeMultiplier;
      if (scale) {
        element.dataset.scaled = '';
        element.style.fontSize = `${fontSize * scale}px`;
        element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : 'normal';
      }
    }
  }, isLarge);
}
