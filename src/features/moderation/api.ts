import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

export const blockedUsersQuery = queryOptions({
  queryKey: ['safety', 'blockedUsers'],
  queryFn: async ({ signal }) => (await apiClient.get('/blocks', { signal })).items,
  ...keepOffline('always'),
});

export const reportCasesQuery = infiniteQueryOptions({
  queryKey: ['safety', 'reportCases'],
  queryFn: ({ pageParam, signal }) =>
    apiClient.get('/moderation/reports', { query: { cursor: pageParam }, signal }),
  ...cursorPaging,
});

export const suspensionsQuery = infiniteQueryOptions({
  queryKey: ['safety', 'suspensions'],
  queryFn: ({ pageParam, signal }) =>
    apiClient.get('/moderation/suspensions', { query: { cursor: pageParam }, signal }),
  ...cursorPaging,
});

export function resolveReportCase(id: string, action: Schemas['ReportAction']): Promise<undefined> {
  return apiClient.post('/moderation/reports/{id}/resolution', { path: { id }, body: { action } });
}

export function liftSuspension(userId: string): Promise<undefined> {
  return apiClient.delete('/moderation/suspensions/{id}', { path: { id: userId } });
}

const EXCEPTIONS_TIMEOUT_MS = 2_000;

/** Resolves to `undefined` when the server does not answer at once, so that a block never waits for it. */
export function fetchBlockExceptions(
  userId: string,
): Promise<Schemas['BlockExceptions'] | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), EXCEPTIONS_TIMEOUT_MS);
  return apiClient
    .get('/blocks/{id}/exceptions', { path: { id: userId }, signal: controller.signal })
    .catch(() => undefined)
    .finally(() => clearTimeout(timer));
}
