import { formatRelativeDate, formatRelativeTime } from './relativeTime';

const NOW = new Date(2027, 5, 21, 12, 0);

test.each([
  ['Just now', new Date(2027, 5, 21, 12, 5)],
  ['1 minute ago', new Date(2027, 5, 21, 11, 59)],
  ['3 hours ago', new Date(2027, 5, 21, 9, 0)],
  ['Yesterday', new Date(2027, 5, 20, 8, 0)],
  ['3 days ago', new Date(2027, 5, 18, 8, 0)],
  ['12 Jun', new Date(2027, 5, 12, 8, 0)],
])('describes an instant as "%s"', (expected, instant) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});

test.each([
  ['2027-06-21', 'Today'],
  ['2027-06-22', 'Tomorrow'],
  ['2027-07-17', 'In 26 days'],
])('describes %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-06-21')).toBe(expected);
});
