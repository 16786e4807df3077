import { buildOuting } from '@/testing/outingFixtures';

import { getFirstDay, getPhase } from './schedule';

test("the first day is on the summit's clock", () => {
  expect(getFirstDay(buildOuting({ startAt: '2027-07-16T22:30:00Z' }))).toBe('2027-07-17');
});

test.each([
  ['2027-07-17T02:29:59Z', 'upcoming'],
  ['2027-07-17T02:30:00Z', 'inProgress'],
  ['2027-07-18T21:59:59Z', 'inProgress'],
  ['2027-07-18T22:00:00Z', 'ended'],
])('at %s, an outing on 17 and 18 July in Zurich is %s', (now, expectedPhase) => {
  const outing = buildOuting({ startAt: '2027-07-17T02:30:00Z', endsOn: '2027-07-18' });

  expect(getPhase(outing, new Date(now))).toBe(expectedPhase);
});
