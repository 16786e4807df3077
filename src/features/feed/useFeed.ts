import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBlocking } from '@/features/moderation';
import {
  isWriteOf,
  usePagedView,
  usePendingWrites,
  useQueuedWrites,
  withPendingData,
  type PagedView,
  type QueryView,
  type QueuedWrite,
} from '@/sync';

import { createCommentsQuery, createPostQuery, createPostsQuery } from './api';
import { applyCommentWrites, applyPostWrites, type CommentView } from './applyFeedWrites';
import { findListedPost } from './cache';
import type { Post, PostDraft } from './types';
import { createPostWrite, feedWrites } from './writes';

/** Returns the feed, or the posts of `authorId`, with unsent writes and blocks applied. */
export function usePosts(authorId?: string): PagedView<Post> {
  const list = usePagedView(useInfiniteQuery(createPostsQuery(authorId)));
  const writes = usePendingWrites(feedWrites);
  const { blockedUserIds } = useBlocking();
  const posts = useMemo(
    () =>
      list.data &&
      applyPostWrites(list.data, writes).filter(({ author }) => !blockedUserIds.has(author.id)),
    [list.data, writes, blockedUserIds],
  );
  return { ...list, data: posts };
}

/** Returns one post, at once if a list has loaded it. It is null once the user deletes or blocks it. */
export function usePost(postId: string): QueryView<Post | null> {
  const queryClient = useQueryClient();
  const query = useQuery(createPostQuery(postId));
  const writes = usePendingWrites(feedWrites);
  const { blockedUserIds } = useBlocking();
  const cachedPost = query.data ?? findListedPost(queryClient, postId);
  if (!cachedPost) return withPendingData<Post | null>(query, undefined);
  const [post = null] = blockedUserIds.has(cachedPost.author.id)
    ? []
    : applyPostWrites([cachedPost], writes);
  return withPendingData(query, post);
}

/** Returns the loaded comments, oldest first. The next page holds earlier ones. */
export function useComments(postId: string): PagedView<CommentView> {
  const list = usePagedView(useInfiniteQuery(createCommentsQuery(postId)));
  const writes = usePendingWrites(feedWrites);
  const { blockedUserIds } = useBlocking();
  const comments = useMemo(() => {
    const visibleComments = applyCommentWrites(postId, list.data ?? [], writes).filter(
      ({ author }) => !blockedUserIds.has(author.id),
    );
    return list.data || visibleComments.length > 0 ? visibleComments : undefined;
  }, [postId, list.data, writes, blockedUserIds]);
  return { ...list, data: comments };
}

/** Returns the posts that wait in the queue, including refused ones. */
export function useDrafts(): QueuedWrite<PostDraft>[] {
  const writes = useQueuedWrites((write) => isWriteOf(write, createPostWrite));
  return writes.filter((write) => isWriteOf(write, createPostWrite));
}
