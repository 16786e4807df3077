import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { MenuSheet } from '@/components/ui';
import { ReportSheet, useBlocking } from '@/features/moderation';

interface GuideMenuProps {
  user: Schemas['PublicUser'];
  isOpen: boolean;
  onClose: () => void;
}

export function GuideMenu({ user, isOpen, onClose }: GuideMenuProps): ReactElement {
  const navigation = useNavigation();
  const { blockedUserIds, blockUser, unblockUser } = useBlocking();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={user.displayName}
        actions={[
          {
            label: 'View climbs',
            icon: 'images-outline',
            onPress: () => navigation.navigate('Climber', { userId: user.id }),
          },
          { label: 'Report', icon: 'flag-outline', onPress: () => setIsReporting(true) },
          blockedUserIds.has(user.id)
            ? { label: 'Unblock', icon: 'ban-outline', onPress: () => unblockUser(user) }
            : {
                label: 'Block',
                icon: 'ban-outline',
                isDestructive: true,
                onPress: () => blockUser(user),
              },
        ]}
      />
      <ReportSheet
        target={isReporting ? { type: 'user', id: user.id, name: user.displayName } : null}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
