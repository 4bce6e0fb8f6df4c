import type { Clock } from '../src/clock/clock.js';

/** A running clock that can be moved to any time. */
export class OffsetClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date): void {
    this.offsetMs = time.getTime() - Date.now();
  }
}
