import type { Clock } from '../../src/clock/clock.js';
import { addMilliseconds } from '../../src/clock/durations.js';

/** A Thursday, 19:00 in Chicago. */
export const TEST_START_TIME = '2026-01-16T01:00:00.000Z';

/** Stands still until a test moves it. */
export class FakeClock implements Clock {
  private time = new Date(TEST_START_TIME);

  now(): Date {
    return new Date(this.time);
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advanceBy(durationMs: number): void {
    this.time = addMilliseconds(this.time, durationMs);
  }
}
