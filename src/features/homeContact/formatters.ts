import type { IconName, Tone } from '@/components/ui';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { formatLocalTime, splitInstant } from '@/lib/zonedTime';

import type { Alarm, SafetyPlan } from './types';

export const ALARM_LIMITS_TEXT =
  'With no signal your check-in can’t get through, which can cause a false alarm. Firnline does not track you and does not call rescue.';

export interface AlarmDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** Reports whether the server still waits for a check-in. */
export function isAwaitingCheckIn(plan: SafetyPlan | undefined): boolean {
  return plan?.status === 'armed' || plan?.status === 'alerted';
}

/**
 * Returns "at 21:00" on the summit's clock, with the day unless it is that of `now`, and with
 * "local time" if the phone's clock differs.
 */
export function formatAlarmTime(alarmAt: string, timeZone: string, now: Date): string {
  const { date, time } = splitInstant(alarmAt, timeZone);
  const day = date === splitInstant(now, timeZone).date ? '' : `${formatWeekdayDate(date)} `;
  return `${day}at ${time}${time === formatLocalTime(alarmAt) ? '' : ' local time'}`;
}

/** Only an armed alarm whose contact has been mailed, or a confirmed check-in, has the success tone. */
export function describeAlarm(alarm: Alarm, now: Date): AlarmDescription {
  const { plan } = alarm;
  if (!alarm.isLoaded) return describe('neutral', 'home', 'Home contact', 'Not loaded yet');
  if (!plan)
    return describe('accent', 'home', 'Add a home contact', 'Someone to alert if you’re not back');
  const name = plan.contact.contactName;
  switch (plan.status) {
    case 'declined':
      return describe('danger', 'alert-circle', `${name} declined`, 'Nobody will be alerted');
    case 'mail_refused':
      return describe(
        'danger',
        'alert-circle',
        `The email to ${name} was refused`,
        'Nobody will be alerted. Check the address, or tell them yourself',
      );
    case 'ended':
      return describe('neutral', 'home', 'Your alarm has ended', 'Nobody will be alerted');
    case 'checked_in':
      return plan.isMailPending
        ? describe(
            'warning',
            'time',
            'You’re checked in',
            `The all-clear to ${name} has not been sent yet`,
          )
        : describe('success', 'checkmark-circle', 'You’re checked in', 'The alarm is off');
    case 'armed':
    case 'alerted':
      return describeAwaitedCheckIn(alarm, plan, now);
  }
}

function describeAwaitedCheckIn(alarm: Alarm, plan: SafetyPlan, now: Date): AlarmDescription {
  const name = plan.contact.contactName;
  const time = formatAlarmTime(plan.alarmAt, plan.timeZone, now);
  const isOverdue = plan.status === 'alerted' || now >= new Date(plan.alarmAt);
  const pastAlert = `${name} ${plan.status === 'alerted' ? 'has been alerted' : `was due to be alerted ${time}`}`;
  if (alarm.hasUnsentCheckIn || alarm.unsentAlarmAt) {
    const title = `Your ${alarm.hasUnsentCheckIn ? 'check-in' : 'extension'} has not been sent`;
    const message = isOverdue
      ? pastAlert
      : `${name} will be alerted ${time} unless it gets through`;
    return describe('danger', 'cloud-offline', title, message);
  }
  if (isOverdue) return describe('danger', 'alert-circle', 'You’re overdue', pastAlert);
  if (plan.isMailPending) {
    const title = `The email to ${name} has not been sent yet`;
    return describe(
      'warning',
      'time',
      title,
      `No alert can reach them until it is. Check in ${time}`,
    );
  }
  const cover = `Alerted ${time} unless you check in`;
  return plan.isPageOutdated
    ? describe('warning', 'home', `${name}’s trip plan is out of date`, cover)
    : describe('success', 'home', `${name} is your home contact`, cover);
}

function describe(tone: Tone, icon: IconName, title: string, message: string): AlarmDescription {
  return { tone, icon, title, message };
}

/** Returns the SMS that stands in for the alarm's unsent write. */
export function formatFallbackText(
  { hasUnsentCheckIn, unsentAlarmAt }: Alarm,
  plan: SafetyPlan,
  now: Date,
): string {
  const news =
    !hasUnsentCheckIn && unsentAlarmAt
      ? `I'm OK but running late on ${plan.summitName}. I'll check in ${formatAlarmTime(unsentAlarmAt, plan.timeZone, now)}.`
      : `I'm down from ${plan.summitName} and OK.`;
  return `${news} I have no internet, so Firnline may still email you that I'm overdue.`;
}
