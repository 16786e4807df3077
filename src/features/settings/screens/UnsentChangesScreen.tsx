import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import {
  EmptyState,
  buildGroupRows,
  GroupLabel,
  Screen,
  StackHeader,
  VirtualList,
} from '@/components/ui';
import { useIsOnline, useQueuedWrites, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { UnsentChangeRow } from '../components/UnsentChangeRow';

export function UnsentChangesScreen(): ReactElement {
  const queue = useWriteQueue();
  const writes = useQueuedWrites();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh(() => queue.flush());
  const rows = [
    ...buildGroupRows(
      'Not saved',
      writes.filter((write) => write.failure),
    ),
    ...buildGroupRows(
      isOnline ? 'Sending' : 'Waiting for network',
      writes.filter((write) => !write.failure),
    ),
  ];

  return (
    <Screen header={<StackHeader title="Unsent changes" />}>
      {rows.length === 0 ? (
        <EmptyState
          title="Everything is saved"
          message="Changes you make without a connection wait here until you’re back online."
        />
      ) : (
        <VirtualList
          {...pullToRefresh}
          data={rows}
          keyExtractor={(row) => (row.kind === 'label' ? row.label : row.item.id)}
          getItemType={(row) => row.kind}
          contentContainerStyle={styles.list}
          renderItem={({ item: row }) =>
            row.kind === 'label' ? (
              <GroupLabel label={row.label} trailing={String(row.itemCount)} />
            ) : (
              <UnsentChangeRow write={row.item} position={row.position} />
            )
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
