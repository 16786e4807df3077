import type { QueryClient } from '@tanstack/react-query';

import { isDeepEqual } from '@/lib/isDeepEqual';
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
  copyPostToLists(queryClient, post);
}

/** Replaces each listed copy of `post` that differs from it. */
export function copyPostToLists(queryClient: QueryClient, post: Post): void {
  const isOutdated = (item: Post): boolean => item.id === post.id && !isDeepEqual(item, post);
  for (const query of [createPostsQuery(), createPostsQuery(post.author.id)]) {
    const pages = queryClient.getQueryData(query.queryKey)?.pages;
    if (!pages?.some(({ items }) => items.some(isOutdated))) continue;
    updateCachedData(
      queryClient,
      query,
      mapPages<Post>((items) => items.map((item) => (item.id === post.id ? post : item))),
    );
  }
}

/** Replaces the cached detail of `post`, if there is one that differs from it. */
export function copyPostToDetail(queryClient: QueryClient, post: Post): void {
  const query = createPostQuery(post.id);
  const detail = queryClient.getQueryData(query.queryKey);
  if (detail && !isDeepEqual(detail, post)) updateCachedData(queryClient, query, () => post);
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
