import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';

// The keys start with "guides", so that `refreshGuides` covers them.

export function useApplicationPages(
  status: Schemas['GuideStatus'],
): UseInfiniteQueryResult<InfiniteData<Schemas['GuideApplicationPage']>> {
  return useInfiniteQuery(
    infiniteQueryOptions({
      queryKey: ['guides', 'applications', status],
      queryFn: ({ pageParam: cursor, signal }) =>
        apiClient.get('/guide-applications', { query: { status, cursor }, signal }),
      staleTime: 0,
      ...cursorPaging,
    }),
  );
}

export function useApplication(id: string): UseQueryResult<Schemas['GuideApplication']> {
  return useQuery({
    queryKey: ['guides', 'application', id],
    queryFn: ({ signal }) => apiClient.get('/guide-applications/{id}', { path: { id }, signal }),
    // A decision must not rest on a cached certificate.
    gcTime: 0,
  });
}

export function reviewApplication(
  id: string,
  body: Schemas['GuideReview'],
): Promise<Schemas['GuideApplication']> {
  return apiClient.post('/guide-applications/{id}/review', { path: { id }, body });
}
