import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input:not([role=switch]), textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider], div[role=switch]';

/** Lists the visible controls that have no name or are smaller than MIN_TARGET_SIZE. */
export function findInaccessibleControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const isInlineLink = getComputedStyle(control).display === 'inline';
        if (
          !control.checkVisibility() ||
          control.closest('[aria-hidden=true]') ||
          isInlineLink
        ) {
          return [];
        }
        const name = control.ariaLabel || control.textContent;
        const {offsetWidth, offsetHeight} = control;
        return name && Math.min(offsetWidth, offsetHeight) >= minSize
          ? []
          : [`"${name}" ${offsetWidth}×${offsetHeight}`];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Lists the colours on the page that are not a shade of grey. */
export function findHues(page: Page) {
  return page.evaluate(() => {
    const colors = new Set<string>();
    for (const element of document.querySelectorAll('#root *')) {
      const {color, backgroundColor, borderTopColor, fill, stroke} =
        getComputedStyle(element);
      [color, backgroundColor, borderTopColor, fill, stroke].forEach(value =>
        colors.add(value),
      );
    }
    return Array.from(colors).filter(
      color => color.startsWith('rgb') && !/\((\d+), \1, \1\b/.test(color),
    );
  });
}
