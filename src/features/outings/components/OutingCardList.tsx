import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, usePullToRefresh } from '@/components/query';
import { Card, Skeleton, Spinner, VirtualList } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useNow } from '@/lib/clock';
import { spacing } from '@/theme';

import type { Outing } from '../types';
import type { OutingList } from '../useOutings';
import { OutingCard } from './OutingCard';

interface OutingCardListProps {
  list: OutingList;
  emptyState: ReactElement;
  /** Shown above the cards, unless there are none. */
  header?: ReactElement;
  renderCardFooter?: (outing: Outing, now: Date) => ReactElement | undefined;
}

export function OutingCardList({
  list,
  emptyState,
  header,
  renderCardFooter,
}: OutingCardListProps): ReactElement {
  const { id: currentUserId } = useCurrentUser();
  const now = useNow();
  const refreshProps = usePullToRefresh(list.refetch);
  return (
    <QueryBoundary query={list} skeleton={<CardSkeletons />}>
      {(outings) => (
        <VirtualList
          data={outings}
          keyExtractor={(outing) => outing.id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <OutingCard
                outing={item}
                currentUserId={currentUserId}
                now={now}
                footer={renderCardFooter?.(item, now)}
              />
            </View>
          )}
          ListHeaderComponent={outings.length > 0 ? header : undefined}
          ListHeaderComponentStyle={styles.item}
          ListEmptyComponent={emptyState}
          ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : undefined}
          onEndReached={list.fetchNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          {...refreshProps}
        />
      )}
    </QueryBoundary>
  );
}

function CardSkeletons(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletons}>
      {[0, 1, 2].map((index) => (
        <Card key={index} isPadded={false}>
          <Skeleton height={116} radius={0} />
          <View style={styles.skeletonLines}>
            <Skeleton width="42%" height={13} />
            <Skeleton width="30%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin },
  item: { paddingBottom: spacing.gap },
  skeletons: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.margin, overflow: 'hidden' },
  skeletonLines: { gap: spacing.sm, padding: 14 },
});
