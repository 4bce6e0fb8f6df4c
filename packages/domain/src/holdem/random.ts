/** Returns a uniform number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/** Mulberry32. Its output is predictable, so it never shuffles a live match. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / UINT32_RANGE;
  };
}

export function drawIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}
