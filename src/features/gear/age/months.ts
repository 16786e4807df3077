import { format } from 'date-fns/format';

import type { CalendarDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/text';

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 to 12. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** A label gives no day, and the first is the only one that cannot overstate the remaining life. */
export function getMonthStart(year: number, month: number): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-01`;
}

/** Returns "June 2029". */
export function formatMonth(date: CalendarDate): string {
  return format(new Date(getYear(date), getMonth(date) - 1, 15), 'MMMM yyyy');
}

/** Returns "06/2029", as on a label. */
export function formatNumericMonth(date: CalendarDate): string {
  return `${date.slice(5, 7)}/${date.slice(0, 4)}`;
}

/** Returns the whole months from `start` to `end` as "2 years, 4 months", or "" for none. */
export function formatMonthsBetween(start: CalendarDate, end: CalendarDate): string {
  const partialMonthCount = end.slice(8) < start.slice(8) ? 1 : 0;
  const monthCount =
    (getYear(end) - getYear(start)) * 12 + getMonth(end) - getMonth(start) - partialMonthCount;
  const parts = [
    monthCount >= 12 && formatCount(Math.floor(monthCount / 12), 'year'),
    monthCount % 12 > 0 && formatCount(monthCount % 12, 'month'),
  ];
  return parts.filter(Boolean).join(', ');
}
