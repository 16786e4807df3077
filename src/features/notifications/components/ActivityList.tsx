import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { NextPageButton, usePullToRefresh } from '@/components/query';
import { buildGroupRows, GroupLabel, VirtualList } from '@/components/ui';
import type { PagedView } from '@/sync';
import { spacing } from '@/theme';

import { NotificationRow } from './NotificationRow';

interface ActivityListProps {
  notifications: Schemas['Notification'][];
  list: PagedView<Schemas['Notification']>;
}

export function ActivityList({ notifications, list }: ActivityListProps): ReactElement {
  const refreshProps = usePullToRefresh(list.refetch);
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
    <VirtualList
      data={rows}
      keyExtractor={(row) => (row.kind === 'label' ? row.label : row.item.id)}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: row }) =>
        row.kind === 'label' ? (
          <GroupLabel label={row.label} />
        ) : (
          <NotificationRow notification={row.item} position={row.position} />
        )
      }
      onEndReached={list.loadNextPage}
      ListFooterComponent={<NextPageButton list={list} label="Earlier activity" />}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
