import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type InfiniteData,
  type UndefinedInitialDataInfiniteOptions,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging, type Page } from '@/api/pagination';
import { keepOffline } from '@/sync';

import type { Comment, Post } from './types';

/** Fills whole rows of the three-column grid. */
const POST_PAGE_SIZE = 18;

export const FEED_KEY = ['feed'];
export const POST_DETAILS_KEY = [...FEED_KEY, 'post'];
export const POST_LISTS_KEY = [...FEED_KEY, 'posts'];

type Cursor = string | undefined;
export type Pages<Item> = InfiniteData<Page<Item>, Cursor>;
type PostQuery = ReturnType<typeof queryOptions<Post, Error, Post, string[]>>;
type PagedQuery<Item> = UndefinedInitialDataInfiniteOptions<
  Page<Item>,
  Error,
  Pages<Item>,
  string[],
  Cursor
> & { queryKey: DataTag<string[], Pages<Item>, Error> };

/** The posts of one author, or without `authorId` the whole feed. */
export function createPostsQuery(authorId?: string): PagedQuery<Post> {
  return infiniteQueryOptions({
    queryKey: [...POST_LISTS_KEY, authorId ?? 'all'],
    queryFn: ({ pageParam, signal }): Promise<Page<Post>> =>
      apiClient.get('/posts', {
        query: { authorId, cursor: pageParam, limit: POST_PAGE_SIZE },
        signal,
      }),
    ...cursorPaging,
    ...keepOffline('recent'),
  });
}

export function createPostQuery(id: string): PostQuery {
  return queryOptions({
    queryKey: [...POST_DETAILS_KEY, id],
    queryFn: ({ signal }) => apiClient.get('/posts/{id}', { path: { id }, signal }),
    ...keepOffline('recent'),
  });
}

export function createCommentsQuery(postId: string): PagedQuery<Comment> {
  return infiniteQueryOptions({
    queryKey: [...FEED_KEY, 'comments', postId],
    queryFn: ({ pageParam, signal }): Promise<Page<Comment>> =>
      apiClient.get('/posts/{id}/comments', {
        path: { id: postId },
        query: { cursor: pageParam },
        signal,
      }),
    ...cursorPaging,
    ...keepOffline('recent'),
  });
}
