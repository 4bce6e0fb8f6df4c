import type { Page } from '@playwright/test';

const FRAME_LIMITS = { idleFrameCount: 12, maxFrameCount: 90 };

/**
 * Resolves after `idleFrameCount` frames without a DOM change, or after
 * `maxFrameCount` frames on a screen that animates continuously.
 */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async ({ idleFrameCount, maxFrameCount }) => {
    let frameIndex = 0;
    let changedFrameIndex = 0;
    const observer = new MutationObserver(() => {
      changedFrameIndex = frameIndex;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });

    while (
      frameIndex < Math.min(changedFrameIndex + idleFrameCount, maxFrameCount)
    ) {
      await new Promise(requestAnimationFrame);
      frameIndex += 1;
    }
    observer.disconnect();
    await document.fonts.ready;
  }, FRAME_LIMITS);
}
