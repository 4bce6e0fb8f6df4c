import {
  CHECKED_DOWN_ACTIONS,
  createDeadline,
  createHandView,
  createLiveMatch,
  createSeatView,
  LONG_NAME_PLAYER,
  type HandOptions,
} from '../../__tests__/fixtures/play';
import type {
  HandView,
  LiveMatch,
} from '../../src/store/api/generated/matches';
import type { Phone } from '../support/Phone';
import { test } from '../support/screenshotFixtures';

const FACING_TURN_BET: HandOptions = {
  stacks: [1080, 920],
  smallBlind: 20,
  elapsedMs: 96_000,
  actions: [80, 'call', 'check', 'check', 80],
};
const OVERTIME_HAND: HandOptions = {
  stacks: [1240, 760],
  smallBlind: 320,
  elapsedMs: 305_000,
  isOvertimeHand: true,
};

const TABLE_STATES: Record<string, () => Partial<LiveMatch>> = {
  waiting: () => ({
    view: createSeatView({ buttonSeatIndex: 1, actions: [60, 180] }),
    turnDeadlineAt: createDeadline(30_000),
  }),
  showdown: () => ({
    kind: 'mirror',
    view: createSeatView({ actions: CHECKED_DOWN_ACTIONS }),
  }),
  'split-pot': () => ({
    view: createSeatView({
      opponentHoleCards: 'Ad Jh',
      actions: CHECKED_DOWN_ACTIONS,
    }),
  }),
  fold: () => ({ view: createSeatView({ actions: [60, 'call', 80, 'fold'] }) }),
  'run-out': () => ({
    view: createSeatView({
      stacks: [1880, 120],
      smallBlind: 160,
      elapsedMs: 275_000,
    }),
  }),
  'facing-all-in': () => ({
    view: createSeatView({
      smallBlind: 160,
      elapsedMs: 301_000,
      actions: ['call', 'check', 680],
    }),
    turnDeadlineAt: createDeadline(30_000),
  }),
  'opponent-disconnected': () => ({
    view: createSeatView({ actions: [60] }),
    opponentForfeitsAt: createDeadline(30_000),
  }),
  extreme: () => ({
    opponent: LONG_NAME_PLAYER,
    view: createSeatView({
      holeCards: 'Td Th',
      opponentHoleCards: 'Qd Qh',
      boardCards: 'Qs 7c 7d Tc 2c',
      smallBlind: 160,
      elapsedMs: 301_000,
      actions: CHECKED_DOWN_ACTIONS,
    }),
  }),
};

const RESULT_STATES: Record<string, Partial<LiveMatch>> = {
  won: { outcome: { winnerSeatIndex: 0, reason: 'bust' } },
  lost: {
    opponent: LONG_NAME_PLAYER,
    kind: 'mirror',
    outcome: { winnerSeatIndex: 1, reason: 'overtime' },
  },
  void: { outcome: { winnerSeatIndex: null, reason: 'void' } },
};

const PLAYED_HANDS: HandOptions[] = [
  { actions: [60, 'call', 'check', 80, 'call', 'check', 'check', 100, 'call'] },
  { holeCards: '7c 2d', actions: ['fold'] },
  { holeCards: 'Qs Ts', actions: [60, 180, 'call', 200, 'call', 300, 'fold'] },
  { holeCards: '8h 8d', actions: [120, 'call', 'check', 160, 'fold'] },
  { holeCards: '6h 5h', actions: [240, 'call', 200, 'fold'] },
  { holeCards: '9h 9d', actions: [730, 'call'] },
  { holeCards: 'Qh Th', boardCards: 'Ah 9h 4d Js 2h', actions: [540, 'call'] },
];

function createHandHistory(): HandView[] {
  const hands: HandView[] = [];
  for (const options of PLAYED_HANDS) {
    hands.push(createHandView({ ...options, stacks: hands.at(-1)?.stacks }));
  }
  return hands;
}

/** The app opens the current match when it starts. */
async function serveMatch(
  { network }: Phone,
  overrides: Partial<LiveMatch>,
  hands = createHandHistory(),
): Promise<void> {
  await network.replaceResponse('GET /matches/current', { matchId: 'match' });
  await network.replaceResponse(
    'GET /matches/match',
    createLiveMatch(overrides),
  );
  await network.replaceResponse('GET /matches/match/hands', hands);
}

for (const [name, createOverrides] of Object.entries(TABLE_STATES)) {
  test(`table ${name}`, async ({ phone, page, player, captureScreen }) => {
    await serveMatch(phone, createOverrides());
    await phone.launchApp({ player });
    await page.getByRole('button', { name: 'Leave match' }).waitFor();
    await captureScreen(name);
  });
}

test('table turn', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await serveMatch(phone, { view: createSeatView(FACING_TURN_BET) });
  await phone.network.holdResponse('POST /matches/match/actions');
  await phone.launchApp({ player });
  await page.getByText('Two pair, aces and jacks').waitFor();
  await captureScreen('turn');
  await captureLargeText('turn');

  await page.getByRole('button', { name: 'Call 80' }).click();
  await page.getByText('Sending your move…').waitFor();
  await captureScreen('submitting');
});

test('table refusal', async ({ phone, page, player, captureScreen }) => {
  await serveMatch(phone, { view: createSeatView(FACING_TURN_BET) });
  await phone.network.failResponse('POST /matches/match/actions');
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Call 80' }).click();
  await captureScreen('refused');
});

test('table overtime', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await serveMatch(phone, { view: createSeatView(OVERTIME_HAND) });
  await phone.launchApp({ player });
  await page.getByRole('timer', { name: 'Overtime' }).waitFor();
  await captureScreen('overtime');
  await captureLargeText('overtime');

  await page.getByRole('button', { name: 'Fold' }).click();
  await captureScreen('overtime-fold-sheet');

  await page.getByRole('button', { name: 'Keep playing' }).click();
  await page.getByRole('button', { name: 'Leave match' }).click();
  await captureScreen('leave-sheet');

  await page.getByRole('button', { name: 'Keep playing' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('reconnecting');
});

test('table loading and error', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await serveMatch(phone, {});
  await phone.network.holdResponse('GET /matches/match');
  await phone.launchApp({ player });
  await page.getByText('Finding your seat…').waitFor();
  await captureScreen('loading');

  await phone.network.failResponse('GET /matches/match');
  await phone.restartApp();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('error');
});

for (const [name, overrides] of Object.entries(RESULT_STATES)) {
  test(`result ${name}`, async ({ phone, page, player, captureScreen }) => {
    // In the last two hands the viewer wins every chip.
    const hands = createHandHistory();
    await serveMatch(
      phone,
      overrides,
      name === 'won' ? hands : hands.slice(0, -2),
    );
    await phone.launchApp({ player });
    await page.getByRole('button', { name: 'Review hands' }).waitFor();
    await captureScreen(`result-${name}`);
  });
}

test('result before the first hand ends', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await serveMatch(
    phone,
    { outcome: { winnerSeatIndex: 0, reason: 'left' } },
    [],
  );
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Rematch' }).waitFor();
  await captureScreen('result-empty');
});

test('longest match', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  const hands = [
    createHandView({
      stacks: [1400, 600],
      smallBlind: 160,
      actions: [1200, 'call'],
    }),
    ...Array.from({ length: 14 }, createHandHistory).flat(),
  ];
  await serveMatch(
    phone,
    { ...RESULT_STATES.won, opponent: LONG_NAME_PLAYER },
    hands,
  );
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Review hands' }).waitFor();
  await captureScreen('result-extreme');

  await page.getByRole('button', { name: 'Review hands' }).click();
  await page.getByText('Hand 1', { exact: true }).click();
  await captureScreen('review-extreme');
  await captureLargeText('review');
});

test('result without its hands', async ({
  phone,
  page,
  player,
  captureScreen,
}) => {
  await serveMatch(phone, RESULT_STATES.won);
  await phone.network.holdResponse('GET /matches/match/hands');
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Rematch' }).waitFor();
  await captureScreen('result-loading');

  await phone.network.failResponse('GET /matches/match/hands');
  await phone.restartApp();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('result-error');
});

test('hand review', async ({
  phone,
  page,
  player,
  captureScreen,
  captureLargeText,
}) => {
  await serveMatch(phone, RESULT_STATES.won);
  await phone.launchApp({ player });
  await page.getByRole('button', { name: 'Review hands' }).waitFor();
  await captureLargeText('result');

  await page.getByRole('button', { name: 'Review hands' }).click();
  await captureScreen('review');

  await page.getByRole('button', { name: 'Hand 1' }).click();
  await captureScreen('review-expanded');

  await page.getByRole('button', { name: 'Back' }).click();
  await phone.setAirplaneMode(true);
  await captureScreen('result-offline');
});
