import type { Schemas } from '@/api/types';
import { defineWrite, updateCachedData } from '@/sync';

import { cachePlan, safetyOverviewQuery } from './api';
import type { SafetyOverview, SafetyPlan } from './types';

interface AlarmPayload {
  outingId: string;
  summitName: string;
}

export const checkInWrite = defineWrite<AlarmPayload & Schemas['CheckIn'], SafetyOverview>({
  type: 'alarm.checkIn',
  lane: 'alarm',
  describe: ({ summitName }) => `Check in from ${summitName}`,
  sets: ({ outingId }) => [`alarm/${outingId}`],
  send: (client, { outingId, coversParty, madeAt }) =>
    client.post('/outings/{id}/check-in', {
      path: { id: outingId },
      body: { coversParty, madeAt },
    }),
  acknowledge: (queryClient, _payload, overview) => {
    updateCachedData(queryClient, safetyOverviewQuery, () => overview);
    void queryClient.invalidateQueries(safetyOverviewQuery);
  },
});

export const extendAlarmWrite = defineWrite<AlarmPayload & { alarmAt: string }, SafetyPlan>({
  type: 'alarm.extend',
  lane: 'alarm',
  describe: ({ summitName }) => `Extend the alarm for ${summitName}`,
  sets: ({ outingId }) => [`alarm/${outingId}/alarmAt`],
  send: (client, { outingId, alarmAt }) =>
    client.patch('/outings/{id}/safety-plan', { path: { id: outingId }, body: { alarmAt } }),
  acknowledge: (queryClient, { outingId }, plan) => {
    cachePlan(queryClient, outingId, plan);
  },
});

export const alarmWrites = [checkInWrite, extendAlarmWrite];
