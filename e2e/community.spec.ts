import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';

async function postBadBeat(page: Page, story: string): Promise<void> {
  await page.getByRole('button', { name: 'Post a bad beat' }).click();
  await page.getByLabel('What happened?').fill(story);
  await page.getByRole('button', { name: 'Post to feed' }).click();
}

test('a posted bad beat appears in the feed', async ({ server, openPhone }) => {
  const player = await server.createPlayer();
  const { page } = await openPhone({ player, link: 'feed' });

  await postBadBeat(page, 'Set over set.');

  await expect(
    page.getByTestId('feed-list').getByText('Set over set.'),
  ).toBeVisible();
});

test('a bad beat posted from far down the feed comes into view', async ({
  server,
  openPhone,
}) => {
  const player = await server.createPlayer();
  for (let storyNumber = 1; storyNumber <= 15; storyNumber += 1) {
    await player.api.post('/feed/bad-beats', {
      id: randomUUID(),
      body: `Story ${storyNumber}.`,
    });
  }
  const { page } = await openPhone({ player, link: 'feed' });
  await page.getByText('Story 1.').scrollIntoViewIfNeeded();

  await postBadBeat(page, 'Set over set.');

  await expect(
    page.getByTestId('feed-list').getByText('Set over set.'),
  ).toBeInViewport();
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
