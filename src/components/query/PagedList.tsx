import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page } from '@/api/pagination';
import { getRowPosition, SkeletonList, VirtualList, type RowPosition } from '@/components/ui';
import { usePagedView } from '@/sync';
import { spacing } from '@/theme';

import { NextPageButton } from './NextPageButton';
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
  const list = usePagedView(query);
  const refreshProps = usePullToRefresh(query.refetch);

  function renderList(items: Item[]): ReactNode {
    if (items.length === 0) return emptyState;
    return (
      <VirtualList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderRow(item, getRowPosition(index, items.length))}
        onEndReached={list.loadNextPage}
        ListFooterComponent={<NextPageButton list={list} />}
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
    <QueryBoundary query={list} skeleton={skeleton}>
      {renderList}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
