import { randomUUID } from 'node:crypto';
import type { Challenge } from '../src/store/api/generated/challenges';
import { expect, test } from './support/fixtures';
import { createFriendship } from './support/friends';
import { checkOrCall } from './support/play';

test('leaving a match against a friend’s mirror counts as a loss', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer();
  const friend = await server.createPlayer('Maya');
  await createFriendship(player, friend);
  const phone = await openPhone({ player, link: 'mirror' });
  const { page } = phone;
  await page
    .getByRole('button', { name: `Play ${friend.displayName}’s mirror` })
    .click();
  await checkOrCall(page);

  await page.getByRole('button', { name: 'Leave match' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await page.getByText('1 hand trained').waitFor();
  await phone.openLink('head2head');

  await expect(page.getByLabel('Their mirrors: won 0, lost 1')).toBeVisible();
});

test('a rematch takes both players from the result to a new table', async ({
  server,
  openPhone,
}) => {
  const winner = await server.createPlayer('Maya');
  const loser = await server.createPlayer('Theo');
  await createFriendship(winner, loser);
  const winnerPhone = await openPhone({ player: winner });
  const loserPhone = await openPhone({ player: loser });
  const tables = [winnerPhone, loserPhone].map(({ page }) =>
    page.getByText('Blinds 10/20'),
  );
  const challengeId = randomUUID();
  await winner.api.post('/challenges', {
    id: challengeId,
    opponentId: loser.id,
  });
  const { matchId } = await loser.api.post<Challenge>(
    `/challenges/${challengeId}/accept`,
  );
  await Promise.all(tables.map(table => table.waitFor()));
  await loser.api.post(`/matches/${matchId}/leave`);

  await loserPhone.page.getByRole('button', { name: 'Rematch' }).click();
  await winnerPhone.page.getByRole('button', { name: 'Accept' }).click();

  await Promise.all(tables.map(table => expect(table).toBeVisible()));
});
