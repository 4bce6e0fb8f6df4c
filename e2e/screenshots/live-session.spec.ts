import type { Page } from '@playwright/test';
import {
  createLedger,
  createSessionDetail,
  GUEST_NAME,
  type EntrySpec,
} from '../../__tests__/fixtures/sessions';
import type { SessionDetail } from '../../src/store/api/generated/sessions';
import { HOUR_MS } from '../../src/utils/formatTime';
import type { Phone } from '../support/Phone';
import { test } from '../support/screenshotFixtures';
import {
  DEMO_OPEN_SESSION_LINK as link,
  pressButton,
  pressSheetButton,
} from '../support/sessions';

const BUY_INS: EntrySpec[] = [
  ['RiverRat', 'buyin', 2000],
  ['Maya', 'buyin', 2000],
  [GUEST_NAME, 'buyin', 2000],
  ['Theo', 'buyin', 2000],
];

function getTimeBeforeNow(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

function createCashOuts(
  imbalance: number,
  createdAt = getTimeBeforeNow(0),
): EntrySpec[] {
  return [
    ['RiverRat', 'cashout', 2500, { createdAt }],
    ['Maya', 'cashout', 4000 + imbalance, { createdAt }],
    [GUEST_NAME, 'cashout', 1500, { createdAt }],
    ['Theo', 'cashout', 0, { createdAt }],
  ];
}

async function replaceSession(
  { network }: Phone,
  entries: EntrySpec[],
  detail: Partial<SessionDetail> = {},
): Promise<void> {
  await network.replaceResponse(
    'GET /sessions/:id',
    createSessionDetail({ startedAt: getTimeBeforeNow(4), ...detail }),
  );
  await network.replaceResponse(
    'GET /sessions/:id/entries',
    createLedger(entries),
  );
}

function closeSheet(page: Page): Promise<void> {
  return page
    .getByRole('button', { name: 'Close sheet' })
    .click({ position: { x: 5, y: 5 } });
}

test('table and entry sheets', async ({
  phone,
  page,
  player,
  captureLargeText,
  captureScreen,
}) => {
  await phone.launchApp({ player, link });
  await page.getByText('Still on the table').waitFor();
  await captureScreen('table');
  await captureLargeText('table');

  await pressButton(page, 'Cash out');
  await page.getByLabel('Value of chips').fill('86,40');
  await captureScreen('cash-out');
  await captureLargeText('cash-out');
  await page.getByLabel('Value of chips').fill('1.240');
  await pressSheetButton(page, 'Cash out');
  await captureScreen('cash-out-invalid');
  await closeSheet(page);

  await pressButton(page, /^BigSlick/);
  await captureScreen('player');
  await captureLargeText('player');
  await pressSheetButton(page, 'Edit Buy-in $20');
  await captureScreen('edit-entry');
  await closeSheet(page);
  await pressSheetButton(page, 'Delete Buy-in $20');
  await captureScreen('delete-entry');
  await pressSheetButton(page, 'Cancel');
  await pressSheetButton(page, /another amount/);
  await captureScreen('buy-in');
  await closeSheet(page);

  await pressButton(page, 'Add player');
  await captureScreen('add-player');
  await page.getByRole('textbox', { name: 'Name' }).fill('Uncle Lou');
  await captureScreen('add-guest');
});

test('pending and refused entries', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await phone.network.failResponse('POST /sessions/:id/entries', {
    status: 404,
    code: 'PLAYER_NOT_FOUND',
    message: 'That player isn’t in this league.',
  });
  await phone.launchApp({ player, link });
  await page.getByText('Still on the table').waitFor();
  await phone.setAirplaneMode(true);
  await pressButton(page, /^Theo/);
  await pressSheetButton(page, 'Rebuy $20');
  await captureScreen('offline-pending');
  await phone.setAirplaneMode(false);
  await page.getByText('Not saved').waitFor();
  await captureScreen('not-saved');
});

test('loading', async ({ phone, page, player, captureScreen }) => {
  await phone.network.holdResponse('GET /sessions/:id/entries');
  await phone.launchApp({ player, link });
  await page.getByRole('heading', { name: 'Live session' }).waitFor();
  await captureScreen('loading');
});

test('errors', async ({ phone, page, player, captureScreen }) => {
  await phone.network.failResponse('GET /sessions/:id/entries');
  await phone.launchApp({ player, link });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('error');
  await phone.network.failResponse('GET /sessions/:id/entries', {
    status: 404,
    code: 'SESSION_NOT_FOUND',
    message: 'No session found.',
  });
  await pressButton(page, 'Retry');
  await captureScreen('not-found');
});

test('empty table', async ({ phone, page, player, captureScreen }) => {
  await replaceSession(phone, [], { startedAt: getTimeBeforeNow(0) });
  await phone.launchApp({ player, link });
  await page.getByText('The table is open').waitFor();
  await captureScreen('empty');
  await pressButton(page, 'End session');
  await captureScreen('end-discard');
});

test('re-entry and duplicates', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await replaceSession(phone, [
    ...BUY_INS,
    ['Theo', 'buyin', 2000, { authorMembershipId: 'RiverRat' }],
    ...createCashOuts(1000),
    ['RiverRat', 'rebuy', 1750],
    ['Maya', 'buyin', 2000],
  ]);
  await phone.launchApp({ player, link });
  await page.getByText('Possible duplicate').waitFor();
  await captureScreen('duplicate', page.getByText('Possible duplicate'));
  await pressButton(page, 'End session');
  await captureScreen('end-blocked');
  await pressSheetButton(page, 'Cash out Maya');
  await page.getByLabel('Value of chips now').fill('10');
  await captureScreen('cash-out-re-entry');
});

test('balancing', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await replaceSession(phone, [...BUY_INS, ...createCashOuts(-100)]);
  await phone.launchApp({ player, link });
  await pressButton(page, 'End session');
  await captureScreen('end-unbalanced');
  await pressSheetButton(page, 'Balance the table');
  await captureScreen('balance-spread');
  await captureLargeText('balance-spread');
  await page.getByRole('tab', { name: 'One player' }).click();
  await captureScreen('balance-assign');
});

test('balanced table', async ({ phone, page, player, captureScreen }) => {
  await replaceSession(phone, [...BUY_INS, ...createCashOuts(0)]);
  await phone.network.holdResponse('POST /sessions/:id/end');
  await phone.launchApp({ player, link });
  await pressButton(page, 'End session');
  await captureScreen('end-ready');
  await pressSheetButton(page, 'End and lock results');
  await page.getByLabel('Working').waitFor();
  await captureScreen('end-submitting');
});

test('forgotten session', async ({ phone, page, player, captureScreen }) => {
  const startedAt = getTimeBeforeNow(13);
  const buyIns = BUY_INS.map(([name, type, amount]): EntrySpec => [
    name,
    type,
    amount,
    { createdAt: startedAt },
  ]);
  await replaceSession(
    phone,
    [...buyIns, ...createCashOuts(0, getTimeBeforeNow(9))],
    { startedAt },
  );
  await phone.launchApp({ player, link });
  await pressButton(page, 'End session');
  await captureScreen('end-time');
});

test('extreme values', async ({ phone, page, player, captureScreen }) => {
  const names = [...'ABCDEFGHIJKL'].map(
    initial => `${initial} Wolfeschlegelstein`,
  );
  await replaceSession(
    phone,
    [
      ...names.map((name): EntrySpec => [name, 'buyin', 123_456_700]),
      [names[0], 'cashout', 987_654_325],
      [names[1], 'cashout', 0],
    ],
    {
      leagueName: 'The Greater Travis County Thursday Game',
      buyIn: 1_000_000,
      viewerMembershipId: names[2],
    },
  );
  await phone.launchApp({ player, link });
  await page.getByText('Still on the table').waitFor();
  await captureScreen('extreme');
  await pressButton(page, /^A Wolfe/);
  await captureScreen('extreme-player');
});
