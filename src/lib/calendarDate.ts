import { format } from 'date-fns/format';

/** A day as YYYY-MM-DD. It has no time zone, and two values compare correctly as strings. */
export type CalendarDate = string;

const MS_PER_DAY = 86_400_000;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

// All arithmetic runs at UTC midnight, where every day has 24 hours.
function parseAsUtc(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function serializeAsUtc(utcDate: Date): CalendarDate {
  return utcDate.toISOString().slice(0, 10);
}

/** Reports whether `text` is YYYY-MM-DD and names a day that exists. */
export function isCalendarDate(text: string): boolean {
  const utcDate = parseAsUtc(text);
  return !Number.isNaN(utcDate.getTime()) && serializeAsUtc(utcDate) === text;
}

/** Returns the day of `now` in the device's time zone. */
export function getToday(now: Date = new Date()): CalendarDate {
  return format(now, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return serializeAsUtc(new Date(parseAsUtc(date).getTime() + dayCount * MS_PER_DAY));
}

/** In a common year, 29 February becomes 28 February. */
export function addCalendarYears(date: CalendarDate, yearCount: number): CalendarDate {
  const laterDate = `${Number(date.slice(0, 4)) + yearCount}${date.slice(4)}`;
  const isMissingDay = date.endsWith('-02-29') && !isCalendarDate(laterDate);
  return isMissingDay ? laterDate.replace(/29$/, '28') : laterDate;
}

/** Returns the days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (parseAsUtc(end).getTime() - parseAsUtc(start).getTime()) / MS_PER_DAY;
}

/** Returns "2 May", with the year when it is not the year of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate = getToday()): string {
  const utcDate = parseAsUtc(date);
  const year = date.slice(0, 4);
  const dayAndMonth = [utcDate.getUTCDate(), MONTH_NAMES[utcDate.getUTCMonth()]].join(' ');
  return today.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Returns "Sat 17 Jul", with the year when it is not the year of `today`. */
export function formatWeekdayDate(date: CalendarDate, today: CalendarDate = getToday()): string {
  return [WEEKDAY_NAMES[parseAsUtc(date).getUTCDay()], formatDate(date, today)].join(' ');
}
