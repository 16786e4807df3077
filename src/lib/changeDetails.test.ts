import { listChangeDetails } from './changeDetails';

test.each([
  [{ weightG: 700 }, 'Weight: 700 g'],
  [{ expiresOn: '2099-05-31' }, 'Expires on: 31 May 2099'],
  [{ expiresOn: null }, 'Expires on: none'],
  [{ hasAvalancheTerrain: true }, 'Avalanche terrain: yes'],
  [{ activityType: 'ski_touring' }, 'Activity type: ski touring'],
  [{ carrierId: '00000000-0000-4000-8000-000000000001' }, 'Carrier: changed'],
  [{ notes: 'A'.repeat(61) }, `Notes: ${'A'.repeat(60)}…`],
])('describes %j', (changes, expected) => {
  expect(listChangeDetails(changes, 'metric')).toEqual([expected]);
});

test('uses the unit setting', () => {
  expect(listChangeDetails({ weightG: 28 }, 'imperial')[0]).toMatch(/ oz$/);
});
