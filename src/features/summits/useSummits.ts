import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isInBounds, type MapBounds } from '@/lib/geo';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { withPendingData, type QueryView } from '@/sync';

import {
  createSummitQuery,
  createSummitSearchQuery,
  createViewportQuery,
  loadedSummitsQuery,
} from './api';
import { matchesFilter, searchSummits } from './loadedSummits';
import type { Summit, SummitFilter } from './types';

/** Returns a summit, at once and offline if any list has loaded it. Without an id it has no data. */
export function useSummit(summitId: string | null | undefined): QueryView<Summit> {
  const query = useQuery(createSummitQuery(summitId));
  const { data: loadedSummit } = useQuery({
    ...loadedSummitsQuery,
    select: (summits) => summits.find(({ id }) => id === summitId),
  });
  return withPendingData(query, query.data ?? loadedSummit);
}

export interface SummitSearch extends QueryView<Summit[]> {
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
}

/** Searches the catalog. Until the server answers, and offline, it searches the loaded summits. */
export function useSummitSearch(
  text: string,
  { isEnabled = true, isArchived = false } = {},
): SummitSearch {
  const debouncedText = useDebouncedValue(text);
  const isSettled = text === debouncedText;
  const query = useInfiniteQuery({
    ...createSummitSearchQuery(text, isArchived),
    enabled: isEnabled && isSettled,
  });
  const { data: loadedSummits } = useQuery(loadedSummitsQuery);
  const summits = useMemo(() => {
    if (query.data) return query.data.pages.flatMap((page) => page.items);
    const matches = isEnabled && !isArchived ? searchSummits(loadedSummits ?? [], text) : [];
    return matches.length > 0 ? matches : undefined;
  }, [query.data, isEnabled, isArchived, loadedSummits, text]);
  return {
    ...withPendingData(query, summits),
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage(): void {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

export interface ViewportSummits {
  /** Every loaded summit that passes the filter, so that pins are there before a pan ends. */
  loadedSummits: Summit[];
  /** The summits in the bounds, highest first. */
  inView: QueryView<Summit[]>;
  isTruncated: boolean;
}

/** Loads the summits in `bounds`, which the caller debounces. */
export function useViewportSummits(
  bounds: MapBounds | null,
  filter: SummitFilter,
): ViewportSummits {
  const query = useQuery(createViewportQuery(bounds, filter));
  const { data: allSummits } = useQuery(loadedSummitsQuery);
  const loadedSummits = useMemo(
    () => (allSummits ?? []).filter((summit) => matchesFilter(summit, filter)),
    [allSummits, filter],
  );
  const summitsInView = useMemo(
    () =>
      loadedSummits
        .filter((summit) => bounds && isInBounds(summit, bounds))
        .sort((first, second) => second.altitudeM - first.altitudeM),
    [loadedSummits, bounds],
  );
  const hasAnswer = query.data !== undefined && !query.isPlaceholderData;
  return {
    loadedSummits,
    inView: withPendingData(
      query,
      hasAnswer || summitsInView.length > 0 ? summitsInView : undefined,
    ),
    isTruncated: query.data?.isTruncated ?? false,
  };
}
