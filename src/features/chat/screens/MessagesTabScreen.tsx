import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NextPageButton, QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  getRowPosition,
  IconTile,
  ListRow,
  Screen,
  SkeletonList,
  TabHeader,
  VirtualList,
} from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { AccountButton } from '@/features/notifications';
import { spacing } from '@/theme';

import { THREAD_PICTURE_SIZE, ThreadRow } from '../components/ThreadRow';
import { useThreads } from '../useThreads';

export function MessagesTabScreen(): ReactElement {
  const navigation = useNavigation();
  const { id: userId } = useCurrentUser();
  const query = useThreads();
  const refreshProps = usePullToRefresh(query.refetch);

  return (
    <Screen header={<TabHeader title="Messages" actions={<AccountButton />} />}>
      <SyncNotice />
      <ListRow
        title="Assistant"
        subtitle="Ask about conditions, gear or safety"
        leading={<IconTile icon="sparkles" size={THREAD_PICTURE_SIZE} />}
        position="only"
        hasChevron
        style={styles.assistant}
        onPress={() => navigation.navigate('Assistant')}
      />
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList leading="avatar" style={styles.content} />}
      >
        {(threads) =>
          threads.length === 0 ? (
            <EmptyState
              title="No messages yet"
              message="Every outing has a group chat, and you can write to a climber or guide from their profile."
              actions={
                <Button
                  label="Go to outings"
                  onPress={() => navigation.navigate('Tabs', { screen: 'Outings' })}
                />
              }
            />
          ) : (
            <VirtualList
              data={threads}
              keyExtractor={(thread) => thread.id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item, index }) => (
                <ThreadRow
                  thread={item}
                  userId={userId}
                  position={getRowPosition(index, threads.length)}
                />
              )}
              onEndReached={query.loadNextPage}
              ListFooterComponent={<NextPageButton list={query} label="More chats" />}
              contentContainerStyle={styles.content}
              {...refreshProps}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  assistant: { marginHorizontal: spacing.margin, marginBottom: spacing.gap },
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
});
