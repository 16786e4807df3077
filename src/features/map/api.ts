import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import type { Coordinates } from '@/lib/geo';
import { createSearchParams } from '@/lib/searchParams';

export type Place = Schemas['Place'];

const MAX_SEARCH_LENGTH = API_LIMITS.searchPlaces.q.maxLength;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack infers the option types.
export function createPlaceSearchQuery(text: string, origin: Coordinates | null) {
  const query = createSearchParams(text, origin, MAX_SEARCH_LENGTH);
  return queryOptions({
    queryKey: ['places', query],
    queryFn: ({ signal }) => apiClient.get('/geocode', { query, signal }),
    staleTime: Infinity,
  });
}
