import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { CELEBRATION_DURATION_MS } from '../../src/components/Badge/celebrationDuration';
import type {
  MoneyStats,
  PlayerProfile,
} from '../../src/store/api/generated/profiles';
import { ignoreTimeouts } from '../support/ignoreTimeouts';
import {
  createWinningPlayer,
  findPlayerId,
  swipeLeft,
} from '../support/profile';
import { expect, test } from '../support/screenshotFixtures';
import {
  createOpenSession,
  endSession,
  logCashOuts,
  pressButton,
} from '../support/sessions';

const LONG_NAME = 'WWWinnerMcMoneymaker';
const CHART_NAMES = ['monthly', 'outcomes', 'hours', 'leagues', 'head2head'];

/** 2,500 sessions with seven-digit amounts, reduced as the server reduces them. */
function createExtremeMoneyStats(stats: MoneyStats, code: string): MoneyStats {
  const profitPoints = Array.from({ length: 250 }, (_, index) => ({
    sessionNumber: (index + 1) * 10,
    date: new Date(Date.UTC(2007, index)).toISOString().slice(0, 10),
    net: -123_456_789,
    totalNet: Math.round(
      4e7 * Math.sin(index / 9) + 1e7 * Math.sin(index) - index * 1e6,
    ),
  }));
  return {
    currency: { code, exponent: 2 },
    net: -234_567_890,
    sessionCount: 2500,
    profitPoints,
    monthlyNets: stats.monthlyNets.map(({ month }, index) => ({
      month,
      value: (3 - index) * 23_456_789,
    })),
    leagueNets: [1, 2, 3, 4, 5].map(number => ({
      league: {
        id: String(number),
        name: `The Greater Round Rock Invitational No. ${number}`,
      },
      net: (number - 2.5) * 98_765_432,
      sessionCount: 500,
    })),
  };
}

async function swipeToPage(
  carousel: Locator,
  pageNumber: number,
): Promise<void> {
  await swipeLeft(carousel);
  await carousel.page().getByLabel(`Page ${pageNumber} of`).waitFor();
}

test('own profile', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.launchApp({ player, link: 'profile' });
  await page.getByText('Lifetime profit').waitFor();
  await captureScreen('own');
  await captureLargeText('own');

  await page.getByLabel('Profit graph').click();
  await captureScreen('graph-touched');
});

test('charts', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  test.slow();
  await phone.launchApp({ player, link: 'profile' });
  const carousel = page.getByTestId('chart-carousel');
  await carousel.waitFor();

  for (const [index, name] of CHART_NAMES.entries()) {
    if (index > 0) {
      await swipeToPage(carousel, index + 1);
    }
    await captureLargeText(`chart-${name}`, carousel);
    await captureScreen(`chart-${name}`, carousel);
  }
});

test('own profile states', async ({ phone, page, player, captureScreen }) => {
  await phone.network.holdResponse('GET /users/:id');
  await phone.launchApp({
    player,
    link: 'profile',
    notificationPermission: 'denied',
  });
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await captureScreen('own-loading');

  await phone.network.failResponse('GET /users/:id');
  await phone.restartApp('profile');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('own-error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await page.getByText('new request').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('own-offline-notifications-off');
});

test('short histories', async ({
  server,
  phone,
  page,
  captureScreen,
  captureLargeText,
}) => {
  const session = await createOpenSession(server, ['Maya', 'Theo']);
  await phone.launchApp({ player: session.players[0], link: 'profile' });
  await page.getByText('No sessions yet').waitFor();
  await captureScreen('own-empty');

  await pressButton(page, 'See all badges');
  await captureScreen('badges-empty');
  await captureLargeText('badges-empty');
  await phone.restartApp('profile');
  await page.getByText('No sessions yet').waitFor();
  await phone.network.waitForSocket();

  await ignoreTimeouts(page, CELEBRATION_DURATION_MS);
  await server.advanceClock(20 * 60_000);
  await logCashOuts(session, [3500, 500]);
  await endSession(session);
  await page.getByText('Badge earned').first().waitFor();
  await captureScreen('badge-celebration');
  await expect(page.getByLabel('Close celebration')).toBeVisible();

  await phone.restartApp('profile');
  await page.getByLabel('Profit graph').waitFor();
  await captureScreen('own-one-session');
});

test('extreme profile', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const id = await findPlayerId(player, 'Maya');
  await phone.network.editResponse<PlayerProfile>(
    'GET /users/:id',
    profile => ({
      ...profile,
      displayName: LONG_NAME,
      cityName: 'San Fernando del Valle de Catamarca',
      stats: {
        ...profile.stats,
        sessionCount: 2500,
        winCount: 1201,
        winRate: 1201 / 2500,
        lossCount: 1288,
        hours: 10_482.5,
        dinnerCount: 1024,
      },
      money: ['CAD', 'EUR', 'USD'].flatMap(code =>
        (profile.money ?? []).map(stats =>
          createExtremeMoneyStats(stats, code),
        ),
      ),
    }),
  );
  await phone.launchApp({ player, link: `players/${id}` });
  await page.getByLabel('Profit graph').click();
  await captureScreen('extreme');
  await captureLargeText('extreme');

  const carousel = page.getByTestId('chart-carousel');
  await captureScreen('extreme-monthly', carousel);
  await captureLargeText('extreme-monthly', carousel);
  await swipeToPage(carousel, 2);
  await captureScreen('extreme-outcomes', carousel);
  await swipeToPage(carousel, 3);
  await swipeToPage(carousel, 4);
  await captureScreen('extreme-leagues', carousel);
});

test('other players', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player });
  await page.getByRole('heading', { name: 'Leagues' }).waitFor();
  const namesByState = {
    stranger: 'Sam',
    'request-sent': 'Jonah',
    'request-received': 'LuckyLena',
    friend: 'Maya',
  };
  for (const [state, name] of Object.entries(namesByState)) {
    const id = await findPlayerId(player, name);
    await phone.openLink(`players/${id}`);
    await page.getByRole('heading', { name }).waitFor();
    await captureScreen(state);
  }

  await pressButton(page, 'More options');
  await captureScreen('menu');
  await pressButton(page, 'Remove friend');
  await captureScreen('remove-friend');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More options');
  await pressButton(page, 'Block player');
  await captureScreen('block');

  await phone.network.failResponse('PUT /blocks/:id');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await captureScreen('block-refused');
});

test('blocked player', async ({ server, phone, page, captureScreen }) => {
  const player = await server.createPlayer();
  const { id } = await createWinningPlayer(server);
  await player.api.put(`/blocks/${id}`);
  await phone.launchApp({ player, link: `players/${id}` });
  await page.getByRole('button', { name: 'Unblock' }).waitFor();
  await captureScreen('blocked');
});

test('deleted player', async ({ phone, page, player, captureScreen }) => {
  await phone.launchApp({ player, link: `players/${randomUUID()}` });
  await page.getByRole('button', { name: 'Go back' }).waitFor();
  await captureScreen('other-deleted');
});

test('badges', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await phone.network.holdResponse('GET /users/:id/badges');
  await phone.launchApp({ player, link: 'badges' });
  await page.getByRole('heading', { name: 'Badges' }).waitFor();
  await captureScreen('badges-loading');

  await phone.network.failResponse('GET /users/:id/badges');
  await phone.restartApp('badges');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('badges-error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await captureScreen('badges');
  await captureLargeText('badges');

  await pressButton(page, 'Felt Mileage');
  await captureScreen('badge-earned');
  await captureLargeText('badge-earned');
  await phone.restartApp('badges?badgeCode=theHaul');
  await page.getByRole('dialog').waitFor();
  await captureScreen('badge-locked');
});

test('other player states', async ({ phone, page, player, captureScreen }) => {
  const link = `players/${await findPlayerId(player, 'Maya')}`;
  await phone.network.holdResponse('GET /users/:id');
  await phone.launchApp({ player, link });
  await page.getByRole('heading', { name: 'Profile' }).waitFor();
  await captureScreen('other-loading');

  await phone.network.failResponse('GET /users/:id');
  await phone.restartApp(link);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('other-error');

  await phone.network.restoreResponses();
  await pressButton(page, 'Retry');
  await page.getByText('Lifetime profit').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('friend-offline');
});
