import { expect, test } from '../support/fixtures';
import {
  createOpenSession,
  logCashOuts,
  pressButton,
} from '../support/sessions';

test('blocks End with "Off by 10"', async ({ server, openPhone }) => {
  const session = await createOpenSession(server, ['Maya', 'Theo', 'Priya']);
  await logCashOuts(session, [3000, 2000, 0]);
  const { page } = await openPhone({
    player: session.league.commissioner,
    link: session.link,
  });

  await pressButton(page, 'End session');

  await expect(
    page.getByRole('heading', { name: 'Off by 10', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'End and lock results' }),
  ).toBeHidden();
});
