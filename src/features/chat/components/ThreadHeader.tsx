import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, StackHeader } from '@/components/ui';
import { LEVEL_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';

import type { Thread } from '../types';
import { getPartner, getThreadTitle } from '../formatters';

export function ThreadHeader({ thread, userId }: { thread: Thread; userId: string }): ReactElement {
  const navigation = useNavigation();
  const title = getThreadTitle(thread, userId);
  const partner = getPartner(thread, userId);

  if (thread.kind === 'outing') {
    return (
      <StackHeader
        title={title}
        subtitle={formatCount(thread.members.length, 'participant')}
        actions={
          <IconButton
            icon="information-circle-outline"
            label="Outing details"
            onPress={() => navigation.navigate('Outing', { outingId: thread.id })}
          />
        }
      />
    );
  }
  return (
    <StackHeader
      title={title}
      subtitle={partner && LEVEL_LABELS[partner.level]}
      actions={
        partner && (
          <IconButton
            icon="person-outline"
            label={`Profile of ${partner.displayName}`}
            onPress={() => navigation.navigate('Climber', { userId: partner.id })}
          />
        )
      }
    />
  );
}
