import {
  createChallenge,
  createFriendRecord,
  LONG_NAME_PLAYER,
  MAYA,
  VIEWER,
} from '../../__tests__/fixtures/play';
import { getCheckOrCallButton } from '../support/play';
import { test } from '../support/screenshotFixtures';

const RECORDS_ENDPOINT = 'GET /head2head';
const CHALLENGE_FRIEND_BUTTON = { name: /^Challenge friend/ };
const HEAD2HEAD_BUTTON = { name: /^Head2Head/ };
const RECORDS = [
  createFriendRecord('Maya', {
    friend: MAYA,
    isOnline: true,
    real: { winCount: 9, lossCount: 4 },
    mirror: { winCount: 3, lossCount: 6 },
  }),
  createFriendRecord(LONG_NAME_PLAYER.displayName, {
    isOnline: true,
    real: { winCount: 104, lossCount: 112 },
    mirror: { winCount: 48, lossCount: 21 },
  }),
  createFriendRecord('Theo', {
    isOnline: true,
    isInMatch: true,
    real: { winCount: 5, lossCount: 5 },
    mirror: { winCount: 4, lossCount: 1 },
  }),
  createFriendRecord('BigSlick'),
];

test('hub', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.replaceResponse(RECORDS_ENDPOINT, RECORDS);
  await phone.launchApp({ player, link: 'play' });
  await page.getByText('3 friends online').waitFor();
  await captureScreen('hub');
  await captureLargeText('hub');

  await phone.setAirplaneMode(true);
  await captureScreen('hub-offline');

  await page.getByRole('button', { name: /^The Shark/ }).click();
  await captureScreen('bot-sheet');
  await captureLargeText('bot-sheet');

  await page.getByRole('button', { name: 'Deal me in' }).click();
  await getCheckOrCallButton(page).waitFor();
  await captureScreen('training');

  await page.getByRole('button', { name: 'Leave match' }).click();
  await captureScreen('training-leave-sheet');
});

test('friend lists', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.replaceResponse(RECORDS_ENDPOINT, RECORDS);
  await phone.launchApp({ player, link: 'play' });
  await page.getByRole('button', HEAD2HEAD_BUTTON).click();
  await captureScreen('head2head');
  await captureLargeText('head2head');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', CHALLENGE_FRIEND_BUTTON).click();
  await captureScreen('challenge-friend');
  await captureLargeText('challenge-friend');

  await phone.setAirplaneMode(true);
  await captureScreen('challenge-friend-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', HEAD2HEAD_BUTTON).click();
  await captureScreen('head2head-offline');
});

for (const state of ['empty', 'loading', 'error'] as const) {
  test(`friend lists ${state}`, async ({
    phone,
    page,
    player,
    captureScreen,
  }) => {
    const interceptors = {
      empty: () => phone.network.replaceResponse(RECORDS_ENDPOINT, []),
      loading: () => phone.network.holdResponse(RECORDS_ENDPOINT),
      error: () => phone.network.failResponse(RECORDS_ENDPOINT),
    };
    await interceptors[state]();
    await phone.launchApp({ player, link: 'play' });
    await page.getByRole('button', HEAD2HEAD_BUTTON).waitFor();
    // The hub does not wait for data, so it has no loading state.
    if (state !== 'loading') {
      await captureScreen(`hub-${state}`);
    }

    await page.getByRole('button', HEAD2HEAD_BUTTON).click();
    await captureScreen(`head2head-${state}`);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', CHALLENGE_FRIEND_BUTTON).click();
    await captureScreen(`challenge-friend-${state}`);
  });
}

test.describe('sending a challenge', () => {
  test.beforeEach(async ({ phone, page, player }) => {
    await phone.network.replaceResponse(RECORDS_ENDPOINT, RECORDS);
    await phone.launchApp({ player, link: 'play' });
    await page.getByRole('button', CHALLENGE_FRIEND_BUTTON).click();
  });

  test('refused', async ({ phone, page, captureScreen }) => {
    await phone.network.failResponse('POST /challenges', {
      status: 409,
      code: 'OPPONENT_BUSY',
      message: 'They’re in another match right now.',
    });
    await page.getByRole('button', { name: 'Challenge Maya' }).click();
    await captureScreen('challenge-friend-busy');
  });

  test('slow', async ({ phone, page, captureScreen }) => {
    await phone.network.holdResponse('POST /challenges');
    await page.getByRole('button', { name: 'Challenge Maya' }).click();
    await page.getByLabel('Working').waitFor();
    await captureScreen('challenge-friend-submitting');
  });

  test('long name', async ({
    phone,
    page,
    player,
    captureScreen,
    captureLargeText,
  }) => {
    const challenge = createChallenge({
      challenger: { ...VIEWER, id: player.id },
      opponent: LONG_NAME_PLAYER,
    });
    await phone.network.replaceResponse('POST /challenges', challenge);
    await phone.network.replaceResponse('GET /challenges/:id', challenge);
    await page.getByRole('button', { name: 'Challenge Maya' }).click();
    await captureScreen('challenge-extreme');
    await captureLargeText('challenge');

    await phone.setAirplaneMode(true);
    await captureScreen('challenge-offline');
  });

  test('each status', async ({ phone, page, player, captureScreen }) => {
    const challenger = { ...VIEWER, id: player.id };
    for (const status of [
      'declined',
      'expired',
      'cancelled',
      'pending',
    ] as const) {
      await phone.network.replaceResponse(
        'POST /challenges',
        createChallenge({ challenger, id: status }),
      );
      await phone.network.replaceResponse(
        'GET /challenges/:id',
        createChallenge({ challenger, id: status, status }),
      );
      await page.getByRole('button', { name: 'Challenge Maya' }).click();
      await captureScreen(`challenge-${status}`);
      await page.getByRole('button', { name: 'Back' }).click();
    }
  });
});

test('incoming challenge', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.replaceResponse('GET /challenges', [
    createChallenge({
      challenger: LONG_NAME_PLAYER,
      opponent: { ...VIEWER, id: player.id },
    }),
  ]);
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await captureScreen('challenge-incoming');
  await captureLargeText('challenge-incoming');

  await phone.setAirplaneMode(true);
  await captureScreen('challenge-incoming-offline');

  await phone.setAirplaneMode(false);
  await phone.network.holdResponse('POST /challenges/:id/accept');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByLabel('Working').waitFor();
  await captureScreen('challenge-incoming-submitting');
});
