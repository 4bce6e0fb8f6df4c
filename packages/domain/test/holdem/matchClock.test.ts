import { describe, expect, it } from 'vitest';
import { getClockStatus, pauseClock, resumeClock } from '../../src/index.ts';

const RUNNING_CLOCK = { startedAtMs: 0, pausedAtMs: null };

describe('getClockStatus', () => {
  it.each([
    [0, 10, 20],
    [59_999, 10, 20],
    [60_000, 20, 40],
    [299_999, 160, 320],
    [300_000, 320, 640],
    [360_000, 640, 1280],
  ])('at %i ms has blinds of %i/%i', (nowMs, smallBlind, bigBlind) => {
    expect(getClockStatus(RUNNING_CLOCK, nowMs).blinds).toEqual({
      smallBlind,
      bigBlind,
    });
  });

  it('counts down to the next level', () => {
    expect(getClockStatus(RUNNING_CLOCK, 96_000).nextLevel).toEqual({
      blinds: { smallBlind: 40, bigBlind: 80 },
      startsInMs: 24_000,
    });
  });

  it('stops doubling once the small blind exceeds all chips in play', () => {
    expect(getClockStatus(RUNNING_CLOCK, 86_400_000)).toMatchObject({
      blinds: { smallBlind: 2560 },
      nextLevel: null,
    });
  });

  it.each([
    [299_999, false],
    [300_000, true],
  ])('at %i ms reports isOvertime %s', (nowMs, expected) => {
    expect(getClockStatus(RUNNING_CLOCK, nowMs).isOvertime).toBe(expected);
  });
});

describe('pausing', () => {
  it('stops the clock', () => {
    const clock = pauseClock(RUNNING_CLOCK, 10_000);

    expect(getClockStatus(clock, 900_000).remainingMs).toBe(290_000);
  });

  it('continues from the same time after a resume', () => {
    const clock = resumeClock(pauseClock(RUNNING_CLOCK, 10_000), 900_000);

    expect(getClockStatus(clock, 905_000).remainingMs).toBe(285_000);
  });

  it('ignores a second pause', () => {
    const clock = pauseClock(RUNNING_CLOCK, 10_000);

    expect(pauseClock(clock, 20_000)).toEqual(clock);
  });

  it('ignores a resume while running', () => {
    expect(resumeClock(RUNNING_CLOCK, 20_000)).toEqual(RUNNING_CLOCK);
  });
});
