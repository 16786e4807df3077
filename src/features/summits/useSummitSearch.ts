import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import type { Coordinates } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { getRowId, upsertRows, useIsOnline, withPendingData, type QueryView } from '@/sync';

import { createSummitSearchQuery } from './api';
import { takeLoadedCopies } from './loadedSummits';
import { matchSummits, searchSummits, type SummitMatch } from './searchSummits';
import type { Summit } from './types';
import { useCachedSummits } from './useLoadedSummits';

export interface SummitSearch extends QueryView<Summit[]> {
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
  /** How well the server's first result matches. */
  matchQuality: Schemas['MatchQuality'] | undefined;
  /** Waits for the server's answer to the current text, unless the phone is offline. */
  fetchBestMatch: () => Promise<SummitMatch | undefined>;
}

interface SummitSearchOptions {
  isEnabled?: boolean;
  isArchived?: boolean;
  isCatalogOnly?: boolean;
  /** Among equal matches, and without a text, the summits near it come first. */
  origin?: Coordinates | null;
}

/**
 * Searches the summits, and lists the user's own first. Until the server answers, and offline, it
 * searches the summits on this phone.
 */
export function useSummitSearch(
  text: string,
  {
    isEnabled = true,
    isArchived = false,
    isCatalogOnly = false,
    origin = null,
  }: SummitSearchOptions = {},
): SummitSearch {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const searchQuery = createSummitSearchQuery(text, origin, isArchived);
  const debouncedText = useDebouncedValue(text);
  const isDebounced = text === debouncedText;
  const query = useInfiniteQuery({ ...searchQuery, enabled: isEnabled && isDebounced });
  const { summits: cachedSummits, personalSummits } = useCachedSummits();
  const summits = useMemo(() => {
    if (!isEnabled) return undefined;
    const fetched = query.data?.pages.flatMap((page) => page.items);
    const found = fetched
      ? takeLoadedCopies(fetched, cachedSummits)
      : searchSummits(cachedSummits, text, origin);
    const matches = upsertRows(searchSummits(personalSummits, text, origin), found, getRowId)
      .filter((summit) => (summit.isArchived ?? false) === isArchived)
      .filter(({ isPersonal }) => !(isPersonal && isCatalogOnly));
    return fetched || matches.length > 0 ? matches : undefined;
  }, [
    query.data,
    isEnabled,
    isArchived,
    isCatalogOnly,
    cachedSummits,
    personalSummits,
    text,
    origin,
  ]);

  async function fetchBestMatch(): Promise<SummitMatch | undefined> {
    // The server does not know a personal summit that is unsent.
    const [localMatch] = matchSummits(isOnline ? personalSummits : (summits ?? []), text, origin);
    if (!isOnline || localMatch?.quality === 'exact') return localMatch;
    const [page] = (await queryClient.fetchInfiniteQuery(searchQuery)).pages;
    const summit = page?.items[0];
    return summit && page.matchQuality ? { summit, quality: page.matchQuality } : localMatch;
  }

  return {
    ...withPendingData(query, summits),
    matchQuality: query.data?.pages[0]?.matchQuality,
    fetchBestMatch,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage(): void {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
