import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock/durations.js';
import { getRundownPeriod } from '../../src/rundowns/rundown-period.js';

describe('getRundownPeriod', () => {
  it.each([
    ['America/Chicago', '2026-01-16T14:59:59.999Z', '2026-01-16T15:00:00Z'],
    ['America/Chicago', '2026-01-16T15:00:00Z', '2026-01-17T15:00:00Z'],
    ['Asia/Kolkata', '2026-01-16T01:00:00Z', '2026-01-16T03:30:00Z'],
  ])('in %s ends the period of %s at %s', (timeZone, time, expectedEnd) => {
    expect(getRundownPeriod(new Date(time), timeZone).endsAt).toEqual(
      new Date(expectedEnd),
    );
  });

  it.each([
    ['2026-03-08T12:00:00Z', 23],
    ['2026-11-01T12:00:00Z', 25],
  ])(
    'spans the clock change near %s in %i hours',
    (time, expectedHourCount) => {
      const { startsAt, endsAt } = getRundownPeriod(
        new Date(time),
        'America/Chicago',
      );

      expect(endsAt.getTime() - startsAt.getTime()).toBe(
        expectedHourCount * HOUR_MS,
      );
    },
  );
});
