import { DateTime } from 'luxon';

const RUNDOWN_HOUR = 9;

export interface RundownPeriod {
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

/** The period from 09:00 to 09:00 in `timeZone` that contains `time`. */
export function getRundownPeriod(time: Date, timeZone: string): RundownPeriod {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  const start = localTime
    .minus({ days: localTime.hour < RUNDOWN_HOUR ? 1 : 0 })
    .set({ hour: RUNDOWN_HOUR })
    .startOf('hour');
  return {
    startsAt: start.toJSDate(),
    endsAt: start.plus({ days: 1 }).toJSDate(),
  };
}
