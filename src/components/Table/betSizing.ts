import { calculateRaiseTo, type HandView } from '@homefelt/domain';

export interface RaiseRange {
  minRaiseTo: number;
  maxRaiseTo: number;
}

/** The legal range clamps the first and last `potFraction`. */
export const SIZE_PRESETS = [
  { label: 'Min', potFraction: 0 },
  { label: '½ pot', potFraction: 0.5 },
  { label: 'Pot', potFraction: 1 },
  { label: 'All-in', potFraction: Infinity },
] as const;

export type BetSize =
  { kind: 'preset'; potFraction: number } | { kind: 'slider'; value: number };

export const DEFAULT_BET_SIZE: BetSize = { kind: 'preset', potFraction: 0.5 };

const SLIDER_STEP = 10;

/** Null when the viewer may not bet or raise. */
export function getRaiseRange({ legalActions }: HandView): RaiseRange | null {
  if (legalActions === null) {
    return null;
  }
  const { minRaiseTo, maxRaiseTo } = legalActions;
  return minRaiseTo === null || maxRaiseTo === null
    ? null
    : { minRaiseTo, maxRaiseTo };
}

/** Rounds to `SLIDER_STEP`, except at the limits, which need not be multiples of it. */
function roundSliderValue(
  value: number,
  { minRaiseTo, maxRaiseTo }: RaiseRange,
): number {
  const isAtLimit = value <= minRaiseTo || value >= maxRaiseTo;
  const roundedValue = isAtLimit
    ? value
    : Math.round(value / SLIDER_STEP) * SLIDER_STEP;
  return Math.min(Math.max(roundedValue, minRaiseTo), maxRaiseTo);
}

/** The legal `raiseTo` for `betSize`, or null when the viewer may not bet or raise. */
export function resolveRaiseTo(
  hand: HandView,
  betSize: BetSize,
): number | null {
  if (betSize.kind === 'preset') {
    return calculateRaiseTo(hand, betSize.potFraction);
  }
  const range = getRaiseRange(hand);
  return range && roundSliderValue(betSize.value, range);
}
