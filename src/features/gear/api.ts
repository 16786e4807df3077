import { queryOptions, skipToken } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { fetchAllPages } from '@/api/pagination';
import { keepOffline } from '@/sync';

export const inventoryQuery = queryOptions({
  queryKey: ['gear', 'inventory'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => apiClient.get('/gear', { query: { cursor }, signal })),
  ...keepOffline('always'),
});

/** Items deleted on this phone, which a cached checklist or kit may still list. Never fetched. */
export const deletedItemIdsQuery = queryOptions<string[]>({
  queryKey: ['gear', 'deletedIds'],
  queryFn: skipToken,
  ...keepOffline('always'),
});
