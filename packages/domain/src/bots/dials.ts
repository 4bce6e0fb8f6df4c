export const DIAL_KEYS = [
  'tight',
  'aggr',
  'bluff',
  'sticky',
  'sizing',
  'tilt',
] as const;
export type DialKey = (typeof DIAL_KEYS)[number];

/** Each dial is an integer from 0 to `DIAL_MAX`. */
export type BotDials = Record<DialKey, number>;

export const DIAL_MAX = 100;
export const MAX_DIFFICULTY = 10;

/** An integer from 1 to `MAX_DIFFICULTY`. */
export function calculateDifficulty(dials: BotDials): number {
  // Integer weights: 0.3 and 0.15 as floats round some exact halves down.
  const score =
    30 * dials.aggr +
    25 * dials.sizing +
    20 * (DIAL_MAX - dials.tilt) +
    15 * dials.bluff +
    10 * dials.tight;
  const maxScore = 100 * DIAL_MAX;
  return 1 + Math.round(((MAX_DIFFICULTY - 1) * score) / maxScore);
}
