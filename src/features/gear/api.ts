import { queryOptions, skipToken } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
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
