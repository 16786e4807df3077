import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { NextPageButton } from '@/components/query';
import { Text } from '@/components/ui';
import { useToday } from '@/lib/clock';
import type { PagedView } from '@/sync';
import { spacing } from '@/theme';

import type { MessageRow } from '../buildMessageRows';
import type { Message, Thread } from '../types';
import { formatDay } from '../formatters';
import { StoredMessage } from './StoredMessage';
import { TypingIndicator } from './TypingIndicator';
import { UnsentMessage } from './UnsentMessage';

/** A new message scrolls into view only if the user is near the newest one. */
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  history: PagedView<Message>;
  thread: Thread;
  rows: MessageRow[];
}

/** An inverted FlatList, which FlashList 2.0 has no equivalent of, keeps the newest row above the keyboard. */
export function MessageList({ thread, rows, history }: MessageListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const newestUnsentKey = rows[0]?.kind === 'unsent' ? rows[0].key : undefined;

  useEffect(() => {
    if (newestUnsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentKey]);

  function renderRow({ item: row }: { item: MessageRow }): ReactElement {
    if (row.kind === 'stored') return <StoredMessage row={row} thread={thread} />;
    if (row.kind === 'unsent') return <UnsentMessage row={row} />;
    return (
      <Text variant="label" color="textSecondary" align="center" style={styles.day}>
        {formatDay(row.date, today)}
      </Text>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={renderRow}
      initialNumToRender={20}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      onEndReached={history.loadNextPage}
      ListHeaderComponent={<TypingIndicator thread={thread} />}
      ListFooterComponent={<NextPageButton list={history} label="Earlier messages" />}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.md,
  },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
