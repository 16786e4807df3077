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
import { formatSchedule } from '../schedule';
import type { Outing } from '../types';
import { PastPartners } from './PastPartners';

interface InvitationSheetProps {
  outing: Outing;
  isOpen: boolean;
  onClose: () => void;
}

export function InvitationSheet({ outing, isOpen, onClose }: InvitationSheetProps): ReactElement {
  const queryClient = useQueryClient();
  const { sharing, apiUrl } = useServices();
  const canReachOuting = useIsOnline() && outing.pendingWrite !== 'create';
  const code = outing.invitationCode;
  const toggleCode = useMutation({
    mutationFn: () => (code ? revokeInvitation(outing.id) : createInvitation(outing.id)),
    onSuccess: (storedOuting) => cacheOuting(queryClient, storedOuting),
  });
  const share = useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
  const error = toggleCode.error ?? share.error;

  /** Shares the active code, which it first creates if there is none. */
  function shareInvitation(): void {
    const shareCode = ({ invitationCode }: Outing): void => {
      if (invitationCode) share.mutate(formatInvitation(outing, invitationCode, apiUrl));
    };
    if (code) shareCode(outing);
    else toggleCode.mutate(undefined, { onSuccess: shareCode });
  }

  const footer = (
    <>
      <Button
        label="Share invitation"
        icon="share-outline"
        disabled={!code && !canReachOuting}
        isLoading={!code && toggleCode.isPending}
        onPress={shareInvitation}
      />
      {code && (
        <Button
          label="Revoke code"
          variant="text"
          disabled={!canReachOuting}
          isLoading={toggleCode.isPending}
          onPress={() => toggleCode.mutate()}
        />
      )}
    </>
  );
  return (
    <Sheet title="Invite partners" isOpen={isOpen} onClose={onClose} footer={footer}>
      <Card style={styles.card}>
        <Text variant="label">{code ? 'Invitation code' : 'Sharing creates a code'}</Text>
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
        The link shows only “Join me on {outing.summit.name}” and {formatSchedule(outing)}. Anyone
        with it can ask to join, and you decide who comes.
      </Text>
      {!canReachOuting && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Creating or revoking a code needs a connection."
        />
      )}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <PastPartners outing={outing} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
});
