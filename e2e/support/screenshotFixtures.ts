import path from 'node:path';
import { LARGE_DISPLAY, SMALL_DISPLAY } from './displays';
import { enlargeText } from './enlargeText';
import { test as phoneTest, expect } from './fixtures';
import { SCREENSHOT_DIRECTORY } from './paths';
import type { Phone } from './Phone';
import type { TestPlayer } from './TestServer';
import { waitForStableLayout } from './waitForStableLayout';

interface ScreenshotFixtures {
  /** The main demo player. */
  player: TestPlayer;
  /** The app is not launched yet, so a test can intercept its first requests. */
  phone: Phone;
  /** Saves `screenshots/<spec name>/<name>-<width>.png` for both displays. */
  captureScreen(name: string): Promise<void>;
  /** As `captureScreen` for `<name>-large-text`, at the largest text size unless `fontScale` is given. */
  captureLargeText(name: string, fontScale?: number): Promise<void>;
}

export const test = phoneTest.extend<ScreenshotFixtures>({
  player: async ({ server }, provide) =>
    provide(await server.signInDemoPlayer()),

  phone: async ({ createPhone }, provide) => provide(await createPhone()),

  page: ({ phone }, provide) => provide(phone.page),

  captureScreen: ({ phone, page }, provide, testInfo) =>
    provide(async name => {
      const areaName = path.basename(testInfo.file, '.spec.ts');
      await waitForStableLayout(page);

      for (const display of [SMALL_DISPLAY, LARGE_DISPLAY]) {
        await phone.setDisplay(display);
        await phone.network.waitUntilIdle();
        await waitForStableLayout(page);
        const fileName = `${name}-${display.viewport.width}.png`;
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, areaName, fileName),
        });
      }
    }),

  captureLargeText: ({ page, captureScreen }, provide) =>
    provide(async (name, fontScale) => {
      const restoreText = await enlargeText(page, fontScale);
      await captureScreen(`${name}-large-text`);
      await restoreText();
    }),
});

export { expect };
