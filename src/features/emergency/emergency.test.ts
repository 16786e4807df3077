import { SITUATIONS } from '@/lib/firstAid';
import { TEST_SUMMIT } from '@/testing/outingFixtures';
import { buildPosition } from '@/testing/positionFixtures';

import { findNearbySummit, formatAccuracy, formatPosition, formatSharedPosition } from './position';
import { findRescueCountry } from './rescueNumbers';
import { SITUATION_ICONS } from './situationIcons';

const BEN_NEVIS = {
  ...TEST_SUMMIT,
  name: 'Ben Nevis',
  lat: 56.79685,
  lng: -5.0036,
  countryCode: 'GB',
};
const DENVER = { lat: 39.74, lng: -104.99 };

test.each([
  [{ accuracyM: 8 }, '56.79955 N 5.00360 W'],
  [{ accuracyM: 400 }, '56.800 N 5.004 W'],
  [{ accuracyM: 2000 }, '56.80 N 5.00 W'],
  [{ accuracyM: 8, isApproximate: true }, '56.80 N 5.00 W'],
])('prints only the decimals that %j supports', (overrides, expected) => {
  expect(formatPosition(buildPosition(overrides))).toBe(expected);
});

test('gives the accuracy in the preferred units', () => {
  expect(formatAccuracy(buildPosition(), 'imperial')).toBe('± 26 ft');
});

test('shares the accuracy and the age with the coordinates', () => {
  const position = buildPosition({ timestamp: Date.parse('2027-01-16T14:05:00Z') });
  const nearbySummit = findNearbySummit(position, [BEN_NEVIS]);

  expect(
    formatSharedPosition(position, nearbySummit, 'metric', new Date('2027-01-16T14:17:00Z')),
  ).toBe(
    'My position: 56.79955 N 5.00360 W (± 8 m)\n300 m from Ben Nevis\nMeasured 12 minutes ago, at 14:05 UTC',
  );
});

test('says in the shared text that a position is approximate', () => {
  const position = buildPosition({ isApproximate: true });

  expect(formatSharedPosition(position, undefined, 'metric', new Date())).toContain('approximate');
});

describe('findRescueCountry', () => {
  test('uses the planned summit while the position is unknown', () => {
    expect(findRescueCountry(undefined, [], BEN_NEVIS)?.name).toBe('the United Kingdom');
  });

  test('prefers the summit near the position to the planned one', () => {
    const plannedSummit = { ...TEST_SUMMIT, countryCode: 'CH' };

    expect(findRescueCountry(buildPosition(), [BEN_NEVIS], plannedSummit)?.name).toBe(
      'the United Kingdom',
    );
  });

  test('ignores a planned summit that is far from the position', () => {
    expect(findRescueCountry(DENVER, [BEN_NEVIS], BEN_NEVIS)).toBeUndefined();
  });
});

test('has an icon for each situation', () => {
  expect(Object.keys(SITUATION_ICONS)).toEqual(SITUATIONS.map(({ id }) => id));
});
