import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { getRowId, upsertRows, withPendingData, type QueryView } from '@/sync';

import { createSummitSearchQuery } from './api';
import { searchSummits, takeLoadedCopies } from './loadedSummits';
import type { Summit } from './types';
import { useCachedSummits } from './useLoadedSummits';

export interface SummitSearch extends QueryView<Summit[]> {
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
}

/**
 * Searches the summits, and lists the user's own first. Until the server answers, and offline, it
 * searches the summits on this phone.
 */
export function useSummitSearch(
  text: string,
  { isEnabled = true, isArchived = false, isCatalogOnly = false } = {},
): SummitSearch {
  const debouncedText = useDebouncedValue(text);
  const isSettled = text === debouncedText;
  const query = useInfiniteQuery({
    ...createSummitSearchQuery(text, isArchived),
    enabled: isEnabled && isSettled,
  });
  const { summits: cachedSummits, personalSummits } = useCachedSummits();
  const summits = useMemo(() => {
    if (!isEnabled) return undefined;
    const fetched = query.data?.pages.flatMap((page) => page.items);
    const found = fetched
      ? takeLoadedCopies(fetched, cachedSummits)
      : searchSummits(cachedSummits, text);
    const matches = upsertRows(searchSummits(personalSummits, text), found, getRowId)
      .filter((summit) => (summit.isArchived ?? false) === isArchived)
      .filter(({ isPersonal }) => !(isPersonal && isCatalogOnly));
    return fetched || matches.length > 0 ? matches : undefined;
  }, [query.data, isEnabled, isArchived, isCatalogOnly, cachedSummits, personalSummits, text]);
  return {
    ...withPendingData(query, summits),
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage(): void {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
