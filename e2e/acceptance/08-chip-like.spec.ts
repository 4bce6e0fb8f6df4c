import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { createLeague } from '../support/leagues';

test('takes the like count to 1 and back to 0 with two double taps', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer('Maya');
  const league = await createLeague(player);
  const messagesPath = `/leagues/${league.id}/messages`;
  await player.api.post(messagesPath, { id: randomUUID(), text: 'Tacos?' });
  const { page } = await openPhone({
    player,
    link: `leagues/${league.id}/chat`,
  });
  const likeCount = page.getByRole('button', { name: '1 like' });

  await page.getByText('Tacos?').dblclick();
  await expect(likeCount).toBeVisible();
  await expect
    .poll(() => player.api.get(messagesPath))
    .toMatchObject({ items: [{ likedByUserIds: [player.id] }] });

  await page.getByText('Tacos?').dblclick();
  await expect(likeCount).toBeHidden();
  await expect
    .poll(() => player.api.get(messagesPath))
    .toMatchObject({ items: [{ likedByUserIds: [] }] });
});
