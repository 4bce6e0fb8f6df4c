import type { PublicLeaguePage } from '../../src/store/api/generated/leagues';
import { createLeague, requestSeat } from '../support/leagues';
import { test } from '../support/screenshotFixtures';
import { LONG_LEAGUE_NAME } from './extremeValues';

test('joining with the camera', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({
    player,
    cameraPermission: 'undetermined',
    permissionResponse: 'granted',
  });
  await page.getByRole('button', { name: 'Join by code' }).click();
  await captureScreen('join');
  await captureLargeText('join');

  await page.getByRole('button', { name: 'Use camera' }).click();
  await captureScreen('join-scanning');

  await phone.scanCode('https://example.test/menu');
  await captureScreen('join-unrelated-code');

  await phone.network.holdResponse('POST /join-requests');
  await phone.scanCode('homefelt://join/K7QM4X');
  await page.getByLabel('Working').waitFor();
  await captureScreen('join-submitting');
});

test('joining while the camera prompt is open', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.launchApp({ player, permissionResponse: null });
  await page.getByRole('button', { name: 'Join by code' }).click();
  await page.getByRole('button', { name: 'Use camera' }).click();
  await captureScreen('join-asking');
});

test('joining with the camera denied', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.launchApp({
    player,
    cameraPermission: 'denied',
    link: 'join/ZZZZZZ',
  });
  await page.getByText('No league found').waitFor();
  await captureScreen('join-denied-not-found');
});

test('joining offline without a camera', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.launchApp({ player, hasCamera: false });
  await page.getByRole('button', { name: 'Join by code' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('join-no-camera-offline');
});

test('a join request', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  const league = await createLeague(await server.createPlayer());
  const player = await requestSeat(league, await server.createPlayer());
  const { api } = league.commissioner;
  await phone.launchApp({ player });
  const requestRow = page.getByRole('button', {
    name: 'Waiting for commissioner',
  });
  await requestRow.waitFor();
  await captureScreen('request-in-list');

  await phone.network.failResponse('GET /join-requests/:id');
  await requestRow.click();
  await captureScreen('request-error');

  await phone.network.restoreResponses();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen('request-waiting');
  await captureLargeText('request-waiting');
  await phone.setAirplaneMode(true);
  await captureScreen('request-offline');
  await phone.setAirplaneMode(false);

  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await captureScreen('request-withdraw');
  await page.getByRole('button', { name: 'Keep waiting' }).click();

  await api.post(`/memberships/${player.membershipId}/decline`);
  await page.getByRole('heading', { name: 'No seat this time' }).waitFor();
  await captureScreen('request-declined');

  await requestSeat(league, player);
  await api.post(`/memberships/${player.membershipId}/approve`);
  await page.getByRole('button', { name: 'Open league' }).waitFor();
  await captureScreen('request-approved');
});

test('a join request loading', async ({
  server,
  phone,
  page,
  captureScreen,
}) => {
  const league = await createLeague(await server.createPlayer());
  const player = await requestSeat(league, await server.createPlayer());
  await phone.network.holdResponse('GET /join-requests/:id');
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Waiting for commissioner' }).click();
  await captureScreen('request-loading');
});

test('Find a Table offline with extreme values', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.editResponse<PublicLeaguePage>(
    'GET /public-leagues',
    ({ items }) => ({
      items: items.map(league => ({
        ...league,
        name: LONG_LEAGUE_NAME,
        buyIn: 1_000_000,
        memberCount: 120,
      })),
      nextCursor: null,
    }),
  );
  await phone.launchApp({ player, link: 'find-a-table' });
  await page.getByText('120 members').first().waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('find-extreme-offline');
});

test('Find a Table', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.editResponse<PublicLeaguePage>(
    'GET /public-leagues',
    leaguePage => ({
      ...leaguePage,
      items: leaguePage.items.map((league, index) =>
        index === 1 ? { ...league, requestStatus: 'pending' } : league,
      ),
    }),
  );
  await phone.launchApp({ player, link: 'find-a-table' });
  await page.getByText('Pending').waitFor();
  await captureScreen('find');
  await captureLargeText('find');

  await phone.network.holdResponse('POST /join-requests');
  await page.getByRole('button', { name: 'Request seat' }).first().click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('find-submitting');

  await page.getByRole('button', { name: 'City: Austin' }).click();
  await page.getByLabel('Search cities').fill('Denver');
  await page.getByRole('button', { name: 'Colorado' }).first().click();
  await page.getByText('No tables in Denver yet').waitFor();
  await captureScreen('find-empty');
});

test('the web page of an invite link', async ({
  server,
  page,
  captureScreen,
}) => {
  await page.goto(`${server.origin}/join/K7QM4X`);
  await captureScreen('web-page');
});
