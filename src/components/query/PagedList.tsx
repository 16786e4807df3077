import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page } from '@/api/pagination';
import { getRowPosition, SkeletonList, Spinner, type RowPosition } from '@/components/ui';
import { spacing } from '@/theme';

import { QueryBoundary } from './QueryBoundary';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  getKey: (item: Item) => string;
  renderRow: (item: Item, position: RowPosition) => ReactElement;
  emptyState: ReactNode;
  skeletonLeading?: 'tile' | 'avatar';
}

/** The grouped rows of an infinite query, with all of its states and pull to refresh. */
export function PagedList<Item>({
  query,
  getKey,
  renderRow,
  emptyState,
  skeletonLeading,
}: PagedListProps<Item>): ReactElement {
  const refreshProps = usePullToRefresh(query.refetch);

  function renderList({ pages }: InfiniteData<Page<Item>>): ReactNode {
    const items = pages.flatMap((page) => page.items);
    if (items.length === 0) return emptyState;
    return (
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderRow(item, getRowPosition(index, items.length))}
        onEndReached={() => {
          if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
        }}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        {...refreshProps}
      />
    );
  }

  const skeleton = (
    <View style={styles.content}>
      <SkeletonList leading={skeletonLeading} />
    </View>
  );
  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {renderList}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
