import type { PlayerProfile } from '../src/store/api/generated/profiles';
import { expect, test } from './support/fixtures';
import { createWinningPlayer, swipeLeft } from './support/profile';
import { pressButton } from './support/sessions';

test('shows an accepted friend request on the sender’s phone without a refresh', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer('RiverRat');
  const recipient = await server.createPlayer('Maya');
  const { page } = await openPhone({ player, link: `players/${recipient.id}` });
  await pressButton(page, 'Add friend');
  await page.getByRole('button', { name: 'Cancel request' }).waitFor();

  await recipient.api.post(`/users/${player.id}/friend-request/accept`);

  await expect(page.getByRole('button', { name: 'Challenge' })).toBeVisible();
});

test('opens a player’s money to strangers when they choose Everyone', async ({
  server,
  openPhone,
}) => {
  const player = await createWinningPlayer(server);
  const stranger = await server.createPlayer('Stranger');
  const { page } = await openPhone({ player, link: 'profile' });

  await pressButton(page, /Who sees your money/);
  await page.getByRole('radio', { name: 'Everyone' }).click();

  await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();
  await expect
    .poll(() => stranger.api.get<PlayerProfile>(`/users/${player.id}`))
    .toMatchObject({ money: [{ net: 1500 }] });
});

test('turns to the next chart on a swipe', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    player: await createWinningPlayer(server),
    link: 'profile',
  });

  await swipeLeft(page.getByTestId('chart-carousel'));

  await expect(page.getByLabel('Page 2 of 5')).toBeAttached();
});

test('returns to sign-in after deleting the account', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({
    player: await server.createPlayer(),
    link: 'settings',
  });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(
    page.getByRole('button', { name: 'Email me a code' }),
  ).toBeVisible();
});
