import { expect, test } from './support/fixtures';

test('a posted bad beat appears in the feed', async ({ server, openPhone }) => {
  const player = await server.createPlayer();
  const { page } = await openPhone({ player, link: 'feed' });

  await page.getByRole('button', { name: 'Post a bad beat' }).click();
  await page.getByLabel('What happened?').fill('Set over set.');
  await page.getByRole('button', { name: 'Post to feed' }).click();

  await expect(
    page.getByTestId('feed-list').getByText('Set over set.'),
  ).toBeVisible();
});

test('a pressed notification opens its screen', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer();
  const requester = await server.createPlayer('Maya');
  const phone = await openPhone({ player, link: 'feed' });
  await phone.network.waitForSocket();
  await requester.api.post(`/users/${player.id}/friend-request`);

  await phone.pressNotification();

  await expect(
    phone.page.getByText(requester.displayName, { exact: true }).first(),
  ).toBeVisible();
});
