import { queryOptions } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';

export type Place = Schemas['Place'];

const MAX_SEARCH_LENGTH = API_LIMITS.searchPlaces.q.maxLength;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- TanStack infers the option types.
export function createPlaceSearchQuery(text: string) {
  const q = Array.from(text.trim()).slice(0, MAX_SEARCH_LENGTH).join('');
  return queryOptions({
    queryKey: ['places', q],
    queryFn: async ({ signal }) =>
      (await apiClient.get('/geocode', { query: { q }, signal })).items,
    staleTime: Infinity,
  });
}
