import fc from 'fast-check';

import { buildOuting, TEST_SUMMIT } from '@/testing/outingFixtures';

import { describeAssumptions } from './conditionFormatters';
import { deriveConditions, getConditions, UNSET_CONDITIONS } from './conditions';

const SUMMITS = {
  'Ben Nevis': { lat: 56.8, altitudeM: 1344, routeType: 'hike' },
  Rigi: { lat: 47.06, altitudeM: 1797, routeType: 'hike' },
  Oberrothorn: { lat: 46.03, altitudeM: 3414, routeType: 'hike' },
  'Piz Palü': { lat: 46.38, altitudeM: 3899, routeType: 'mountaineering' },
  'Cima Grande': { lat: 46.62, altitudeM: 2999, routeType: 'mountaineering' },
  'Piz Buin without a route type': { lat: 46.84, altitudeM: 3312, routeType: null },
  Toubkal: { lat: 31.06, altitudeM: 4167, routeType: 'high_altitude_hike' },
  Kilimanjaro: { lat: -3.07, altitudeM: 5895, routeType: 'high_altitude_hike' },
  Cotopaxi: { lat: -0.68, altitudeM: 5897, routeType: 'mountaineering' },
  'Lion’s Head': { lat: -33.93, altitudeM: 670, routeType: 'exposed_hike' },
  Kosciuszko: { lat: -36.46, altitudeM: 2228, routeType: 'hike' },
  Vinson: { lat: -78.53, altitudeM: 4892, routeType: 'mountaineering' },
  Denali: { lat: 63.07, altitudeM: 6190, routeType: 'mountaineering' },
};

function buildSources(summitName, firstDay, overrides = {}) {
  return {
    ...UNSET_CONDITIONS,
    summit: SUMMITS[summitName],
    activityType: 'hiking',
    firstDay,
    lastDay: firstDay,
    ...overrides,
  };
}

function listHazardNames(sources) {
  const { hasSnow, hasGlacier, hasAvalancheTerrain } = deriveConditions(sources);
  return [hasSnow && 'snow', hasGlacier && 'glacier', hasAvalancheTerrain && 'avalanche'].filter(
    Boolean,
  );
}

test.each([
  ['Ben Nevis', '2027-01-16', 'hiking', ['snow', 'avalanche']],
  ['Ben Nevis', '2027-05-10', 'hiking', ['snow']],
  ['Ben Nevis', '2027-08-10', 'hiking', []],
  ['Rigi', '2027-07-10', 'hiking', []],
  ['Rigi', '2027-07-10', 'ski-touring', ['snow', 'avalanche']],
  ['Oberrothorn', '2027-08-10', 'hiking', []],
  ['Piz Palü', '2027-01-16', 'alpinism', ['snow', 'glacier', 'avalanche']],
  ['Piz Palü', '2027-07-17', 'alpinism', ['snow', 'glacier']],
  ['Cima Grande', '2027-08-10', 'rock', []],
  ['Piz Buin without a route type', '2027-08-10', 'hiking', ['snow', 'glacier']],
  ['Toubkal', '2027-02-10', 'hiking', ['snow', 'avalanche']],
  ['Toubkal', '2027-08-10', 'hiking', []],
  ['Kilimanjaro', '2027-07-10', 'hiking', ['snow']],
  ['Cotopaxi', '2027-01-10', 'alpinism', ['snow', 'glacier', 'avalanche']],
  ['Lion’s Head', '2027-07-10', 'hiking', []],
  ['Kosciuszko', '2027-01-16', 'hiking', []],
  ['Kosciuszko', '2027-07-16', 'hiking', ['snow', 'avalanche']],
  ['Vinson', '2027-01-10', 'alpinism', ['snow', 'glacier']],
])('%s on %s, %s, is assumed to have %j', (summitName, day, activityType, expectedNames) => {
  expect(listHazardNames(buildSources(summitName, day, { activityType }))).toEqual(expectedNames);
});

test('an outing of several months takes the snowiest', () => {
  const sources = buildSources('Rigi', '2027-09-20', { lastDay: '2028-01-05' });

  expect(deriveConditions(sources).hasSnow).toBe(true);
});

test('the month is read on the summit’s clock', () => {
  const summit = { ...TEST_SUMMIT, ...SUMMITS.Rigi };
  const outing = buildOuting({ summit, activityType: 'hiking', startAt: '2100-10-31T23:30:00Z' });

  expect(getConditions(outing).hasSnow).toBe(true);
});

test('ruling out snow drops the assumed avalanche terrain', () => {
  expect(listHazardNames(buildSources('Ben Nevis', '2027-01-16', { hasSnow: false }))).toEqual([]);
});

test.each(['hasGlacier', 'hasAvalancheTerrain'])('choosing %s assumes snow', (name) => {
  expect(deriveConditions(buildSources('Rigi', '2027-08-10', { [name]: true })).hasSnow).toBe(true);
});

test.each([
  ['Rigi', '2027-06-10', 'none'],
  ['Rigi', '2027-06-11', 'hut'],
  ['Denali', '2027-06-28', 'tent'],
])('%s from 10 June to %s assumes the night: %s', (summitName, lastDay, expectedOvernight) => {
  const sources = buildSources(summitName, '2027-06-10', { lastDay });

  expect(deriveConditions(sources).overnight).toBe(expectedOvernight);
});

test('the organizer’s choices replace every assumption', () => {
  const choices = {
    hasSnow: false,
    hasGlacier: false,
    hasAvalancheTerrain: false,
    overnight: 'bivouac',
  };

  expect(deriveConditions(buildSources('Piz Palü', '2027-01-16', choices))).toEqual(choices);
});

test('a higher summit never loses an assumed hazard', () => {
  const property = fc.property(
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: 1, max: 8000 }),
    fc.constantFrom('2027-01-15', '2027-05-15', '2027-08-15', '2027-10-15'),
    fc.constantFrom('hike', 'mountaineering', null),
    (lat, altitudeM, day, routeType) => {
      const listAt = (altitudeM) =>
        listHazardNames(buildSources('Rigi', day, { summit: { lat, altitudeM, routeType } }));

      expect(listAt(altitudeM + 500)).toEqual(expect.arrayContaining(listAt(altitudeM)));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('the assumptions leave out what the organizer has set', () => {
  expect(describeAssumptions(buildSources('Ben Nevis', '2027-01-16', { hasSnow: true }))).toBe(
    'Assumed from the summit and the dates: no glacier, avalanche terrain, day trip.',
  );
});
