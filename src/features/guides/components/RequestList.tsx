import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import { EmptyState, VirtualList } from '@/components/ui';
import { RequestCard, type Booking } from '@/features/bookings';
import { spacing } from '@/theme';

interface RequestListProps {
  requests: Booking[];
  refetch: () => Promise<unknown>;
}

/** The requests that await an answer, with the first to expire on top. */
export function RequestList({ requests, refetch }: RequestListProps): ReactElement {
  const refreshProps = usePullToRefresh(refetch);
  if (requests.length === 0) {
    return (
      <EmptyState
        title="No requests waiting"
        message="When a climber asks for you, you have 72 hours to answer here."
      />
    );
  }
  return (
    <VirtualList
      data={[...requests].sort((first, second) =>
        (first.dueAt ?? '').localeCompare(second.dueAt ?? ''),
      )}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {/* The key keeps a recycled cell from showing another request's error. */}
          <RequestCard key={item.id} booking={item} openBookings={requests} />
        </View>
      )}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
});
