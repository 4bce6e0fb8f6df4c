import { expect, test } from '../support/fixtures';
import { createLeagueWithMembers, playSession } from '../support/sessions';

test('names March’s lowest qualifying player as its Fish on April 1', async ({
  server,
  openPhone,
}) => {
  await server.setClock('2026-03-12T19:00:00-05:00');
  const { league, members } = await createLeagueWithMembers(server, [
    'Maya',
    'Theo',
  ]);
  const [maya, theo] = members;
  const outcomes = [
    { player: maya, net: 1500 },
    { player: theo, net: -1500 },
  ];
  await playSession(server, league, outcomes);
  await playSession(server, league, outcomes);
  const { page } = await openPhone({
    player: maya,
    link: `leagues/${league.id}`,
  });
  await page.getByText('named on the 1st').waitFor();

  await server.setClock('2026-04-01T00:00:00-05:00');

  const fishCard = page.getByTestId('fish-of-the-month');
  await expect(fishCard).toContainText('Fish of the Month · March');
  await expect(fishCard).toContainText(theo.displayName);
});
