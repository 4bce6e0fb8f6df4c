import { getClockStatus } from '@homefelt/domain';
import {
  describeBlindLevel,
  formatActionLabel,
} from '../../../src/components/Table/tableText';

it.each([
  { type: 'check', amount: 0, isAllIn: false, expectedLabel: 'Check' },
  { type: 'bet', amount: 80, isAllIn: false, expectedLabel: 'Bet 80' },
  {
    type: 'raise',
    amount: 1200,
    isAllIn: false,
    expectedLabel: 'Raise to 1,200',
  },
  { type: 'call', amount: 760, isAllIn: true, expectedLabel: 'All-in 760' },
] as const)(
  'labels an action "$expectedLabel"',
  ({ expectedLabel, ...action }) => {
    expect(formatActionLabel(action)).toBe(expectedLabel);
  },
);

it.each([
  { smallBlind: 20, expectedText: 'Level 2 · 40/80 in 0:24' },
  { smallBlind: 10, expectedText: '20/40 next hand' },
])(
  'reads "$expectedText" in a hand with a small blind of $smallBlind',
  ({ smallBlind, expectedText }) => {
    const clockStatus = getClockStatus(
      { startedAtMs: 0, pausedAtMs: null },
      96_000,
    );

    expect(
      describeBlindLevel(clockStatus, { smallBlind, bigBlind: 2 * smallBlind }),
    ).toBe(expectedText);
  },
);
