import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, RowFrame, Text, type RowPosition } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { useUnitSystem } from '@/lib/preferences';
import { formatRelativeTime } from '@/lib/relativeTime';
import { useWriteQueue, type QueuedWrite } from '@/sync';
import { spacing } from '@/theme';

import { useDiscardWrites } from '../useDiscardWrites';

interface UnsentChangeRowProps {
  write: QueuedWrite;
  position: RowPosition;
}

export function UnsentChangeRow({ write, position }: UnsentChangeRowProps): ReactElement {
  const navigation = useNavigation();
  const discardWrites = useDiscardWrites();
  const definition = useWriteQueue().getDefinition(write);
  const unitSystem = useUnitSystem();
  const now = useNow();
  const description = definition.describe(write.payload);
  const details = definition.listDetails?.(write.payload, unitSystem) ?? [];
  const { failure } = write;

  return (
    <RowFrame position={position} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyMedium">{description}</Text>
        {details.length > 0 && <Text variant="secondary">{details.join(' · ')}</Text>}
        <Text variant="secondary" color="textSecondary">
          {formatRelativeTime(new Date(write.createdAt), now)}
        </Text>
      </View>
      {failure && definition.openEditor && failure.blockedBy === undefined && (
        <IconButton
          icon="create-outline"
          variant="plain"
          color="textSecondary"
          label={`Edit: ${description}`}
          onPress={() => definition.openEditor?.(navigation, write)}
        />
      )}
      {failure && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={`Discard: ${description}`}
          onPress={() => discardWrites([write])}
        />
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md, paddingRight: spacing.sm },
});
