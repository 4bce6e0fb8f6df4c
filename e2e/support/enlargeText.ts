import type { Page } from '@playwright/test';
import { fontSizes } from '../../src/theme/metrics';

/** The limits that `AppText` sets on the phone's text size. */
const MAX_FONT_SCALE = 1.5;
const MAX_DISPLAY_FONT_SCALE = 1.2;
const DISPLAY_VARIANTS = ['hero', 'title'];

/** Imitates large system text, which a browser lacks. Returns a function that undoes it. */
export async function enlargeText(
  page: Page,
  fontScale = MAX_FONT_SCALE,
): Promise<() => Promise<void>> {
  const rules = Object.entries(fontSizes).map(
    ([variant, { fontSize, lineHeight }]) => {
      const scale = DISPLAY_VARIANTS.includes(variant)
        ? Math.min(fontScale, MAX_DISPLAY_FONT_SCALE)
        : fontScale;
      return `.text-${variant} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px; }`;
    },
  );
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  return () => styleTag.evaluate((element: Element) => element.remove());
}
