import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from './calendarDates.ts';

export const SEASON_LENGTH_DAYS = 100;

export interface SeasonPeriod {
  number: number;
  startDate: CalendarDate;
  /** The season's last day, inclusive. */
  endDate: CalendarDate;
}

export interface SeasonProgress extends SeasonPeriod {
  /** From 1 to `SEASON_LENGTH_DAYS`. */
  dayNumber: number;
}

export function createSeasonPeriod(
  number: number,
  startDate: CalendarDate,
): SeasonPeriod {
  const endDate = addCalendarDays(startDate, SEASON_LENGTH_DAYS - 1);
  return { number, startDate, endDate };
}

/** The seasons after `season` that have started by `today`, oldest first. */
export function listFollowingSeasons(
  season: SeasonPeriod,
  today: CalendarDate,
): SeasonPeriod[] {
  const followingSeasons: SeasonPeriod[] = [];
  let latestSeason = season;
  while (latestSeason.endDate < today) {
    latestSeason = createSeasonPeriod(
      latestSeason.number + 1,
      addCalendarDays(latestSeason.endDate, 1),
    );
    followingSeasons.push(latestSeason);
  }
  return followingSeasons;
}

/**
 * The season and day that contain `today`, counted on from `knownSeason`.
 * A change of time zone can put `today` before `knownSeason.startDate`; that is day 1.
 */
export function getSeasonProgress(
  knownSeason: SeasonPeriod,
  today: CalendarDate,
): SeasonProgress {
  const { number, startDate, endDate } =
    listFollowingSeasons(knownSeason, today).at(-1) ?? knownSeason;
  const dayNumber = Math.max(countDaysBetween(startDate, today), 0) + 1;
  return { number, startDate, endDate, dayNumber };
}
