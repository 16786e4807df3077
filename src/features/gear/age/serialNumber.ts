import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';

import { getMonthStart, getYear } from './months';

/** 16 C 2368951 124: the year, the month as a letter, and as much of the rest as is typed. */
const MONTH_FORMAT = /^(\d{2})([A-L])\d{0,10}$/;
/** 12 020 AA 2365: the year, the day of the year, the inspector and a counter. */
const DAY_FORMAT = /^(\d{2})(\d{3})(?:[A-Z]{1,2}\d{0,4})?$/;
const MONTH_FORMAT_FIRST_YEAR = 2016;

/** Returns the date of manufacture that `serialNumber` gives if it is Petzl's, or else null. */
export function parsePetzlDate(serialNumber: string, today: CalendarDate): CalendarDate | null {
  const code = serialNumber.replace(/[\s-]/g, '').toUpperCase();
  const date = parseMonthFormat(code) ?? parseDayFormat(code);
  return date !== null && date <= today ? date : null;
}

function parseMonthFormat(code: string): CalendarDate | null {
  const [, yearDigits, monthLetter] = MONTH_FORMAT.exec(code) ?? [];
  const year = 2000 + Number(yearDigits);
  if (!monthLetter || year < MONTH_FORMAT_FIRST_YEAR) return null;
  return getMonthStart(year, 'ABCDEFGHIJKL'.indexOf(monthLetter) + 1);
}

function parseDayFormat(code: string): CalendarDate | null {
  const [, yearDigits, dayDigits] = DAY_FORMAT.exec(code) ?? [];
  if (!dayDigits) return null;
  const year = 2000 + Number(yearDigits);
  const date = addCalendarDays(getMonthStart(year, 1), Number(dayDigits) - 1);
  return getYear(date) === year ? date : null;
}
