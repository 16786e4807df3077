import type { QueryClient } from '@tanstack/react-query';

import { updateCachedData } from '@/sync';

import {
  createCommentsQuery,
  createPostQuery,
  createPostsQuery,
  POST_LISTS_KEY,
  type Pages,
} from './api';
import type { Comment, Post } from './types';

type PagesUpdate<Item> = (data: Pages<Item> | undefined) => Pages<Item> | undefined;

function mapPages<Item>(update: (items: Item[], pageIndex: number) => Item[]): PagesUpdate<Item> {
  return (data) =>
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
    };
}

function omitItem<Item extends { id: string }>(itemId: string): PagesUpdate<Item> {
  return mapPages((items) => items.filter(({ id }) => id !== itemId));
}

function prependItem<Item extends { id: string }>(item: Item): PagesUpdate<Item> {
  return mapPages((items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

function updatePostLists(
  queryClient: QueryClient,
  authorId: string,
  update: PagesUpdate<Post>,
): void {
  updateCachedData(queryClient, createPostsQuery(), update);
  updateCachedData(queryClient, createPostsQuery(authorId), update);
}

export function cacheNewPost(queryClient: QueryClient, post: Post): void {
  updatePostLists(queryClient, post.author.id, prependItem(post));
}

export function cachePost(queryClient: QueryClient, post: Post): void {
  updateCachedData(queryClient, createPostQuery(post.id), () => post);
  updatePostLists(
    queryClient,
    post.author.id,
    mapPages((items) => items.map((item) => (item.id === post.id ? post : item))),
  );
}

export function evictPost(queryClient: QueryClient, postId: string): void {
  queryClient.removeQueries({ queryKey: createPostQuery(postId).queryKey });
  unlistPost(queryClient, postId);
}

/** Removes a post from the lists, and drops its comments. */
export function unlistPost(queryClient: QueryClient, postId: string): void {
  queryClient.removeQueries({ queryKey: createCommentsQuery(postId).queryKey });
  const post = findListedPost(queryClient, postId);
  if (post) updatePostLists(queryClient, post.author.id, omitItem(postId));
}

export function cacheNewComment(queryClient: QueryClient, comment: Comment): void {
  updateCachedData(queryClient, createCommentsQuery(comment.postId), prependItem(comment));
}

export function evictComment(queryClient: QueryClient, postId: string, commentId: string): void {
  updateCachedData(queryClient, createCommentsQuery(postId), omitItem<Comment>(commentId));
}

/** Returns the post from any list that has loaded it. */
export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<Pages<Post>>({ queryKey: POST_LISTS_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === postId);
}
