import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton, StackHeader } from '@/components/ui';

import type { Thread } from '../types';
import { formatThreadSubtitle, getPartner, getThreadTitle } from '../formatters';
import { ThreadMenu } from './ThreadMenu';

interface ThreadHeaderProps {
  thread: Thread;
  userId: string;
  onReportMessage: () => void;
}

export function ThreadHeader(props: ThreadHeaderProps): ReactElement {
  const { thread, userId } = props;
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const partner = getPartner(thread, userId);

  return (
    <>
      <StackHeader
        title={getThreadTitle(thread, userId)}
        subtitle={formatThreadSubtitle(thread, userId)}
        titleAlign="left"
        actions={
          <>
            {thread.kind === 'outing' && (
              <IconButton
                icon="information-circle-outline"
                label="Outing details"
                onPress={() => navigation.navigate('Outing', { outingId: thread.id })}
              />
            )}
            {partner && (
              <IconButton
                icon="person-outline"
                label={`Profile of ${partner.displayName}`}
                onPress={() => navigation.navigate('Climber', { userId: partner.id })}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label="Chat options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ThreadMenu {...props} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
