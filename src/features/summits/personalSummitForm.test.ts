import { TEST_SUMMIT } from '@/testing/outingFixtures';

import {
  createInputFromSearch,
  createInputFromSummit,
  createPersonalSummitSchema,
  getPersonalSummitChanges,
} from './personalSummitForm';

const INPUT = { name: 'Audubon', position: '40.099, -105.616', altitude: '4032', difficulty: null };

function parseInput(overrides = {}, unitSystem: 'metric' | 'imperial' = 'metric') {
  return createPersonalSummitSchema(unitSystem).parse({ ...INPUT, ...overrides });
}

test('reads an altitude in feet', () => {
  expect(parseInput({ altitude: '13,229' }, 'imperial').altitudeM).toBe(4032);
});

test.each([
  [' Pilatus ', { name: 'Pilatus', position: '' }],
  ['46.9789,8.2525', { name: '', position: '46.97890 N 8.25250 E' }],
])('starts from the search %p', (text, expected) => {
  expect(createInputFromSearch(text)).toMatchObject(expected);
});

test.each(['metric', 'imperial'] as const)('an untouched %s form has no changes', (unitSystem) => {
  const summit = { ...TEST_SUMMIT, lat: 46.12345678, altitudeM: 4013 };
  const fields = parseInput(createInputFromSummit(summit, unitSystem), unitSystem);
  expect(getPersonalSummitChanges(summit, fields, 'UTC')).toEqual({});
});

test('a moved summit takes the time zone of its new position', () => {
  const input = { ...createInputFromSummit(TEST_SUMMIT, 'metric'), position: INPUT.position };
  expect(getPersonalSummitChanges(TEST_SUMMIT, parseInput(input), 'America/Denver')).toEqual({
    lat: 40.099,
    lng: -105.616,
    timeZone: 'America/Denver',
  });
});
