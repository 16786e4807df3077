import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryBoundary } from '@/components/query';
import { EmptyState, Notice, Screen } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { ReportSheet, useBlocking, type ReportTarget } from '@/features/moderation';
import { usePagedView, useQueuedWrites } from '@/sync';
import { spacing } from '@/theme';

import { getMessagesQuery } from '../api';
import { buildMessageRows } from '../buildMessageRows';
import { isClosedOuting } from '../threadUpdates';
import type { Message, Thread } from '../types';
import { isMessageWrite } from '../writes';
import { ClosedThreadNote } from './ClosedThreadNote';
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
  const { blockedUserIds } = useBlocking();
  const [isChoosingReport, setIsChoosingReport] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  // The server hides the same messages, but a stored history or an unsent block can predate that.
  const hidesBlockedAuthors = isClosedOuting(thread);
  const messages = useMemo(
    () =>
      hidesBlockedAuthors
        ? history.data?.filter(({ author }) => !blockedUserIds.has(author.id))
        : history.data,
    [history.data, hidesBlockedAuthors, blockedUserIds],
  );
  const rows = useMemo(
    // Unsent messages show even when the history could not be loaded.
    () =>
      messages || writes.length > 0
        ? buildMessageRows(messages ?? [], writes.filter(isMessageWrite), userId)
        : undefined,
    [messages, writes, userId],
  );

  function reportMessage({ id, author }: Message): void {
    setIsChoosingReport(false);
    setReportTarget({ type: 'message', id, name: author.displayName });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which the footer pads.
      keyboardVerticalOffset={-Math.max(insets.bottom - spacing.md, 0)}
      style={styles.root}
    >
      <Screen
        header={
          <ThreadHeader
            thread={thread}
            userId={userId}
            onReportMessage={() => setIsChoosingReport(true)}
          />
        }
        footer={
          thread.canSend ? <Composer threadId={thread.id} /> : <ClosedThreadNote thread={thread} />
        }
      >
        <ConnectionNotice />
        {isChoosingReport && (
          <View style={styles.notice}>
            <Notice
              tone="neutral"
              icon="flag-outline"
              message="Tap the flag beside the message."
              actionLabel="Cancel"
              onAction={() => setIsChoosingReport(false)}
            />
          </View>
        )}
        <QueryBoundary query={{ ...history, data: rows }} skeleton={<ThreadSkeleton />}>
          {(loadedRows) =>
            loadedRows.length === 0 ? (
              <EmptyState
                icon="chatbubbles-outline"
                title="No messages yet"
                message={EMPTY_MESSAGES[thread.kind]}
              />
            ) : (
              <MessageList
                thread={thread}
                rows={loadedRows}
                history={history}
                onReport={isChoosingReport ? reportMessage : undefined}
              />
            )
          }
        </QueryBoundary>
        <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  notice: { marginHorizontal: spacing.margin, marginBottom: spacing.xs },
});
