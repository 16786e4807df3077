import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Button, Icon, RowFrame, Text } from '@/components/ui';
import { useWriteQueue } from '@/sync';
import { spacing } from '@/theme';

import type { FailureGroup } from '../unsentRows';

interface FailureCauseRowProps {
  group: FailureGroup;
  isFirst: boolean;
}

/** Heads the card of the writes that failed for one reason. */
export function FailureCauseRow({ group, isFirst }: FailureCauseRowProps): ReactElement {
  const queue = useWriteQueue();
  const { failure, writes, canRetry } = group;
  return (
    <View style={!isFirst && styles.laterGroup}>
      <RowFrame position="first" style={styles.row}>
        <Icon name="warning" size={18} color="danger" />
        <Text variant="secondaryStrong" color="danger" style={styles.message}>
          {failure.message}
        </Text>
        {canRetry && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry: ${failure.message}`}
            size="small"
            variant="secondary"
            onPress={() => queue.retry(...writes.map((write) => write.id)).catch(showErrorToast)}
          />
        )}
      </RowFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  laterGroup: { paddingTop: spacing.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
