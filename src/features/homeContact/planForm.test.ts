import { buildOuting } from '@/testing/outingFixtures';
import { buildSafetyPlan } from '@/testing/safetyFixtures';

import { getInitialValues, getPlanChanges, proposeAlarmAt } from './planForm';

const NOW = new Date('2100-07-01T12:00:00Z');

test.each([
  ['21:00 on the last day', { endsOn: '2100-07-18' }, '2100-07-18T19:00:00.000Z'],
  [
    '3 hours after the expected return',
    { expectedReturnTime: '22:30' },
    '2100-07-17T23:30:00.000Z',
  ],
  ['3 hours after a late start', { startAt: '2100-07-17T20:00:00Z' }, '2100-07-17T23:00:00.000Z'],
])('the proposed alarm is %s', (_name, fields, expected) => {
  expect(proposeAlarmAt(buildOuting(fields), NOW)).toBe(expected);
});

test('a new plan starts from the remembered contact', () => {
  const overview = {
    plans: [],
    partnerAlarmOutingIds: [],
    rememberedContact: buildSafetyPlan().contact,
  };

  expect(getInitialValues(buildOuting(), overview, NOW).contactEmail).toBe('sam@example.com');
});

test('a contact who declined is not offered again', () => {
  const overview = { plans: [buildSafetyPlan({ status: 'declined' })], partnerAlarmOutingIds: [] };

  expect(getInitialValues(buildOuting(), overview, NOW).contactEmail).toBe('');
});

test('an alarm that has gone off keeps its time', () => {
  const plan = buildSafetyPlan({ status: 'alerted' });
  const overview = { plans: [plan], partnerAlarmOutingIds: [] };

  const values = getInitialValues(buildOuting(), overview, new Date('2100-07-18T00:00:00Z'));

  expect(values.alarmAt).toBe(plan.alarmAt);
});

describe('getPlanChanges', () => {
  const { contact, note, alarmAt } = buildSafetyPlan();
  const shown = { ...contact, note, alarmAt };

  test('returns a moved alarm', () => {
    const changes = { alarmAt: '2100-07-17T18:00:00.000Z' };

    expect(getPlanChanges(shown, { ...shown, ...changes })).toEqual(changes);
  });

  test('ignores another format of the same instant', () => {
    expect(getPlanChanges(shown, { ...shown, alarmAt: new Date(alarmAt).toISOString() })).toEqual(
      {},
    );
  });

  test('returns the name and the phone number with another address', () => {
    expect(getPlanChanges(shown, { ...shown, contactEmail: 'kim@example.com' })).toEqual({
      contactEmail: 'kim@example.com',
      contactName: contact.contactName,
      contactPhone: contact.contactPhone,
    });
  });
});
