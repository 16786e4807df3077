import { TZDate } from '@date-fns/tz';

import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  formatWeekdayDate,
  getToday,
  isCalendarDate,
} from './calendarDate';

test('omits the current year', () => {
  expect(formatWeekdayDate('2027-07-17', '2027-01-10')).toBe('Sat 17 Jul');
});

test('includes another year', () => {
  expect(formatDate('2026-05-02', '2027-01-10')).toBe('2 May 2026');
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 2, '2027-03-29'],
])('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

test('counts backward as a negative number', () => {
  expect(countDaysBetween('2027-07-18', '2027-07-17')).toBe(-1);
});

test.each([
  ['Pacific/Honolulu', '2027-07-16'],
  ['Pacific/Auckland', '2027-07-17'],
])('today follows the clock in %s', (timeZone, expected) => {
  expect(getToday(new TZDate('2027-07-17T05:00:00Z', timeZone))).toBe(expected);
});

test('accepts a leap day', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-29', '2027-13-01', '17/07/2027', '2027-07', ''])('rejects "%s"', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});
