import { API_LIMITS } from '@/api/limits.gen';
import {
  addCalendarDays,
  addCalendarYears,
  countDaysBetween,
  formatWeekdayDate,
  isCalendarDate,
  type CalendarDate,
} from '@/lib/calendarDate';

export const MAX_DAY_COUNT = API_LIMITS.BookingCreate.dayCount.maximum;

/** `dayCount` consecutive days, the first of which is `date`. */
export interface DayRange {
  date: CalendarDate;
  dayCount: number;
}

export function getLastDate({ date, dayCount }: DayRange): CalendarDate {
  return addCalendarDays(date, dayCount - 1);
}

export function listDates({ date, dayCount }: DayRange): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(date, index));
}

export function includesDate(range: DayRange, date: CalendarDate): boolean {
  return date >= range.date && date <= getLastDate(range);
}

export function hasSharedDay(first: DayRange, second: DayRange): boolean {
  return includesDate(first, second.date) || includesDate(second, first.date);
}

/** Returns "Sat 17 Jul" or "Sat 17 Jul – Sun 18 Jul". */
export function formatDays(range: DayRange): string {
  const firstDay = formatWeekdayDate(range.date);
  return range.dayCount === 1 ? firstDay : `${firstDay} – ${formatWeekdayDate(getLastDate(range))}`;
}

export function getLastBookableDate(today: CalendarDate): CalendarDate {
  return addCalendarYears(today, API_LIMITS.maxBookingYearsAhead);
}

export function isBookableDate(date: CalendarDate, today: CalendarDate): boolean {
  return date > today && date <= getLastBookableDate(today);
}

/**
 * Returns the selection after a tap on `date`. A later day extends a single day, if the result
 * is within MAX_DAY_COUNT and free throughout. Any other tap starts a new selection.
 */
export function selectDate(
  selection: DayRange | undefined,
  date: CalendarDate,
  isFree: (date: CalendarDate) => boolean,
): DayRange {
  if (selection?.dayCount === 1 && date > selection.date) {
    const range = { date: selection.date, dayCount: countDaysBetween(selection.date, date) + 1 };
    if (range.dayCount <= MAX_DAY_COUNT && listDates(range).every(isFree)) return range;
  }
  return { date, dayCount: 1 };
}

/** Returns the days that a route proposes, unless they cannot be booked any more. */
export function getPresetDays(
  { date, lastDate }: { date?: string; lastDate?: string },
  today: CalendarDate,
): DayRange | undefined {
  if (!date || !isCalendarDate(date) || !isBookableDate(date, today)) return undefined;
  const isRange = lastDate !== undefined && isCalendarDate(lastDate) && lastDate > date;
  const dayCount = isRange ? countDaysBetween(date, lastDate) + 1 : 1;
  return { date, dayCount: Math.min(dayCount, MAX_DAY_COUNT) };
}
