import type { Locator, Page } from '@playwright/test';

export function getCheckOrCallButton(page: Page): Locator {
  return page.getByRole('button', { name: /^(Check|Call)/, disabled: false });
}

/** Calls `playTurn` on each of the viewer's turns, until the result screen shows. */
export async function playUntilResult(
  page: Page,
  playTurn: (page: Page) => Promise<void>,
): Promise<void> {
  const rematchButton = page.getByRole('button', { name: 'Rematch' });
  const turnOrResult = getCheckOrCallButton(page).or(rematchButton);

  await turnOrResult.waitFor({ timeout: 0 });
  while (!(await rematchButton.isVisible())) {
    await playTurn(page);
    await turnOrResult.waitFor({ timeout: 0 });
  }
}

/** Each turn has its own buttons, so the turn has ended when `button` is gone. */
async function endTurnWith(button: Locator): Promise<void> {
  const element = await button.elementHandle();
  await element?.click();
  await element?.waitForElementState('hidden');
}

export function checkOrCall(page: Page): Promise<void> {
  return endTurnWith(getCheckOrCallButton(page));
}

/** Calls instead when no raise is possible. */
async function moveAllIn(page: Page): Promise<void> {
  const allInPreset = page.getByRole('tab', { name: 'All-in' });
  if (!(await allInPreset.isVisible())) {
    return checkOrCall(page);
  }
  await allInPreset.click();
  await endTurnWith(page.getByRole('button', { name: /^All-in/ }));
}

/**
 * Moves all-in on every turn. Each turn takes two minutes of match time, so
 * overtime bounds the number of hands. Requires `page.clock.install()`.
 */
export function playShortTrainingMatch(page: Page): Promise<void> {
  return playUntilResult(page, async () => {
    await page.clock.fastForward('02:00');
    await moveAllIn(page);
  });
}
