import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export interface PagingControls {
  isLoadingMore: boolean;
  loadMore: () => void;
}

export function getPagingControls(query: UseInfiniteQueryResult): PagingControls {
  return {
    isLoadingMore: query.isFetchingNextPage,
    loadMore: (): void => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
