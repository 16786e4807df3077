import { buildOuting, TEST_SUMMIT } from '@/testing/outingFixtures';

import { createEmptyValues, createOutingSchema, toFormValues } from './outingForm';

const getNow = () => new Date('2027-07-01T08:00:00Z');
const validValues = { ...createEmptyValues(TEST_SUMMIT), date: '2027-07-17', time: '04:30' };

function getInvalidFields(values, stored) {
  const { error } = createOutingSchema(getNow, stored).safeParse(values);
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test("the start is read on the summit's clock", () => {
  const summit = { ...TEST_SUMMIT, timeZone: 'America/Anchorage' };

  const { fields } = createOutingSchema(getNow).parse({ ...validValues, summit });

  expect(fields.startAt).toBe('2027-07-17T12:30:00.000Z');
});

test.each([
  ['an empty form', createEmptyValues(null), ['summit', 'date']],
  ['a start that is now', { date: '2027-07-01', time: '10:00' }, ['date']],
  ['a start in one minute', { date: '2027-07-01', time: '10:01' }, []],
  ['a last day before the first', { endsOn: '2027-07-16' }, ['endsOn']],
  ['a return at the start time', { expectedReturnTime: '04:30' }, ['expectedReturnTime']],
  ['an early return on a later day', { expectedReturnTime: '01:00', endsOn: '2027-07-18' }, []],
  ['a last day 121 days later', { endsOn: '2027-11-15' }, ['endsOn']],
])('%s has the expected errors', (_name, overrides, expectedFields) => {
  expect(getInvalidFields({ ...validValues, ...overrides })).toEqual(expectedFields);
});

test('an outing that has started keeps its exact start', () => {
  const stored = buildOuting({ startAt: '2027-07-01T05:00:17Z' });

  const { fields } = createOutingSchema(getNow, stored).parse(toFormValues(TEST_SUMMIT, stored));

  expect(fields.startAt).toBe(stored.startAt);
});

test('the maximum cannot go below the participant count', () => {
  const stored = buildOuting({ participantCount: 3 });

  expect(getInvalidFields({ ...validValues, maxParticipants: 2 }, stored)).toEqual([
    'maxParticipants',
  ]);
});
