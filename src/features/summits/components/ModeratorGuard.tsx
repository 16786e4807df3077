import type { ReactNode } from 'react';

import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useCurrentUser } from '@/features/account';

/** Replaces a screen that someone other than a moderator reached through a link. */
export function ModeratorGuard({ children }: { children: ReactNode }): ReactNode {
  if (useCurrentUser().role === 'moderator') return children;
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="lock-closed-outline"
        title="For moderators"
        message="Only moderators can add and edit summits."
      />
    </Screen>
  );
}
