import { TEST_PLACE } from '@/testing/mapFixtures';
import { TEST_SUMMIT } from '@/testing/outingFixtures';

import { chooseDestination } from './searchDestination';

const DESTINATIONS = { summit: { summit: TEST_SUMMIT }, place: { place: TEST_PLACE }, list: null };

test.each([
  ['exact', 'exact', 'summit'],
  ['equivalent', 'partial', 'summit'],
  ['equivalent', 'exact', 'list'],
  ['partial', 'exact', 'place'],
  ['partial', 'partial', 'list'],
  ['approximate', 'partial', 'place'],
  [undefined, 'partial', 'place'],
  [undefined, 'approximate', 'list'],
] as const)(
  'a summit match %s and a place match %s lead to the %s',
  (quality, matchQuality, expected) => {
    const summitMatch = quality && { summit: TEST_SUMMIT, quality };
    expect(chooseDestination(summitMatch, { items: [TEST_PLACE], matchQuality })).toEqual(
      DESTINATIONS[expected],
    );
  },
);
