import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNotFoundError } from '@/api/errors';
import { NextPageButton, QueryBoundary, SyncNotice, usePullToRefresh } from '@/components/query';
import {
  Button,
  EmptyState,
  getRowPosition,
  GroupLabel,
  Screen,
  SkeletonList,
  StackHeader,
  Text,
  useDiscardGuard,
  VirtualList,
} from '@/components/ui';
import { useNow } from '@/lib/clock';
import type { RootScreenProps } from '@/navigation/types';
import { getRowId } from '@/sync';
import { spacing } from '@/theme';

import type { CommentView } from '../applyFeedWrites';
import { CommentBar } from '../components/CommentBar';
import { CommentRow } from '../components/CommentRow';
import { ContentMenu, useContentMenu } from '../components/ContentMenu';
import { PostCard } from '../components/PostCard';
import { PostSkeleton } from '../components/PostSkeleton';
import type { Post } from '../types';
import { useComments, usePost } from '../useFeed';

export function PostScreen({ route, navigation }: RootScreenProps<'Post'>): ReactElement {
  const { postId } = route.params;
  const postView = usePost(postId);
  const commentList = useComments(postId);
  const comments = commentList.data ?? [];
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { openMenu, menuProps } = useContentMenu();
  const list = useRef<FlashListRef<CommentView>>(null);
  const [commentText, setCommentText] = useState('');
  const isGone = postView.data === null || isNotFoundError(postView.error);
  useDiscardGuard(!isGone && commentText.trim() !== '');

  const refreshProps = usePullToRefresh(() =>
    Promise.all([postView.refetch(), commentList.refetch()]),
  );

  const latestPendingId = comments.findLast(({ isPending }) => isPending)?.id;
  useEffect(() => {
    if (latestPendingId) list.current?.scrollToEnd();
  }, [latestPendingId]);

  const goBack = (): void => navigation.goBack();

  function renderComments(post: Post): ReactElement {
    return (
      <VirtualList
        {...refreshProps}
        ref={list}
        data={comments}
        keyExtractor={getRowId}
        renderItem={({ item, index }) => (
          <CommentRow
            comment={item}
            position={getRowPosition(index, comments.length)}
            now={now}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          <>
            <PostCard
              post={post}
              now={now}
              onOpenComments={() => list.current?.scrollToEnd()}
              onOpenMenu={openMenu}
            />
            <GroupLabel label="Comments" />
            <NextPageButton list={commentList} label="Show earlier comments" />
          </>
        }
        ListEmptyComponent={
          <QueryBoundary
            query={commentList}
            skeleton={<SkeletonList leading="avatar" rowCount={2} style={styles.skeleton} />}
          >
            {() => (
              <Text color="textSecondary" align="center" style={styles.empty}>
                No comments yet. Say congratulations, or ask about the conditions.
              </Text>
            )}
          </QueryBoundary>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, which the footer pads.
      keyboardVerticalOffset={-Math.max(insets.bottom - spacing.md, 0)}
      style={styles.root}
    >
      <Screen
        header={<StackHeader title="Post" />}
        footer={
          postView.data &&
          !isGone && <CommentBar postId={postId} text={commentText} onChangeText={setCommentText} />
        }
      >
        <SyncNotice />
        {isGone ? (
          <EmptyState
            icon="images-outline"
            title="This post isn’t available"
            message="It was deleted, or it is hidden from you."
            actions={<Button label="Go back" variant="secondary" onPress={goBack} />}
          />
        ) : (
          <QueryBoundary query={postView} skeleton={<PostSkeleton />}>
            {(post) => post && renderComments(post)}
          </QueryBoundary>
        )}
        <ContentMenu
          {...menuProps}
          postAuthorId={postView.data?.author.id}
          onPostDeleted={goBack}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.lg },
  skeleton: { marginHorizontal: 0 },
  empty: { padding: spacing.lg },
});
