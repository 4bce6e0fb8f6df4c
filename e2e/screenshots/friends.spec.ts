import type { RelatedPlayerPage } from '../../src/store/api/generated/friends';
import { test } from '../support/screenshotFixtures';
import { createLeagueWithMembers, pressButton } from '../support/sessions';

test('friends', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'friends' });
  await page.getByText('Your friends').waitFor();
  await captureScreen('list');
  await captureLargeText('list');

  await captureScreen('suggestions', page.getByText('From your leagues'));

  const searchField = page.getByLabel('Search players by name');
  await searchField.fill('Ma');
  await captureScreen('search');
  await searchField.fill('Zed');
  await page.getByText('No players found').waitFor();
  await captureScreen('search-empty');

  await pressButton(page, 'Clear');
  await phone.setAirplaneMode(true);
  await captureScreen('offline');
});

test('friends states', async ({ server, phone, page, captureScreen }) => {
  await phone.network.holdResponse('GET /friends');
  await phone.launchApp({
    player: await server.createPlayer(),
    link: 'friends',
  });
  await page.getByRole('heading', { name: 'Friends' }).waitFor();
  await captureScreen('loading');

  await phone.network.failResponse('GET /friends');
  await phone.restartApp('friends');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await captureScreen('empty');
});

test('refused request with long names', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.editResponse<RelatedPlayerPage>(
    'GET /friend-requests',
    ({ items }) => ({
      items: items.map(item => ({
        ...item,
        displayName: 'WWWinnerMcMoneymaker',
        verified: true,
      })),
      nextCursor: 'next',
    }),
  );
  await phone.network.failResponse('POST /users/:id/friend-request/accept', {
    status: 404,
    code: 'FRIEND_REQUEST_NOT_FOUND',
    message: 'That friend request is no longer open.',
  });
  await phone.launchApp({ player, link: 'friends' });
  await pressButton(page, /^Accept/);
  await captureScreen('refused');
});

test('suggestions without friends', async ({
  server,
  phone,
  page,
  captureScreen,
}) => {
  const { league } = await createLeagueWithMembers(server, [
    'Rounder',
    'Maya',
    'Theo',
    'Priya',
  ]);
  await phone.launchApp({ player: league.commissioner, link: 'friends' });
  await page.getByText('From your leagues').waitFor();
  await captureScreen('suggestions-only');

  await pressButton(page, /^Add friend: Maya/);
  await page.getByRole('heading', { name: 'Requests' }).waitFor();
  await captureScreen('request-sent');
});
