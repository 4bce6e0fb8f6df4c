export const LEAGUE_NAME_MAX_LENGTH = 40;

/** In whole currency units. */
export const MIN_LEAGUE_BUY_IN = 1;
export const MAX_LEAGUE_BUY_IN = 10_000;

/** Locked sessions that a member needs in a month to qualify as its Fish. */
export const FISH_MIN_SESSION_COUNT = 2;

/** `buyIn` is in minor units, and must be a whole number of currency units. */
export function isValidLeagueBuyIn(buyIn: number, exponent: number): boolean {
  const wholeUnits = buyIn / 10 ** exponent;
  return (
    Number.isInteger(wholeUnits) &&
    wholeUnits >= MIN_LEAGUE_BUY_IN &&
    wholeUnits <= MAX_LEAGUE_BUY_IN
  );
}
