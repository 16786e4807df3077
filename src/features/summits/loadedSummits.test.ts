import { TEST_SUMMIT } from '@/testing/outingFixtures';

import {
  matchesFilter,
  MAX_LOADED_SUMMIT_COUNT,
  mergeSummits,
  mergeViewport,
} from './loadedSummits';
import type { Summit } from './types';

const ALPS = { west: 5, south: 44, east: 10, north: 48 };
const NO_FILTER = { difficulties: [] };

function buildSummit(name: string, overrides: Partial<Summit> = {}): Summit {
  return { ...TEST_SUMMIT, id: name, name, ...overrides };
}

function getNames(summits: Summit[]) {
  return summits.map(({ name }) => name);
}

test('drops the least recently loaded summit at the limit', () => {
  const loaded = Array.from({ length: MAX_LOADED_SUMMIT_COUNT }, (_, index) =>
    buildSummit(String(index)),
  );
  const names = getNames(mergeSummits(loaded, [buildSummit('Dom')]));
  expect(names).toEqual(['Dom', ...getNames(loaded).slice(0, -1)]);
});

test('replaces a summit with its fetched copy', () => {
  const fetched = buildSummit('Dom', { isArchived: true });
  expect(mergeSummits([buildSummit('Dom')], [fetched])).toEqual([fetched]);
});

test.each([
  ['hike', true],
  ['high_altitude_hike', true],
  ['mountaineering', false],
  [null, false],
] as const)('"Hikes only" matches the route type %p: %p', (routeType, isExpected) => {
  const filter = { ...NO_FILTER, isHikeOnly: true };
  expect(matchesFilter(buildSummit('Dom', { routeType }), filter)).toBe(isExpected);
});

test('drops a summit that its viewport no longer lists, and keeps those elsewhere', () => {
  const loaded = [buildSummit('Removed'), buildSummit('Denali', { lat: 63, lng: -151 })];
  expect(
    getNames(mergeViewport(loaded, { items: [], isTruncated: false }, ALPS, NO_FILTER)),
  ).toEqual(['Denali']);
});

test('keeps a summit that a filter left out', () => {
  const merged = mergeViewport([buildSummit('Dom')], { items: [], isTruncated: false }, ALPS, {
    difficulties: ['ED'],
  });
  expect(getNames(merged)).toEqual(['Dom']);
});

test('keeps a summit below the cutoff of a truncated answer', () => {
  const viewport = { items: [buildSummit('Dom')], isTruncated: true };
  const merged = mergeViewport(
    [buildSummit('Niesen', { altitudeM: 2362 })],
    viewport,
    ALPS,
    NO_FILTER,
  );
  expect(getNames(merged)).toEqual(['Dom', 'Niesen']);
});

test('keeps the sample of a truncated viewport', () => {
  const viewport = {
    items: [buildSummit('Dom')],
    isTruncated: true,
    sample: [buildSummit('Rigi')],
  };
  expect(getNames(mergeViewport([], viewport, ALPS, NO_FILTER))).toEqual(['Dom', 'Rigi']);
});
