import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { usePullToRefresh } from '@/components/query';
import { buildGroupRows, GroupLabel, Spinner } from '@/components/ui';
import { spacing } from '@/theme';

import { ActivityRow } from './ActivityRow';

interface ActivityListProps {
  notifications: Schemas['Notification'][];
  isLoadingMore: boolean;
  onEndReached: () => void;
  onRefresh: () => Promise<unknown>;
}

export function ActivityList({
  notifications,
  isLoadingMore,
  onEndReached,
  onRefresh,
}: ActivityListProps): ReactElement {
  const refreshProps = usePullToRefresh(onRefresh);
  const rows = useMemo(
    () => [
      ...buildGroupRows(
        'New',
        notifications.filter(({ isRead }) => !isRead),
      ),
      ...buildGroupRows(
        'Earlier',
        notifications.filter(({ isRead }) => isRead),
      ),
    ],
    [notifications],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row.kind === 'label' ? row.label : row.item.id)}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) =>
        row.kind === 'label' ? (
          <GroupLabel label={row.label} />
        ) : (
          <ActivityRow notification={row.item} position={row.position} />
        )
      }
      onEndReached={onEndReached}
      ListFooterComponent={isLoadingMore ? <Spinner label="Loading earlier activity" /> : null}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
