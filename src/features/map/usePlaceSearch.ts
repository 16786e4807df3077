import { useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/lib/useDebouncedValue';
import type { QueryView } from '@/sync';

import { createPlaceSearchQuery, type Place } from './api';

const MIN_SEARCH_LENGTH = 2;

export function isSearchable(text: string): boolean {
  return text.trim().length >= MIN_SEARCH_LENGTH;
}

/** Searches the gazetteer once `text` has settled. It has no data unless `text` is searchable. */
export function usePlaceSearch(text: string): QueryView<Place[]> {
  const isSettled = useDebouncedValue(text) === text;
  return useQuery({ ...createPlaceSearchQuery(text), enabled: isSettled && isSearchable(text) });
}
