import { formatAltitude, formatDistance } from './length';

test.each([
  ['metric', '4,478 m'],
  ['imperial', '14,692 ft'],
] as const)('formats an altitude in %s units as %s', (unitSystem, expected) => {
  expect(formatAltitude(4478, unitSystem)).toBe(expected);
});

test.each([
  [4, 'metric', '4 km'],
  [4.26, 'metric', '4.3 km'],
  [1234.4, 'metric', '1,234 km'],
  [80, 'imperial', '50 mi'],
] as const)('formats %d km in %s units as %s', (distanceKm, unitSystem, expected) => {
  expect(formatDistance(distanceKm, unitSystem)).toBe(expected);
});
