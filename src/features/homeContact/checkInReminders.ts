import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDeepLink } from '@/lib/deepLinks';
import type { ScheduledNotification } from '@/services';

import { safetyOverviewQuery } from './api';
import { formatAlarmTime } from './formatters';
import type { SafetyPlan } from './types';

const REMINDER_LEAD_MS = 60 * 60 * 1000;

function toReminder(plan: SafetyPlan): ScheduledNotification {
  const triggerAt = new Date(Date.parse(plan.alarmAt) - REMINDER_LEAD_MS);
  const url = createDeepLink(`outings/${plan.outingId}/home-contact`);
  return {
    id: `checkIn:${plan.outingId}`,
    title: `Down from ${plan.summitName}?`,
    body: `${plan.contact.contactName} will be alerted ${formatAlarmTime(plan.alarmAt, plan.timeZone, triggerAt)} unless your check-in gets through.`,
    url,
    actions: [
      { title: 'We’re down', url: `${url}?action=checkIn` },
      { title: 'Extend', url: `${url}?action=extend` },
    ],
    triggerAt,
  };
}

/** Returns a reminder for each alarm that the server has armed, whatever is still unsent. */
export function useCheckInReminders(): ScheduledNotification[] {
  const plans = useQuery(safetyOverviewQuery).data?.plans;
  return useMemo(
    () => (plans ?? []).filter(({ status }) => status === 'armed').map(toReminder),
    [plans],
  );
}
