import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import {
  EmptyState,
  getRowPosition,
  GroupLabel,
  Screen,
  StackHeader,
  type RowPosition,
} from '@/components/ui';
import { useIsOnline, useQueuedWrites, useWriteQueue, type QueuedWrite } from '@/sync';
import { spacing } from '@/theme';

import { UnsentChangeRow } from '../components/UnsentChangeRow';

type Row =
  | { kind: 'label'; label: string; writeCount: number }
  | { kind: 'write'; write: QueuedWrite; position: RowPosition };

function buildGroup(label: string, writes: QueuedWrite[]): Row[] {
  if (writes.length === 0) return [];
  return [
    { kind: 'label', label, writeCount: writes.length },
    ...writes.map((write, index): Row => ({
      kind: 'write',
      write,
      position: getRowPosition(index, writes.length),
    })),
  ];
}

export function UnsentChangesScreen(): ReactElement {
  const queue = useWriteQueue();
  const writes = useQueuedWrites();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh(() => queue.flush());
  const rows = [
    ...buildGroup(
      'Not saved',
      writes.filter((write) => write.failure),
    ),
    ...buildGroup(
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
        <FlashList
          {...pullToRefresh}
          data={rows}
          keyExtractor={(row) => (row.kind === 'label' ? row.label : row.write.id)}
          getItemType={(row) => row.kind}
          contentContainerStyle={styles.list}
          renderItem={({ item: row }) =>
            row.kind === 'label' ? (
              <GroupLabel label={row.label} trailing={String(row.writeCount)} />
            ) : (
              <UnsentChangeRow write={row.write} position={row.position} />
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
