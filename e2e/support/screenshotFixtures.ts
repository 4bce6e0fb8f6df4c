import path from 'node:path';
import type { Locator } from '@playwright/test';
import { applyPhoneTextSizes } from './applyPhoneTextSizes';
import { LARGE_DISPLAY, SMALL_DISPLAY } from './displays';
import { test as phoneTest, expect } from './fixtures';
import { listClippedTexts } from './listClippedTexts';
import { SCREENSHOT_DIRECTORY } from './paths';
import type { Phone } from './Phone';
import type { TestPlayer } from './TestServer';
import { waitForStableLayout } from './waitForStableLayout';

/** Android's largest text size. */
const LARGE_FONT_SCALE = 2;

interface ScreenshotFixtures {
  /** The main demo player. */
  player: TestPlayer;
  /** The app is not launched yet, so a test can intercept its first requests. */
  phone: Phone;
  /** Saves `screenshots/<spec name>/<name>-<width>.png` for both displays, scrolled to any `target`. */
  captureScreen(name: string, target?: Locator): Promise<void>;
  /** As `captureScreen` for `<name>-large-text`, at the largest system text size. */
  captureLargeText(name: string, target?: Locator): Promise<void>;
}

export const test = phoneTest.extend<ScreenshotFixtures>({
  player: async ({ server }, provide) =>
    provide(await server.signInDemoPlayer()),

  phone: async ({ createPhone }, provide) => provide(await createPhone()),

  page: ({ phone }, provide) => provide(phone.page),

  captureScreen: ({ phone, page }, provide, testInfo) =>
    provide(async (name, target) => {
      const areaName = path.basename(testInfo.file, '.spec.ts');
      await waitForStableLayout(page);

      for (const display of [SMALL_DISPLAY, LARGE_DISPLAY]) {
        await phone.setDisplay(display);
        await phone.network.waitUntilIdle();
        await waitForStableLayout(page);
        await applyPhoneTextSizes(page);
        if (target) {
          await target.evaluate(element =>
            element.scrollIntoView({ block: 'center' }),
          );
          await waitForStableLayout(page);
        }
        const fileName = `${name}-${display.viewport.width}.png`;
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, areaName, fileName),
        });
        expect
          .soft(await listClippedTexts(page), `Clipped text in ${fileName}`)
          .toEqual([]);
      }
    }),

  captureLargeText: ({ phone, captureScreen }, provide) =>
    provide(async (name, target) => {
      await phone.updateState({ fontScale: LARGE_FONT_SCALE });
      await captureScreen(`${name}-large-text`, target);
      await phone.updateState({ fontScale: 1 });
      await applyPhoneTextSizes(phone.page);
    }),
});

export { expect };
