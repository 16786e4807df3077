import type { ReactElement } from 'react';

import { UserAvatar, type AvatarUser } from '@/components/shared';
import { IconTile } from '@/components/ui';

/** The other side of a booking, whose account may be gone. */
export function PersonAvatar({ user }: { user: AvatarUser | undefined }): ReactElement {
  return user ? <UserAvatar user={user} size={40} /> : <IconTile icon="person-outline" size={40} />;
}
