import { useQuery } from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { QueryView } from '@/sync';

export type Place = Schemas['Place'];

export const MIN_PLACE_SEARCH_LENGTH = 2;
const MAX_PLACE_SEARCH_LENGTH = 100;

/** Searches the gazetteer once `text` has settled. It has no data for a text that is too short. */
export function usePlaceSearch(text: string): QueryView<Place[]> {
  const q = Array.from(text.trim()).slice(0, MAX_PLACE_SEARCH_LENGTH).join('');
  const isSettled = useDebouncedValue(q) === q;
  return useQuery({
    queryKey: ['places', q],
    queryFn: async ({ signal }) =>
      (await apiClient.get('/geocode', { query: { q }, signal })).items,
    enabled: isSettled && q.length >= MIN_PLACE_SEARCH_LENGTH,
    staleTime: Infinity,
  });
}
