import { buildSafetyPlan } from '@/testing/safetyFixtures';

import { describeAlarm, formatAlarmTime } from './formatters';

const BEFORE_ALARM = new Date('2100-07-17T12:00:00Z');
const AFTER_ALARM = new Date('2100-07-17T19:00:00Z');

function buildAlarm(planFields = {}, alarmFields = {}) {
  const plan = buildSafetyPlan(planFields);
  return {
    isLoaded: true,
    plan,
    hasPartnerAlarm: false,
    hasUnsentCheckIn: false,
    unsentAlarmAt: undefined,
    ...alarmFields,
  };
}

test('an armed alarm names the contact and the time', () => {
  expect(describeAlarm(buildAlarm(), BEFORE_ALARM)).toMatchObject({
    tone: 'success',
    title: 'Sam is your home contact',
    message: expect.stringMatching(/^Alerted at 21:00/),
  });
});

test.each([
  ['is not loaded', buildAlarm({}, { isLoaded: false, plan: undefined })],
  ['has an unsent mail', buildAlarm({ isMailPending: true })],
  ['has an outdated page', buildAlarm({ isPageOutdated: true })],
  ['has a refused mail', buildAlarm({ status: 'mail_refused' })],
  ['was declined', buildAlarm({ status: 'declined' })],
  ['has ended', buildAlarm({ status: 'ended' })],
  ['has an unsent check-in', buildAlarm({}, { hasUnsentCheckIn: true })],
  ['has an unsent all-clear', buildAlarm({ status: 'checked_in', isMailPending: true })],
])('an alarm that %s does not look safe', (_name, alarm) => {
  expect(describeAlarm(alarm, BEFORE_ALARM).tone).not.toBe('success');
});

test('an unsent extension shows the time that the server still has', () => {
  const alarm = buildAlarm({}, { unsentAlarmAt: '2100-07-17T21:00:00Z' });

  expect(describeAlarm(alarm, BEFORE_ALARM).message).toMatch(/^Sam will be alerted at 21:00/);
});

test('a passed alarm does not claim an alert that the server has not confirmed', () => {
  expect(describeAlarm(buildAlarm(), AFTER_ALARM).message).toMatch(/^Sam was due to be alerted/);
});

test('an alarm on another day names that day', () => {
  expect(formatAlarmTime('2100-07-18T19:00:00Z', 'Europe/Zurich', BEFORE_ALARM)).toMatch(
    /^Sun 18 Jul 2100 at 21:00/,
  );
});
