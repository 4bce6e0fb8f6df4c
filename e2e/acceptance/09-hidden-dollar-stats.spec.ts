import { expect, test } from '../support/fixtures';
import { createWinningPlayer } from '../support/profile';

test('shows a stranger "Hidden" for money, and the hours, when visibility is "me"', async ({
  server,
  openPhone,
}) => {
  const player = await createWinningPlayer(server);
  await player.api.patch('/me/profile', { statVisibility: 'me' });
  const { page } = await openPhone({
    player: await server.createPlayer('Stranger'),
    link: 'friends',
  });

  await page.getByLabel('Search players by name').fill(player.displayName);
  await page.getByText(player.displayName, { exact: true }).click();

  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Hours: 3', { exact: true })).toBeVisible();
  await expect(page.getByText('$')).toHaveCount(0);
});
