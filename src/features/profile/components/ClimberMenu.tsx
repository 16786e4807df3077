import { useState, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconButton, MenuSheet } from '@/components/ui';
import { ReportSheet, useBlocking } from '@/features/moderation';

export function ClimberMenu({ user }: { user: Schemas['PublicUser'] }): ReactElement {
  const { blockedUserIds, blockUser } = useBlocking();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={user.displayName}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Report', icon: 'flag-outline', onPress: () => setIsReporting(true) },
          !blockedUserIds.has(user.id) && {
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
