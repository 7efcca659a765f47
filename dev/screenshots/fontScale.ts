import type { Page } from 'playwright-core';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Enlarges all text as Android's font size setting does, which react-native-web lacks. The limits
 * in `allowFontScaling` and `maxFontSizeMultiplier` never reach the DOM, so they are read from React.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    function findMultiplier(element: Element): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return Math.min(scale, maxFontSizeMultiplier ?? 1);
        }
      }
      return scale;
    }

    const selector = '#root [dir="auto"], #root [dir="auto"] span, #root input, #root textarea';
    const targets = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: findMultiplier(element) };
    });
    for (const { element, fontSize, lineHeight, multiplier } of targets) {
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }, fontScale);
}
