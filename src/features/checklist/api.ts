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
