import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components/query';
import { EmptyState, Screen, Text } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { usePagedView, useQueuedWrites } from '@/sync';
import { spacing } from '@/theme';

import { getMessagesQuery } from '../api';
import { buildMessageRows } from '../buildMessageRows';
import type { Thread } from '../types';
import { useMarkThreadRead } from '../useMarkThreadRead';
import { isMessageWrite } from '../writes';
import { Composer } from './Composer';
import { ConnectionNotice } from './ConnectionNotice';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSkeleton } from './ThreadSkeleton';

const EMPTY_MESSAGES: Record<Thread['kind'], string> = {
  direct: 'Only the two of you can see this chat.',
  outing: 'Sort out lifts, huts and who brings the rope. Everyone on the outing can see this chat.',
};

export function Conversation({ thread }: { thread: Thread }): ReactElement {
  const insets = useSafeAreaInsets();
  const { id: userId } = useCurrentUser();
  const history = usePagedView(useInfiniteQuery(getMessagesQuery(thread.id)));
  const writes = useQueuedWrites(
    (write) => isMessageWrite(write) && write.payload.threadId === thread.id,
  );
  const messages = history.data;
  const rows = useMemo(
    // Unsent messages show even when the history could not be loaded.
    () =>
      messages || writes.length > 0
        ? buildMessageRows(messages ?? [], writes.filter(isMessageWrite), userId)
        : undefined,
    [messages, writes, userId],
  );
  useMarkThreadRead(thread, messages);

  const footer = thread.canSend ? (
    <Composer threadId={thread.id} />
  ) : (
    <Text variant="secondary" align="center" style={styles.closedNote}>
      You can’t send messages to this person.
    </Text>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which the footer pads.
      keyboardVerticalOffset={-Math.max(insets.bottom - spacing.md, 0)}
      style={styles.root}
    >
      <Screen header={<ThreadHeader thread={thread} userId={userId} />} footer={footer}>
        <ConnectionNotice />
        <QueryBoundary query={{ ...history, data: rows }} skeleton={<ThreadSkeleton />}>
          {(loadedRows) =>
            loadedRows.length === 0 ? (
              <EmptyState
                icon="chatbubbles-outline"
                title="No messages yet"
                message={EMPTY_MESSAGES[thread.kind]}
              />
            ) : (
              <MessageList thread={thread} rows={loadedRows} history={history} />
            )
          }
        </QueryBoundary>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  closedNote: { paddingVertical: spacing.sm },
});
