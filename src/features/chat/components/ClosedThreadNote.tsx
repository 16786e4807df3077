import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
    <>
      <Text variant="secondary" align="center" style={styles.note}>
        {isBlocked ? 'You’ve blocked this person.' : 'You can’t send messages to this person.'}
      </Text>
      {isBlocked && (
        <Button label="Unblock" variant="secondary" onPress={() => unblockUser(partner)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.sm } });
