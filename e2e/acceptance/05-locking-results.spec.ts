import { expect, test } from '../support/fixtures';
import {
  createOpenSession,
  endSession,
  getParticipantRow,
  logCashOuts,
  pressButton,
  pressSheetButton,
} from '../support/sessions';

test('locks a balanced session into the standings, with a dinner for the highest net', async ({
  server,
  openPhone,
}) => {
  const session = await createOpenSession(server, ['Maya', 'Theo']);
  const [commissioner, winner] = session.players;
  await logCashOuts(session, [500, 3500]);
  const { page } = await openPhone({
    player: commissioner,
    link: `leagues/${session.league.id}`,
  });

  await pressButton(page, /^Game on/);
  await pressButton(page, 'End session');
  await pressSheetButton(page, 'End and lock results');
  await expect(page.getByTestId('winner')).toContainText(winner.displayName);
  await pressButton(page, 'See standings');

  const leaderRow = page.getByRole('button', { name: /^1st/ });
  await expect(leaderRow).toContainText(winner.displayName);
  await expect(leaderRow).toContainText('+$15');
  await expect(leaderRow).toHaveAccessibleName(/1 (chicken )?dinner/);
});

test('refuses an edit that arrives after the lock', async ({
  server,
  openPhone,
}) => {
  const session = await createOpenSession(server, ['Maya', 'Theo']);
  const [, player] = session.players;
  await logCashOuts(session, [500, 3500]);
  const phone = await openPhone({ player, link: session.link });
  const { page } = phone;
  await getParticipantRow(page, player).click();
  await phone.setAirplaneMode(true);
  await endSession(session);

  await pressSheetButton(page, 'Edit Buy-in $20');
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await pressSheetButton(page, 'Save $10');
  await phone.setAirplaneMode(false);

  await expect(page.getByTestId('winner')).toContainText('+$15');
  await expect(page.getByRole('alert')).toContainText(
    'This session has ended and its results are locked.',
  );
});
