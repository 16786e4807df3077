import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Button, RowFrame, Text, useConfirm, type RowPosition } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatRelativeTime } from '@/lib/relativeTime';
import { formatCount } from '@/lib/text';
import { useWriteQueue, type QueuedWrite } from '@/sync';
import { spacing } from '@/theme';

interface UnsentChangeRowProps {
  write: QueuedWrite;
  position: RowPosition;
}

export function UnsentChangeRow({ write, position }: UnsentChangeRowProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const queue = useWriteQueue();
  const now = useNow();
  const definition = queue.getDefinition(write);
  const description = definition.describe(write.payload);
  const { failure } = write;

  async function discardWrite(): Promise<void> {
    const dependentCount = queue.getDependentIds(write.id).length;
    const dependents =
      dependentCount > 0 ? ` and ${formatCount(dependentCount, 'related change')}` : '';
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `“${description}”${dependents} will not be saved.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(write.id).catch(showErrorToast);
  }

  return (
    <RowFrame position={position} style={styles.row}>
      <Text variant="bodyMedium">{description}</Text>
      <Text variant="secondary" color={failure ? 'danger' : 'textSecondary'}>
        {failure?.message ?? formatRelativeTime(new Date(write.createdAt), now)}
      </Text>
      {failure && (
        <View style={styles.actions}>
          {failure.blockedBy === undefined && (
            <Button
              label="Retry"
              accessibilityLabel={`Retry: ${description}`}
              size="small"
              variant="secondary"
              onPress={() => queue.retry(write.id).catch(showErrorToast)}
            />
          )}
          {definition.openEditor && failure.blockedBy === undefined && (
            <Button
              label="Edit"
              accessibilityLabel={`Edit: ${description}`}
              size="small"
              variant="secondary"
              onPress={() => definition.openEditor?.(navigation, write)}
            />
          )}
          <Button
            label="Discard"
            accessibilityLabel={`Discard: ${description}`}
            size="small"
            variant="neutral"
            onPress={discardWrite}
          />
        </View>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: -spacing.xs },
});
