import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

export const activityQuery = infiniteQueryOptions({
  queryKey: ['notifications', 'list'],
  queryFn: ({ pageParam, signal }): Promise<Schemas['NotificationPage']> =>
    apiClient.get('/notifications', { query: { cursor: pageParam }, signal }),
  initialPageParam: cursorPaging.initialPageParam,
  getNextPageParam: (page: Schemas['NotificationPage']) => cursorPaging.getNextPageParam(page),
  ...keepOffline('always'),
});

export const mailSettingsQuery = queryOptions({
  queryKey: ['notifications', 'mailSettings'],
  queryFn: ({ signal }) => apiClient.get('/me/mail-settings', { signal }),
  ...keepOffline('always'),
});
