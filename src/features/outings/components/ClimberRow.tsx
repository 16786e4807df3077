import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { UserAvatar } from '@/components/shared';
import { ListRow } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { LEVEL_LABELS } from '@/lib/labels';

import type { PublicUser } from '../types';

interface ClimberRowProps {
  user: PublicUser;
  role?: string;
  action: ReactNode;
}

export function ClimberRow({ user, role, action }: ClimberRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={user.id === useCurrentUser().id ? 'You' : user.displayName}
      subtitle={[role, LEVEL_LABELS[user.level]].filter(Boolean).join(' · ')}
      leading={<UserAvatar user={user} />}
      action={action}
      onPress={() => navigation.navigate('Climber', { userId: user.id })}
    />
  );
}
