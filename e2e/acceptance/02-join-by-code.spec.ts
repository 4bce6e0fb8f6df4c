import { expect, test } from '../support/fixtures';
import { createLeague, requestSeat } from '../support/leagues';

// On the real clock, midnight could end day 1 during a test.
test.beforeEach(({ server }) => server.setClock('2026-03-12T19:00:00-05:00'));

test('shows an entered code as pending to the player and the commissioner', async ({
  server,
  openPhone,
}) => {
  const league = await createLeague(await server.createPlayer());
  const player = await server.createPlayer('Theo');
  const { page: settingsPage } = await openPhone({
    player: league.commissioner,
    link: `leagues/${league.id}/settings`,
  });
  await settingsPage.getByText('Nobody is waiting').waitFor();
  const { page } = await openPhone({ player });

  await page.getByRole('button', { name: 'Join by code' }).click();
  await page.getByLabel('Invite code').fill(league.inviteCode);
  await page.getByRole('button', { name: 'Request seat' }).click();

  await expect(
    page.getByRole('heading', { name: 'Waiting for commissioner' }),
  ).toBeVisible();
  await expect(
    settingsPage.getByRole('button', { name: `Approve ${player.displayName}` }),
  ).toBeVisible();
});

test('shows an approval in Members and on the waiting phone', async ({
  server,
  openPhone,
}) => {
  const league = await createLeague(await server.createPlayer());
  const player = await requestSeat(league, await server.createPlayer('Theo'));
  const { page: waitingPage } = await openPhone({ player });
  await waitingPage.getByText('Waiting for commissioner').waitFor();
  const { page } = await openPhone({
    player: league.commissioner,
    link: `leagues/${league.id}/settings`,
  });

  await page
    .getByRole('button', { name: `Approve ${player.displayName}` })
    .click();
  await page.getByRole('button', { name: 'Members' }).click();

  await expect(
    page.getByTestId('member').filter({ hasText: player.displayName }),
  ).toBeVisible();
  await expect(waitingPage.getByText('Day 1/100')).toBeVisible();
});
