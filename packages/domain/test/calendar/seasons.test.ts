import { describe, expect, it } from 'vitest';
import {
  addCalendarDays,
  createSeasonPeriod,
  getSeasonProgress,
  listFollowingSeasons,
} from '../../src/index.ts';

const firstSeason = createSeasonPeriod(1, '2027-01-01');

describe('createSeasonPeriod', () => {
  it('ends a season 99 days after its start', () => {
    expect(firstSeason.endDate).toBe('2027-04-10');
  });
});

describe('listFollowingSeasons', () => {
  it('lists none on the last day of the season', () => {
    expect(listFollowingSeasons(firstSeason, '2027-04-10')).toEqual([]);
  });

  it('lists every started season without gaps', () => {
    expect(listFollowingSeasons(firstSeason, '2027-07-20')).toEqual([
      { number: 2, startDate: '2027-04-11', endDate: '2027-07-19' },
      { number: 3, startDate: '2027-07-20', endDate: '2027-10-27' },
    ]);
  });
});

describe('getSeasonProgress', () => {
  it.each([
    { elapsedDays: -1, number: 1, dayNumber: 1 },
    { elapsedDays: 0, number: 1, dayNumber: 1 },
    { elapsedDays: 99, number: 1, dayNumber: 100 },
    { elapsedDays: 100, number: 2, dayNumber: 1 },
    { elapsedDays: 250, number: 3, dayNumber: 51 },
  ])(
    'is season $number, day $dayNumber, $elapsedDays days after day 1',
    ({ elapsedDays, number, dayNumber }) => {
      const today = addCalendarDays(firstSeason.startDate, elapsedDays);

      const progress = getSeasonProgress(firstSeason, today);

      expect(progress).toMatchObject({ number, dayNumber });
    },
  );
});
