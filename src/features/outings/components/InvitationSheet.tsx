import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button, Card, Notice, Sheet, Text } from '@/components/ui';
import { useServices } from '@/services';
import { useIsOnline } from '@/sync';
import { spacing } from '@/theme';

import { createInvitation, revokeInvitation } from '../api';
import { cacheOuting } from '../cache';
import { formatInvitation, formatInvitationCode } from '../invitation';
import type { Outing } from '../types';

interface InvitationSheetProps {
  outing: Outing;
  isOpen: boolean;
  onClose: () => void;
}

export function InvitationSheet({ outing, isOpen, onClose }: InvitationSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const { sharing } = useServices();
  const canReachOuting = useIsOnline() && outing.pendingWrite !== 'create';
  const code = outing.invitationCode;
  const toggleCode = useMutation({
    mutationFn: () => (code ? revokeInvitation(outing.id) : createInvitation(outing.id)),
    onSuccess: (storedOuting) => cacheOuting(queryClient, storedOuting),
  });
  const share = useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
  const error = toggleCode.error ?? share.error;

  const footer = (
    <>
      {code && (
        <Button
          label="Share invitation"
          icon="share-outline"
          onPress={() => share.mutate(formatInvitation(outing, code))}
        />
      )}
      <Button
        label={code ? 'Revoke code' : 'Create a code'}
        variant={code ? 'text' : 'primary'}
        disabled={!canReachOuting}
        isLoading={toggleCode.isPending}
        onPress={() => toggleCode.mutate()}
      />
    </>
  );
  return (
    <Sheet title="Invite partners" isOpen={isOpen} onClose={onClose} footer={footer}>
      <Card style={styles.card}>
        <Text variant="label">{code ? 'Invitation code' : 'No active code'}</Text>
        <Text
          variant="figureLarge"
          color={code ? 'text' : 'textSecondary'}
          selectable
          aria-hidden={!code}
          testID="invitation-code"
        >
          {code ? formatInvitationCode(code) : '·····-·····'}
        </Text>
      </Card>
      <Text color="textSecondary">
        Anyone with the code can ask to join, and you decide who comes. Revoke it at any time.
      </Text>
      {!canReachOuting && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Creating or revoking a code needs a connection."
        />
      )}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
