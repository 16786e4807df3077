import { queryOptions, type DataTag, type UseQueryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

import type { CachedChecklist } from './types';

export const CHECKLIST_QUERY_KEY = ['checklist'];

type ChecklistQuery = UseQueryOptions<CachedChecklist, Error, CachedChecklist, string[]> & {
  queryKey: DataTag<string[], CachedChecklist, Error>;
};

export function toCachedChecklist({
  items,
  dismissedEssentialIds,
}: Omit<Schemas['Checklist'], 'nextCursor'>): CachedChecklist {
  return {
    entries: items.map(({ packed, ...entry }) => entry),
    packedIds: items.filter((entry) => entry.packed).map((entry) => entry.gearItemId),
    ...(dismissedEssentialIds && { dismissedEssentialIds }),
  };
}

export function getChecklistQuery(outingId: string): ChecklistQuery {
  return queryOptions({
    queryKey: [...CHECKLIST_QUERY_KEY, outingId],
    queryFn: async ({ signal }) =>
      toCachedChecklist(
        await apiClient.get('/outings/{id}/gear', { path: { id: outingId }, signal }),
      ),
    ...keepOffline('always'),
  });
}

export function getSharedListsQuery(
  id: string,
): ReturnType<
  typeof queryOptions<Schemas['SharedLists'], Error, Schemas['SharedLists'], string[]>
> {
  return queryOptions({
    queryKey: ['sharedLists', id],
    queryFn: ({ signal }) => apiClient.get('/outings/{id}/shared-lists', { path: { id }, signal }),
    staleTime: 0,
  });
}

export function shareList(
  id: string,
  kind: Schemas['SharedListKind'],
  body: Schemas['SharedListContent'],
): Promise<Schemas['SharedList']> {
  return apiClient.put('/outings/{id}/shared-lists/{kind}', { path: { id, kind }, body });
}

export async function revokeSharedList(id: string, kind: Schemas['SharedListKind']): Promise<void> {
  await apiClient.delete('/outings/{id}/shared-lists/{kind}', { path: { id, kind } });
}
