import type { Page } from '@playwright/test';

/** Lists each text that crosses a side of its card, button or pill, and each figure that is truncated. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const tolerance = 1;
    const figurePattern = /^[+−]?[A-Z]{0,3}\p{Sc}?[\d,.:–%]+$/u;

    function findContainer(element) {
      const parent = element.parentElement;
      if (parent === null || getComputedStyle(parent).borderRadius !== '0px') {
        return parent;
      }
      return findContainer(parent);
    }

    function isOutsideContainer(element) {
      const bounds = findContainer(element)?.getBoundingClientRect();
      const { left, right } = element.getBoundingClientRect();
      return (
        bounds &&
        (left < bounds.left - tolerance || right > bounds.right + tolerance)
      );
    }

    function isTruncatedFigure(element) {
      return (
        figurePattern.test(element.textContent) &&
        element.scrollWidth > element.clientWidth
      );
    }

    return [...document.querySelectorAll('#root [dir]')]
      .filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      )
      .filter(
        element => isOutsideContainer(element) || isTruncatedFigure(element),
      )
      .map(element => element.textContent);
  });
}
