import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';
import { isWriteOf, useQueuedWrites } from '@/sync';

import { safetyOverviewQuery } from './api';
import type { Alarm } from './types';
import { checkInWrite, extendAlarmWrite } from './writes';

/** A failed write counts as unsent too. */
export function useAlarm(outingId: string): Alarm {
  const overview = useQuery(safetyOverviewQuery).data;
  const writes = useQueuedWrites(
    (write) =>
      (isWriteOf(write, checkInWrite) || isWriteOf(write, extendAlarmWrite)) &&
      write.payload.outingId === outingId,
  );
  const plan = overview?.plans.find((candidate) => candidate.outingId === outingId);
  const extendedAlarmAt = writes.filter((write) => isWriteOf(write, extendAlarmWrite)).at(-1)
    ?.payload.alarmAt;
  const isExtensionUnsent =
    plan && extendedAlarmAt && new Date(extendedAlarmAt) > new Date(plan.alarmAt);
  return {
    isLoaded: overview !== undefined,
    plan,
    hasPartnerAlarm: overview?.partnerAlarmOutingIds.includes(outingId) ?? false,
    hasUnsentCheckIn: writes.some((write) => isWriteOf(write, checkInWrite)),
    unsentAlarmAt: isExtensionUnsent ? extendedAlarmAt : undefined,
  };
}

/** Keeps the alarms current, so that they show and remind offline. */
export function useAlarmSync(): void {
  const queryClient = useQueryClient();
  useQuery(safetyOverviewQuery);
  const reloadAlarms = (): void => void queryClient.invalidateQueries(safetyOverviewQuery);
  useRealtimeEvent('safety_plan_changed', reloadAlarms);
  useRealtimeEvent('outing_changed', reloadAlarms);
}
