import fc from 'fast-check';

import { buildOuting, TEST_SUMMIT } from '@/testing/outingFixtures';

import { getEssentialId, listEssentials } from './essentials';

const ACTIVITY_TYPES = ['hiking', 'alpinism', 'rock', 'ice', 'ski-touring'];
const BEN_NEVIS = {
  ...TEST_SUMMIT,
  lat: 56.8,
  altitudeM: 1344,
  difficulty: 'F',
  routeType: 'hike',
};
const JANUARY = '2100-01-16T07:30:00Z';
const SUMMER_HIKE = { summit: BEN_NEVIS, activityType: 'hiking' };
const WINTER_HIKE = { ...SUMMER_HIKE, startAt: JANUARY };

/** By default the outing is alpinism at PD, on a glacier, in July. */
function listEssentialIds(overrides) {
  return listEssentials(buildOuting(overrides)).map(getEssentialId);
}

// prettier-ignore
test.each([
  ['a summer hike', SUMMER_HIKE, 'hiking-boots map headlamp shell-jacket sunscreen first-aid-kit food water emergency-blanket'],
  ['a winter hike', WINTER_HIKE, 'boots gloves ice-axe crampons goggles warm-hat compass transceiver'],
  ['a hike over a glacier', { activityType: 'hiking' }, 'harness rope crampons prusik'],
  ['summer alpinism', {}, 'boots helmet harness crampons ice-axe glacier-glasses ice-screw sling locking-carabiner prusik pulley rope bivouac-bag'],
  ['winter alpinism', { startAt: JANUARY }, 'transceiver shovel probe'],
  ['alpinism at its own grade of AD', { difficulty: 'AD' }, 'belay-device quickdraw cams'],
  ['alpinism without a grade', { summit: { ...TEST_SUMMIT, difficulty: null } }, 'belay-device'],
  ['rock climbing', { ...SUMMER_HIKE, activityType: 'rock' }, 'helmet harness rock-shoes belay-device locking-carabiner prusik rope quickdraw sling nuts cams'],
  ['ice climbing', { ...WINTER_HIKE, activityType: 'ice' }, 'ice-tool crampons rope ice-screw'],
  ['a ski tour', { ...WINTER_HIKE, activityType: 'ski-touring' }, 'skis ski-boots poles skins ski-crampons transceiver shovel probe'],
  ['a ski tour on a glacier', { activityType: 'ski-touring' }, 'harness rope crampons ice-axe'],
  ['two days', { endsOn: '2100-07-18' }, 'liner'],
  ['a night in a tent', { overnight: 'tent' }, 'tent sleeping-bag sleeping-pad stove fuel'],
  ['a bivouac', { ...SUMMER_HIKE, overnight: 'bivouac' }, 'bivouac-bag sleeping-bag sleeping-pad'],
])('%s calls for its usual gear', (_name, overrides, expectedIds) => {
  expect(listEssentialIds(overrides)).toEqual(expect.arrayContaining(expectedIds.split(' ')));
});

test.each([
  ['a summer hike', 'crampons', SUMMER_HIKE],
  ['a winter hike', 'rope', WINTER_HIKE],
  ['a winter hike with snow ruled out', 'ice-axe', { ...WINTER_HIKE, hasSnow: false }],
  ['summer alpinism', 'transceiver', {}],
  ['alpinism at PD', 'belay-device', {}],
  ['alpinism off glaciers', 'pulley', { hasGlacier: false }],
  ['a day trip', 'liner', {}],
  ['a night in a hut', 'stove', { overnight: 'hut' }],
])('%s calls for no %s', (_name, gearType, overrides) => {
  expect(listEssentialIds(overrides)).not.toContain(gearType);
});

const outingArbitrary = fc.record({
  activityType: fc.constantFrom(...ACTIVITY_TYPES),
  difficulty: fc.constantFrom(null, 'F', 'PD', 'AD', 'ED'),
  hasSnow: fc.boolean(),
  hasGlacier: fc.boolean(),
  hasAvalancheTerrain: fc.boolean(),
  overnight: fc.constantFrom('none', 'hut', 'tent', 'bivouac'),
});

function assertForEveryOuting(assertIds) {
  const property = fc.property(outingArbitrary, (fields) => assertIds(listEssentialIds(fields)));
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('the essential ids of an outing are unique', () => {
  assertForEveryOuting((ids) => expect(ids).toEqual([...new Set(ids)]));
});

test('every outing calls for one pair of boots', () => {
  assertForEveryOuting((ids) => expect(ids.filter((id) => id.endsWith('boots'))).toHaveLength(1));
});

test('a rope comes with a harness', () => {
  assertForEveryOuting((ids) => expect(ids.includes('harness')).toBe(ids.includes('rope')));
});
