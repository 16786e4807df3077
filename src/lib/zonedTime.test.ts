import { composeInstant, formatInstant, splitInstant } from './zonedTime';

test.each([
  ['2027-07-17', '04:30', 'Europe/Zurich', '2027-07-17T02:30:00.000Z'],
  ['2027-01-17', '04:30', 'Europe/Zurich', '2027-01-17T03:30:00.000Z'],
  ['2027-07-17', '04:30', 'Asia/Kathmandu', '2027-07-16T22:45:00.000Z'],
  ['2027-03-28', '03:30', 'Europe/Zurich', '2027-03-28T01:30:00.000Z'],
])('composes %s %s in %s', (date, time, timeZone, expected) => {
  expect(composeInstant(date, time, timeZone)).toBe(expected);
});

test('moves a time that daylight saving skips forward', () => {
  const instant = composeInstant('2027-03-28', '02:30', 'Europe/Zurich');
  expect(splitInstant(instant, 'Europe/Zurich')).toEqual({ date: '2027-03-28', time: '03:30' });
});

test('keeps a time that daylight saving repeats', () => {
  const instant = composeInstant('2027-10-31', '02:30', 'Europe/Zurich');
  expect(splitInstant(instant, 'Europe/Zurich')).toEqual({ date: '2027-10-31', time: '02:30' });
});

test.each([
  ['Pacific/Honolulu', 'Fri 16 Jul · 16:30'],
  ['Pacific/Auckland', 'Sat 17 Jul · 14:30'],
])('formats an instant on the clock of %s', (timeZone, expected) => {
  expect(formatInstant('2027-07-17T02:30:00Z', timeZone, '2027-01-10')).toBe(expected);
});

test('uses the former name of a zone that the device does not know', () => {
  const DateTimeFormat = Intl.DateTimeFormat;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  });

  const { time } = splitInstant('2027-01-17T05:00:00Z', 'Europe/Kyiv');

  spy.mockRestore();
  expect(time).toBe('07:00');
});

test('uses the device’s clock for an unknown zone without an equivalent', () => {
  const instant = composeInstant('2027-01-17', '07:00', 'Europe/Unknown');

  expect(splitInstant(instant, 'Europe/Unknown')).toEqual({ date: '2027-01-17', time: '07:00' });
});
