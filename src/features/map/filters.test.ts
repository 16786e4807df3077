import type { SummitFilter } from '@/features/summits';
import { formatAltitude } from '@/lib/length';

import { EMPTY_FILTER, formatAltitudeFilter, formatGradeFilter, setAltitudeLimit } from './filters';

test.each<[SummitFilter['difficulties'], string]>([
  [[], 'Grade'],
  [['AD', 'F', 'PD'], 'F – AD'],
  [['D', 'TD'], 'D, TD'],
  [['F', 'D', 'TD'], 'F, D, TD'],
])('labels the grades %j as %s', (difficulties, expected) => {
  expect(formatGradeFilter({ difficulties })).toBe(expected);
});

test.each([
  [{}, 'Altitude'],
  [{ minAltitudeM: 3000 }, 'From 3,000 m'],
  [{ maxAltitudeM: 3000 }, 'Up to 3,000 m'],
  [{ minAltitudeM: 2000, maxAltitudeM: 3000 }, '2,000 m – 3,000 m'],
])('labels the limits %j as %s', (limits, expected) => {
  expect(formatAltitudeFilter({ ...EMPTY_FILTER, ...limits }, formatAltitude)).toBe(expected);
});

test('clears the highest altitude when the lowest is set above it', () => {
  const filter = setAltitudeLimit({ ...EMPTY_FILTER, maxAltitudeM: 2000 }, 'minAltitudeM', 4000);
  expect(filter).toEqual({ ...EMPTY_FILTER, minAltitudeM: 4000 });
});
