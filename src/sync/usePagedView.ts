import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '@/api/pagination';

import { withPendingData, type QueryView } from './queryView';

export interface PagedView<Item> extends QueryView<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

/** Returns the items of all loaded pages of `query`. */
export function usePagedView<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): PagedView<Item> {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    ...withPendingData(query, items),
    // A next page that fails leaves the loaded pages as fresh as they were.
    ...(query.isFetchNextPageError && { dataUpdatedAt: undefined }),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    loadNextPage: (): void => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
