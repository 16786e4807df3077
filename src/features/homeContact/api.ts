import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { keepOffline, updateCachedData } from '@/sync';

import type { SafetyPlan } from './types';

export const safetyOverviewQuery = queryOptions({
  queryKey: ['safetyPlans'],
  queryFn: ({ signal }) => apiClient.get('/me/safety-plans', { signal }),
  ...keepOffline('always'),
});

/** Replaces the cached plan of `outingId` with `plan`, or removes it if `plan` is null. */
export function cachePlan(
  queryClient: QueryClient,
  outingId: string,
  plan: SafetyPlan | null,
): void {
  updateCachedData(queryClient, safetyOverviewQuery, (overview) => ({
    partnerAlarmOutingIds: [],
    ...overview,
    plans: (overview?.plans ?? [])
      .filter((cached) => cached.outingId !== outingId)
      .concat(plan ?? []),
  }));
  // The contact's mail may have been accepted or refused before this response arrived.
  void queryClient.invalidateQueries(safetyOverviewQuery);
}

export function savePlan(id: string, body: Schemas['SafetyPlanSave']): Promise<SafetyPlan> {
  return apiClient.put('/outings/{id}/safety-plan', { path: { id }, body });
}

export function updatePlan(id: string, body: Schemas['SafetyPlanPatch']): Promise<SafetyPlan> {
  return apiClient.patch('/outings/{id}/safety-plan/details', { path: { id }, body });
}

export async function removePlan(id: string): Promise<void> {
  await apiClient.delete('/outings/{id}/safety-plan', { path: { id } });
}
