import {
  type CalendarMonth,
  getFirstDateOfMonth,
  getNextMonth,
} from '@homefelt/domain';
import { getStartOfDate } from '../leagues/league-time.js';
import type { League } from '../leagues/league.entity.js';

/** The league columns that make the job decide `month` as soon as it has ended in `timeZone`. */
export function createFishSchedule(
  month: CalendarMonth,
  timeZone: string,
): Pick<League, 'nextFishMonth' | 'nextFishAt'> {
  const decisionDate = getFirstDateOfMonth(getNextMonth(month));
  return {
    nextFishMonth: month,
    nextFishAt: getStartOfDate(decisionDate, timeZone),
  };
}
