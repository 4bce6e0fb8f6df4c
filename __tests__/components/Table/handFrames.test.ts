import { getNextHandDelayMs, getTotalPot } from '@homefelt/domain';
import { buildHandFrames } from '../../../src/components/Table/handFrames';
import {
  CHECKED_DOWN_ACTIONS,
  createHandView,
  type HandOptions,
} from '../../fixtures/play';

const FINISHED_HANDS: [string, HandOptions][] = [
  ['a fold to a raise', { actions: [60, 'call', 80, 240, 'fold'] }],
  ['a showdown', { actions: CHECKED_DOWN_ACTIONS }],
  ['a preflop all-in', { actions: [1000, 'call'] }],
  [
    'an all-in call for less',
    { stacks: [1700, 300], actions: ['call', 'check', 'check', 900, 'call'] },
  ],
  [
    'a split pot',
    {
      boardCards: 'Ts 9s 8d 7d 6c',
      holeCards: '2h 3h',
      actions: [1000, 'call'],
    },
  ],
];

function buildFrames(options: HandOptions) {
  return buildHandFrames(createHandView(options));
}

function buildFramesBeforeLastAction(options: HandOptions) {
  return buildFrames({ ...options, actions: options.actions?.slice(0, -1) });
}

describe.each(FINISHED_HANDS)('with %s', (_name, options) => {
  it('shows all 2,000 chips in every frame', () => {
    const frames = buildFrames(options);

    const chipCounts = frames.map(
      frame => getTotalPot(frame) + frame.stacks[0] + frame.stacks[1],
    );
    expect(new Set(chipCounts)).toEqual(new Set([2000]));
  });

  it('ends on the stacks of the finished hand', () => {
    const hand = createHandView(options);

    expect(buildHandFrames(hand).at(-1)?.stacks).toEqual(hand.stacks);
  });

  it('keeps the frames of the previous view', () => {
    const previousFrames = buildFramesBeforeLastAction(options);

    expect(buildFrames(options).slice(0, previousFrames.length)).toEqual(
      previousFrames,
    );
  });

  it('plays the ending before the next hand is dealt', () => {
    const { result } = createHandView(options);

    const endingFrames = buildFrames(options).slice(
      buildFramesBeforeLastAction(options).length,
    );

    const durationMs = endingFrames.reduce(
      (sum, frame) => sum + frame.durationMs,
      0,
    );
    expect(durationMs).toBeLessThanOrEqual(
      result ? getNextHandDelayMs(result) : 0,
    );
  });
});

it('deals an all-in run-out street by street', () => {
  const frames = buildFrames({ actions: [1000, 'call'] });

  const closedFrames = frames.filter(frame => frame.phase === 'closed');
  expect(closedFrames.map(frame => frame.boardCardCount)).toEqual([0, 3, 4, 5]);
});

it('posts only the remaining stack as a short blind', () => {
  const [dealFrame] = buildFrames({ stacks: [1995, 5] });

  expect(dealFrame.bets).toEqual([10, 5]);
});

it('moves both bets to the pot when a street ends', () => {
  const frames = buildFrames({ actions: [60, 'call'] });

  expect(frames.at(-1)?.transfers).toEqual([
    { seatIndex: 0, kind: 'collect' },
    { seatIndex: 1, kind: 'collect' },
  ]);
});

it('moves the pot to the winner', () => {
  const frames = buildFrames({ actions: ['fold'] });

  expect(frames.at(-1)?.transfers).toEqual([{ seatIndex: 1, kind: 'award' }]);
});
