import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuSheet, useConfirm } from '@/components/ui';
import { useBlocking } from '@/features/moderation';

import { getPartner, getThreadTitle } from '../formatters';
import { canLeaveThread } from '../threadUpdates';
import type { Thread } from '../types';
import { useUpdateMembership } from '../useUpdateMembership';

interface ThreadMenuProps {
  thread: Thread;
  userId: string;
  isOpen: boolean;
  onClose: () => void;
  onReportMessage: () => void;
}

export function ThreadMenu({
  thread,
  userId,
  onReportMessage,
  ...sheetProps
}: ThreadMenuProps): ReactElement {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { blockedUserIds, blockUser } = useBlocking();
  const updateMembership = useUpdateMembership(thread.id);
  const partner = getPartner(thread, userId);

  async function leaveThread(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Leave this chat?',
      message:
        'It disappears from Messages. The outing stays in your history, and you can rejoin from there.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await updateMembership({ hasLeft: true });
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={getThreadTitle(thread, userId)}
      actions={[
        {
          label: thread.isMuted ? 'Unmute' : 'Mute',
          description: thread.isMuted ? undefined : 'No alerts, emails or tab badge for this chat',
          icon: thread.isMuted ? 'notifications-outline' : 'notifications-off-outline',
          onPress: () => updateMembership({ isMuted: !thread.isMuted }),
        },
        thread.lastMessage !== undefined && {
          label: 'Report a message',
          icon: 'flag-outline',
          onPress: onReportMessage,
        },
        partner !== undefined &&
          !blockedUserIds.has(partner.id) && {
            label: `Block ${partner.displayName}`,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: (): Promise<void> => blockUser(partner),
          },
        canLeaveThread(thread, new Date()) && {
          label: 'Leave chat',
          icon: 'exit-outline',
          isDestructive: true,
          onPress: leaveThread,
        },
      ]}
    />
  );
}
