import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { formatWeekdayDate, getToday, type CalendarDate } from './calendarDate';

export interface ZonedDateTime {
  date: CalendarDate;
  /** HH:mm on a 24-hour clock. */
  time: string;
}

/** Returns the wall-clock date and time of `instant` in the IANA zone `timeZone`. */
export function splitInstant(instant: string | Date, timeZone: string): ZonedDateTime {
  const zonedDate = new TZDate(new Date(instant).getTime(), timeZone);
  return { date: format(zonedDate, 'yyyy-MM-dd'), time: format(zonedDate, 'HH:mm') };
}

/**
 * Returns the RFC 3339 instant at which clocks in `timeZone` show `date` and `time`.
 * A time that a daylight saving change skips moves forward by the length of the gap.
 */
export function composeInstant(date: CalendarDate, time: string, timeZone: string): string {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

/** Returns "Sat 17 Jul · 04:30" in `timeZone`. */
export function formatInstant(
  instant: string | Date,
  timeZone: string,
  today: CalendarDate = getToday(),
): string {
  const { date, time } = splitInstant(instant, timeZone);
  return `${formatWeekdayDate(date, today)} · ${time}`;
}

/** Returns "09:12" in the device's time zone. */
export function formatLocalTime(instant: string | Date): string {
  return format(new Date(instant), 'HH:mm');
}
