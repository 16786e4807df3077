import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import type { Coordinates } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { withPendingData, type QueryView } from '@/sync';

import { createPlaceSearchQuery, type Place } from './api';

const MIN_SEARCH_LENGTH = 2;

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

interface PlaceSearch extends QueryView<Place[]> {
  /** How well the first place matches. */
  matchQuality: Schemas['MatchQuality'] | undefined;
}

/**
 * Searches the gazetteer once `text` has settled, and prefers places near `origin`.
 * It has no data unless `text` is searchable.
 */
export function usePlaceSearch(text: string, origin: Coordinates | null): PlaceSearch {
  const isDebounced = useDebouncedValue(text) === text;
  const query = useQuery({
    ...createPlaceSearchQuery(text, origin),
    enabled: isDebounced && isSearchable(text),
  });
  return { ...withPendingData(query, query.data?.items), matchQuality: query.data?.matchQuality };
}
