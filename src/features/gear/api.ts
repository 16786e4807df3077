import { queryOptions, skipToken } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { fetchAllPages } from '@/api/pagination';
import { keepOffline, pullList } from '@/sync';

export const inventoryQuery = queryOptions({
  queryKey: ['gear', 'inventory'],
  queryFn: ({ client, queryKey, signal }) =>
    pullList({ client, queryKey, signal }, (since) =>
      apiClient.get('/gear/changes', { query: { since }, signal }),
    ),
  ...keepOffline('always'),
});

/** Items deleted on this phone, which a cached checklist or kit may still list. Never fetched. */
export const deletedItemIdsQuery = queryOptions<string[]>({
  queryKey: ['gear', 'deletedIds'],
  queryFn: skipToken,
  ...keepOffline('always'),
});

/** The completed outings, with the items that were packed for each. */
export const gearOutingsQuery = queryOptions({
  queryKey: ['gear', 'outings'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => apiClient.get('/gear/outings', { query: { cursor }, signal })),
  ...keepOffline('always'),
});
