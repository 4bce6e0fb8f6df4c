import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const RIVER_FOLD = {
  situationKey: 'river:button:medium',
  strengthDecile: 3,
  actionKind: 'fold',
  raisePotPercent: 0,
};

/** Waits until the persisted cache contains `cachedText`, then relaunches at `link` with no connection. */
async function restartOffline(
  phone: Phone,
  cachedText: string,
  link: string,
): Promise<void> {
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain(cachedText);
  await phone.setAirplaneMode(true);
  await phone.restartApp(link);
}

test('plays a saved bot after an offline restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({
    player: await server.createPlayer(),
    link: 'bots',
  });
  const { page } = phone;
  await page.getByRole('button', { name: 'Build a bot' }).click();
  await page.getByLabel('Bot name').fill('Uncle Ray');
  await page.getByRole('button', { name: 'Save bot' }).click();
  await restartOffline(phone, 'Uncle Ray', 'bots');

  await page.getByRole('button', { name: 'Play Uncle Ray' }).click();

  await expect(page.getByText('Blinds 10/20')).toBeVisible();
});

test('the Anti-Mirror knows a habit offline without an earlier visit', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer();
  const now = new Date().toISOString();
  await player.api.post('/training-matches', {
    id: randomUUID(),
    startedAt: now,
    endedAt: now,
    handsPlayed: 20,
    isWin: false,
    endReason: 'bust',
    decisions: Array.from({ length: 20 }, (_, handIndex) => ({
      ...RIVER_FOLD,
      handNumber: handIndex + 1,
    })),
  });
  const phone = await openPhone({ player });

  await restartOffline(phone, RIVER_FOLD.situationKey, 'anti-mirror');

  await expect(
    phone.page.getByText('You fold to 100% of river bets'),
  ).toBeVisible();
});
