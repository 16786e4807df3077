import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/query';
import { Button, EmptyState, GroupLabel, Screen, StackHeader, VirtualList } from '@/components/ui';
import { useIsOnline, useQueuedWrites, useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import { FailureCauseRow } from '../components/FailureCauseRow';
import { UnsentChangeRow } from '../components/UnsentChangeRow';
import { buildUnsentRows, type UnsentRow } from '../unsentRows';
import { useDiscardWrites } from '../useDiscardWrites';

function renderRow(row: UnsentRow): ReactElement {
  switch (row.kind) {
    case 'label':
      return <GroupLabel label={row.label} trailing={String(row.writeCount)} />;
    case 'cause':
      return <FailureCauseRow group={row.group} isFirst={row.isFirst} />;
    case 'write':
      return <UnsentChangeRow write={row.write} position={row.position} />;
  }
}

export function UnsentChangesScreen(): ReactElement {
  const queue = useWriteQueue();
  const writes = useQueuedWrites();
  const isOnline = useIsOnline();
  const pullToRefresh = usePullToRefresh(() => queue.flush());
  const discardWrites = useDiscardWrites();
  const failedWrites = writes.filter((write) => write.failure);
  const rows = buildUnsentRows(writes, isOnline ? 'Sending' : 'Waiting for network');

  return (
    <Screen
      header={<StackHeader title="Unsent changes" />}
      footer={
        failedWrites.length > 1 && (
          <Button
            label="Discard all"
            variant="neutral"
            onPress={() => discardWrites(failedWrites)}
          />
        )
      }
    >
      {rows.length === 0 ? (
        <EmptyState
          title="Everything is saved"
          message="Changes you make without a connection wait here until you’re back online."
        />
      ) : (
        <VirtualList
          {...pullToRefresh}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.kind}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
