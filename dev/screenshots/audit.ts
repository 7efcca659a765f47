import axe from 'axe-core';
import type { Page } from 'playwright-core';

import { touchTarget } from '../../src/theme/spacing';

/** Keyboard access to a scrolling region is the browser's concern; Android scrolls any region. */
const BROWSER_ONLY_RULES = { 'scrollable-region-focusable': { enabled: false } };

export async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
  const { violations } = await page.evaluate(
    (rules) =>
      (Reflect.get(window, 'axe') as typeof axe).run('#root', {
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
        resultTypes: ['violations'],
        rules,
      }),
    BROWSER_ONLY_RULES,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) =>
        `${id}: ${any[0]?.message ?? ''} ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
    ),
  );
}

/** Finds controls below the minimum touch target, and text that is cut off. */
export function findLayoutProblems(page: Page): Promise<string[]> {
  return page.evaluate((minimumSize) => {
    const selectVisible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    const getName = (element: HTMLElement) => element.ariaLabel ?? element.textContent;
    const controls = selectVisible(
      '[role="button"], [role="radio"], [role="switch"], [role="checkbox"], [role="tab"], button',
    );
    return [
      ...controls
        .filter(
          ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
        )
        .map((element) => `touch target under ${minimumSize} dp: ${getName(element)}`),
      ...selectVisible('[dir="auto"]')
        .filter(({ scrollWidth, clientWidth }) => clientWidth > 0 && scrollWidth > clientWidth + 1)
        .map((element) => `text is cut off: ${getName(element)}`),
    ];
  }, touchTarget.standard);
}
