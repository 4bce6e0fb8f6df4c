import { expect, test } from '../support/fixtures';
import { createLeagueWithMembers, playSession } from '../support/sessions';

test('orders the standings by hours, descending', async ({
  server,
  openPhone,
}) => {
  const { league, members } = await createLeagueWithMembers(server, [
    'Maya',
    'Theo',
    'Priya',
  ]);
  const [maya, theo, priya] = members;
  await playSession(
    server,
    league,
    [
      { player: maya, net: 1500 },
      { player: priya, net: -1500 },
    ],
    { hours: 1 },
  );
  await playSession(
    server,
    league,
    [
      { player: theo, net: 500 },
      { player: priya, net: -500 },
    ],
    { hours: 2 },
  );
  const { page } = await openPhone({
    player: maya,
    link: `leagues/${league.id}`,
  });

  await page.getByRole('tab', { name: 'Hours' }).click();

  await expect(page.getByTestId('standing')).toHaveText([
    /Priya.*3\.0 h$/,
    /Theo.*2\.0 h$/,
    /Maya.*1\.0 h$/,
  ]);
});
