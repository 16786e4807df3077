import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging, fetchAllPages } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

import type { Outing } from './types';

const PAGE_SIZE = 20;

export const OUTINGS_KEY = 'outings';

/** The outings that the user organizes, has joined or asked to join. */
export const upcomingOutingsQuery = queryOptions({
  queryKey: [OUTINGS_KEY, 'upcoming'],
  queryFn: ({ signal }) =>
    fetchAllPages((cursor) =>
      apiClient.get('/outings', { query: { scope: 'upcoming', cursor }, signal }),
    ),
  ...keepOffline('always'),
});

export const pastOutingsQuery = infiniteQueryOptions({
  queryKey: [OUTINGS_KEY, 'past'],
  queryFn: ({ pageParam: cursor, signal }) =>
    apiClient.get('/outings', { query: { scope: 'past', cursor, limit: PAGE_SIZE }, signal }),
  ...cursorPaging,
  ...keepOffline('always'),
});

export const openOutingsQuery = infiniteQueryOptions({
  queryKey: [OUTINGS_KEY, 'open'],
  queryFn: ({ pageParam: cursor, signal }) =>
    apiClient.get('/outings', { query: { scope: 'open', cursor, limit: PAGE_SIZE }, signal }),
  ...cursorPaging,
  ...keepOffline('recent'),
});

export const pastPartnersQuery = queryOptions({
  queryKey: [OUTINGS_KEY, 'partners'],
  queryFn: async ({ signal }) => (await apiClient.get('/me/partners', { signal })).items,
  ...keepOffline('recent'),
});

export const SUMMIT_OUTINGS_KEY = [OUTINGS_KEY, 'summit'];

type QueryOf<Data> = ReturnType<typeof queryOptions<Data, Error, Data, string[]>>;

export function getOutingQuery(id: string): QueryOf<Outing> {
  return queryOptions<Outing, Error, Outing, string[]>({
    queryKey: [OUTINGS_KEY, 'detail', id],
    queryFn: ({ signal }) => apiClient.get('/outings/{id}', { path: { id }, signal }),
    ...keepOffline('recent'),
  });
}

export function getSummitOutingsQuery(id: string): QueryOf<Schemas['SummitOutings']> {
  return queryOptions({
    queryKey: [...SUMMIT_OUTINGS_KEY, id],
    queryFn: ({ signal }) => apiClient.get('/summits/{id}/outings', { path: { id }, signal }),
    ...keepOffline('recent'),
  });
}

export function cancelOuting(id: string, expectsRefund: boolean): Promise<Outing> {
  return apiClient.post('/outings/{id}/cancel', { path: { id }, query: { expectsRefund } });
}

export function createInvitation(id: string): Promise<Outing> {
  return apiClient.put('/outings/{id}/invitation', { path: { id } });
}

export function revokeInvitation(id: string): Promise<Outing> {
  return apiClient.delete('/outings/{id}/invitation', { path: { id } });
}

export function redeemInvitation(code: string): Promise<Outing> {
  return apiClient.post('/invitations/redeem', { body: { code } });
}
