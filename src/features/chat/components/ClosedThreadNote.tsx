import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { useBlocking } from '@/features/moderation';
import { spacing } from '@/theme';

import { getPartner } from '../formatters';
import type { Thread } from '../types';

/** Replaces the composer of a direct thread whose other member is blocked or gone. */
export function ClosedThreadNote({ thread }: { thread: Thread }): ReactElement {
  const { blockedUserIds, unblockUser } = useBlocking();
  const partner = getPartner(thread, useCurrentUser().id);
  const isBlocked = partner !== undefined && blockedUserIds.has(partner.id);
  return (
    <View style={styles.row}>
      <Text variant="secondary" align={isBlocked ? 'left' : 'center'} style={styles.note}>
        {isBlocked ? 'You’ve blocked this person.' : 'You can’t send messages to this person.'}
      </Text>
      {isBlocked && (
        <Button
          label="Unblock"
          variant="secondary"
          size="small"
          onPress={() => unblockUser(partner)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flex: 1, paddingVertical: spacing.sm },
});
