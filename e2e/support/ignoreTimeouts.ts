import type { Page } from '@playwright/test';

/** Until the page reloads, no new timeout of exactly `delayMs` fires. A timed overlay then stays on screen. */
export function ignoreTimeouts(page: Page, delayMs: number): Promise<void> {
  return page.evaluate(ignoredDelayMs => {
    const originalSetTimeout = window.setTimeout;
    window.setTimeout = (handler, timeoutMs, ...args) =>
      timeoutMs === ignoredDelayMs
        ? 0
        : originalSetTimeout(handler, timeoutMs, ...args);
  }, delayMs);
}
