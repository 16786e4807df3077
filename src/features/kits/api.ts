import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { fetchAllPages } from '@/api/pagination';
import { keepOffline } from '@/sync';

export const kitsQuery = queryOptions({
  queryKey: ['kits'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) => apiClient.get('/kits', { query: { cursor }, signal })),
  ...keepOffline('always'),
});
