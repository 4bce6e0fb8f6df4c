import { randomInt } from 'node:crypto';

/** The largest power of two that `randomInt` accepts as a range. */
const RANDOM_RANGE = 2 ** 47;

/** A `RandomSource` backed by the CSPRNG. */
export function drawSecureRandom(): number {
  return randomInt(RANDOM_RANGE) / RANDOM_RANGE;
}
