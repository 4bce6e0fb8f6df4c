import {
  createEntryHistory,
  createSessionPlayer,
  createSessionRecap,
  createSessionSummary,
  GUEST_NAME,
} from '../../__tests__/fixtures/sessions';
import type { EntryHistory } from '../../src/store/api/generated/entries';
import type { League } from '../../src/store/api/generated/leagues';
import type { Endpoint } from '../support/PhoneNetwork';
import { test } from '../support/screenshotFixtures';
import {
  DEMO_OPEN_SESSION_LINK,
  pressButton,
  pressSheetButton,
} from '../support/sessions';

const LEAGUE_LINK = 'leagues/d0000000-0000-4000-8000-000000000001';

const SCREENS = {
  sessions: {
    title: 'Sessions',
    link: `${LEAGUE_LINK}/sessions`,
    endpoint: 'GET /leagues/:id/sessions',
  },
  guests: {
    title: 'Guests',
    link: `${LEAGUE_LINK}/guests`,
    endpoint: 'GET /leagues/:id/guests',
  },
  recap: {
    title: 'Session recap',
    link: `${DEMO_OPEN_SESSION_LINK}/recap`,
    endpoint: 'GET /sessions/:id/recap',
  },
  history: {
    title: 'All entries',
    link: `${DEMO_OPEN_SESSION_LINK}/history`,
    endpoint: 'GET /sessions/:id/history',
  },
} satisfies Record<string, { title: string; link: string; endpoint: Endpoint }>;

for (const [name, { title, link, endpoint }] of Object.entries(SCREENS)) {
  test(`${name} loading`, async ({ phone, page, player, captureScreen }) => {
    await phone.network.holdResponse(endpoint);
    await phone.launchApp({ player, link });
    await page.getByRole('heading', { name: title }).waitFor();
    await captureScreen(`${name}-loading`);
  });

  test(`${name} error`, async ({ phone, page, player, captureScreen }) => {
    await phone.network.failResponse(endpoint);
    await phone.launchApp({ player, link });
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(`${name}-error`);
  });
}

test('sessions and a recap', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  await phone.launchApp({ player, link: SCREENS.sessions.link });
  const latestSession = page.getByRole('button', { name: /Your net/ }).first();
  await latestSession.waitFor();
  await captureScreen('sessions');
  await captureLargeText('sessions');
  await latestSession.click();
  await page.getByText('Winner winner').waitFor();
  await captureScreen('recap');
  await captureLargeText('recap');
  await phone.setAirplaneMode(true);
  await captureScreen('recap-offline', page.getByText('All entries'));
});

test('first session', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  await phone.network.replaceResponse(SCREENS.sessions.endpoint, {
    items: [],
    nextCursor: null,
  });
  await phone.network.editResponse<League>('GET /leagues/:id', league => ({
    ...league,
    openSessionId: null,
  }));
  await phone.launchApp({ player, link: SCREENS.sessions.link });
  await page.getByText('No sessions yet').waitFor();
  await captureScreen('sessions-empty');
  await pressButton(page, 'Start session');
  for (const name of ['RiverRat', 'Maya', 'Theo', 'NitQueen']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('start');
  await captureLargeText('start');
  await phone.setAirplaneMode(true);
  await captureScreen('start-offline');
});

test('extreme sessions', async ({ phone, page, player, captureScreen }) => {
  const winners = [createSessionPlayer('A Wolfeschlegelstein')];
  await phone.network.replaceResponse(SCREENS.sessions.endpoint, {
    items: [
      createSessionSummary({
        winners,
        playerCount: 12,
        viewerNet: -123_456_700,
      }),
      createSessionSummary({
        id: 'imported',
        isImported: true,
        imbalance: 150,
        viewerNet: null,
      }),
    ],
    nextCursor: null,
  });
  await phone.launchApp({ player, link: SCREENS.sessions.link });
  await page.getByText('Sat out').waitFor();
  await phone.setAirplaneMode(true);
  await captureScreen('sessions-extreme-offline');
});

test('imported recap', async ({ phone, page, player, captureScreen }) => {
  await phone.network.replaceResponse(
    SCREENS.recap.endpoint,
    createSessionRecap(
      { Maya: 3450, [GUEST_NAME]: 3450, RiverRat: 0, Theo: -7000 },
      { isImported: true, imbalance: -100, endedAt: null, buyInTotal: null },
    ),
  );
  await phone.launchApp({ player, link: SCREENS.recap.link });
  await page.getByText('Off by 1').waitFor();
  await captureScreen('recap-imported');
});

test('extreme recap', async ({ phone, page, player, captureScreen }) => {
  await phone.network.replaceResponse(
    SCREENS.recap.endpoint,
    createSessionRecap(
      {
        'A Wolfeschlegelstein': 123_456_789,
        'B Wolfeschlegelstein': -123_456_789,
      },
      { buyInTotal: 987_654_321 },
    ),
  );
  await phone.launchApp({ player, link: SCREENS.recap.link });
  await page.getByText('Winner winner').waitFor();
  await captureScreen('recap-extreme');
});

test('history', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  const createdAt = new Date().toISOString();
  const corrections = createEntryHistory([
    {
      revision: 103,
      createdAt,
      action: 'edited',
      type: 'cashout',
      previousAmount: 6500,
      amount: 6650,
    },
    { revision: 102, createdAt, action: 'deleted', type: 'rebuy' },
    { revision: 101, createdAt, type: 'rebuy', wasQueuedOffline: true },
  ]);
  await phone.network.editResponse<EntryHistory>(
    SCREENS.history.endpoint,
    history => ({
      ...history,
      items: [...corrections.items, ...history.items],
    }),
  );
  await phone.launchApp({ player, link: SCREENS.history.link });
  await page.getByText('Maya cashed out $65').waitFor();
  await captureScreen('history');
  await captureLargeText('history');
});

test('empty history', async ({ phone, page, player, captureScreen }) => {
  await phone.network.replaceResponse(
    SCREENS.history.endpoint,
    createEntryHistory([]),
  );
  await phone.launchApp({ player, link: SCREENS.history.link });
  await page.getByText('Nothing logged yet').waitFor();
  await captureScreen('history-empty');
});

test('guests', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  await phone.launchApp({ player, link: SCREENS.guests.link });
  await page.getByRole('button', { name: `Link ${GUEST_NAME}` }).waitFor();
  await captureScreen('guests');
  await captureLargeText('guests');
  await pressButton(page, `Link ${GUEST_NAME}`);
  // The server refuses this link, so the demo data does not change.
  await page.getByRole('radio', { name: 'RiverRat' }).click();
  await pressSheetButton(page, 'Link to RiverRat');
  await page.getByRole('alert').waitFor();
  await captureScreen('guests-link-refused');
});

test('no guests', async ({ phone, page, player, captureScreen }) => {
  await phone.network.replaceResponse(SCREENS.guests.endpoint, []);
  await phone.launchApp({ player, link: SCREENS.guests.link });
  await page.getByText('No guests yet').waitFor();
  await captureScreen('guests-empty');
});
