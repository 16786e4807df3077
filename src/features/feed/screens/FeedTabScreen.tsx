import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextPageButton, QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import { Button, EmptyState, IconButton, Screen, TabHeader, VirtualList } from '@/components/ui';
import { AccountButton } from '@/features/notifications';
import { useNow } from '@/lib/clock';
import { getRowId } from '@/sync';
import { spacing } from '@/theme';

import { ContentMenu, useContentMenu } from '../components/ContentMenu';
import { DraftCard } from '../components/DraftCard';
import { PostCard } from '../components/PostCard';
import { PostSkeleton } from '../components/PostSkeleton';
import type { Post } from '../types';
import { useDrafts, usePosts } from '../useFeed';

export function FeedTabScreen(): ReactElement {
  const navigation = useNavigation();
  const feed = usePosts();
  const drafts = useDrafts();
  const now = useNow();
  const refreshProps = usePullToRefresh(feed.refetch);
  const { openMenu, menuProps } = useContentMenu();
  const list = useRef<FlashListRef<Post>>(null);
  useScrollToTop(list);

  const latestDraftId = drafts.at(-1)?.id;
  useEffect(() => {
    if (latestDraftId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestDraftId]);

  const openComposer = (): void => navigation.navigate('Composer');
  const openPost = useCallback(
    (post: Post) => navigation.navigate('Post', { postId: post.id }),
    [navigation],
  );
  const draftCards = drafts.map((write) => <DraftCard key={write.id} write={write} />);
  const actions = (
    <>
      <IconButton icon="camera" label="New post" variant="primary" onPress={openComposer} />
      <AccountButton />
    </>
  );

  return (
    <Screen header={<TabHeader title="Feed" actions={actions} />}>
      <SyncNotice />
      {!feed.data && <View style={styles.content}>{draftCards}</View>}
      <QueryBoundary query={feed} skeleton={<PostSkeleton count={2} />}>
        {(posts) =>
          posts.length === 0 && drafts.length === 0 ? (
            <EmptyState
              title="No climbs shared yet"
              message="Be the first to show where you’ve been."
              actions={<Button label="Share a climb" icon="camera" onPress={openComposer} />}
            />
          ) : (
            <VirtualList
              {...refreshProps}
              ref={list}
              data={posts}
              keyExtractor={getRowId}
              renderItem={({ item }) => (
                <PostCard
                  post={item}
                  now={now}
                  isPreview
                  onOpenComments={openPost}
                  onOpenMenu={openMenu}
                />
              )}
              maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
              onEndReached={feed.loadNextPage}
              onEndReachedThreshold={2}
              ListHeaderComponent={<>{draftCards}</>}
              ListFooterComponent={<NextPageButton list={feed} />}
              contentContainerStyle={styles.content}
            />
          )
        }
      </QueryBoundary>
      <ContentMenu {...menuProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.margin } });
