import { composeInstant } from '@/lib/zonedTime';

import { formatDaylight, getDaylight, isDarkAt, sampleBrightness } from './daylight';

const LOCATIONS = {
  'Ben Nevis': { lat: 56.7969, lng: -5.0036, timeZone: 'Europe/London' },
  Aoraki: { lat: -43.595, lng: 170.142, timeZone: 'Pacific/Auckland' },
  Denali: { lat: 63.069, lng: -151.007, timeZone: 'America/Anchorage' },
  Tromsdalstinden: { lat: 69.607, lng: 19.146, timeZone: 'Europe/Oslo' },
};

test.each([
  ['Ben Nevis', '2027-01-16', /^08:4\d to 16:1\d$/],
  ['Aoraki', '2027-01-16', /^06:\d\d to 21:\d\d$/],
  ['Denali', '2027-06-21', /^03:\d\d to 00:\d\d$/],
  ['Tromsdalstinden', '2027-06-21', /^Midnight sun$/],
  ['Tromsdalstinden', '2027-12-21', /^Polar night$/],
])('the daylight of %s on %s matches %s', (name, day, expectedText) => {
  expect(formatDaylight(getDaylight(LOCATIONS[name], day))).toMatch(expectedText);
});

test.each([
  ['Ben Nevis', '2027-01-16', '16:00', false],
  ['Ben Nevis', '2027-01-16', '17:30', true],
  ['Ben Nevis', '2027-01-17', '01:00', true],
  ['Denali', '2027-06-21', '00:05', false],
  ['Denali', '2027-06-21', '02:30', true],
  ['Tromsdalstinden', '2027-06-21', '23:59', false],
  ['Tromsdalstinden', '2027-12-21', '12:00', true],
])('%s on %s at %s is dark: %s', (name, day, time, isExpected) => {
  const location = LOCATIONS[name];

  expect(isDarkAt(location, new Date(composeInstant(day, time, location.timeZone)))).toBe(
    isExpected,
  );
});

test('the brightness is 0 at midnight and 1 at noon', () => {
  const samples = sampleBrightness(LOCATIONS['Ben Nevis'], '2027-01-16');

  expect([samples[0], samples[24], samples[48]]).toEqual([0, 1, 0]);
});
