import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { NextPageButton } from '@/components/query';
import { Button, Text } from '@/components/ui';
import { useToday } from '@/lib/clock';
import { formatCount } from '@/lib/text';
import type { PagedView } from '@/sync';
import { spacing } from '@/theme';

import type { MessageRow } from '../buildMessageRows';
import type { Message, Thread } from '../types';
import { formatDay } from '../formatters';
import { useMarkThreadRead } from '../useMarkThreadRead';
import { useSilenceAlerts } from '../useMessageAlerts';
import { StoredMessage } from './StoredMessage';
import { TypingIndicator } from './TypingIndicator';
import { UnsentMessage } from './UnsentMessage';

/** Within this offset of the newest message, a new one scrolls into view and counts as read. */
const NEWEST_OFFSET = 120;
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_OFFSET };

interface MessageListProps {
  history: PagedView<Message>;
  thread: Thread;
  rows: MessageRow[];
  /** Set while the user chooses a message to report. */
  onReport?: (message: Message) => void;
}

/** An inverted FlatList, which FlashList 2.0 has no equivalent of, keeps the newest row above the keyboard. */
export function MessageList({ thread, rows, history, onReport }: MessageListProps): ReactElement {
  const today = useToday();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  useMarkThreadRead(thread, history.data, isAtNewest);
  useSilenceAlerts(thread.id);
  const newestUnsentKey = rows[0]?.kind === 'unsent' ? rows[0].key : undefined;

  useEffect(() => {
    if (newestUnsentKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestUnsentKey]);

  function renderRow({ item: row }: { item: MessageRow }): ReactElement {
    if (row.kind === 'stored')
      return <StoredMessage row={row} thread={thread} onReport={onReport} />;
    if (row.kind === 'unsent') return <UnsentMessage row={row} />;
    return (
      <Text variant="label" color="textSecondary" align="center" style={styles.day}>
        {formatDay(row.date, today)}
      </Text>
    );
  }

  return (
    <View style={styles.root}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={20}
        maintainVisibleContentPosition={VISIBLE_POSITION}
        onScroll={({ nativeEvent }) => setIsAtNewest(nativeEvent.contentOffset.y <= NEWEST_OFFSET)}
        scrollEventThrottle={100}
        onEndReached={history.loadNextPage}
        ListHeaderComponent={<TypingIndicator thread={thread} />}
        ListFooterComponent={<NextPageButton list={history} label="Earlier messages" />}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtNewest && thread.unreadCount > 0 && (
        <Button
          label={formatCount(thread.unreadCount, 'new message')}
          icon="arrow-down"
          size="small"
          style={styles.newMessages}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  newMessages: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.md,
  },
  day: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
