import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';
import { useFetchListener } from '@/sync';

import {
  createCommentsQuery,
  createPostQuery,
  POST_DETAILS_KEY,
  POST_LISTS_KEY,
  type Pages,
} from './api';
import { copyPostToDetail, copyPostToLists, findListedPost, unlistPost } from './cache';
import type { Post } from './types';

/** Keeps a post's detail and its listed copies equal, and reloads the user's own post when it changes. */
export function useFeedSync(): void {
  const queryClient = useQueryClient();

  useFetchListener<Post>(POST_DETAILS_KEY, {
    onData: (post) => copyPostToLists(queryClient, post),
    onAccessError: (queryKey) => unlistPost(queryClient, String(queryKey.at(-1))),
  });
  useFetchListener<Pages<Post>>(POST_LISTS_KEY, {
    onData: ({ pages }) => {
      for (const post of pages.flatMap((page) => page.items)) copyPostToDetail(queryClient, post);
    },
  });

  useRealtimeEvent('post_changed', ({ postId }) => {
    const query = createPostQuery(postId);
    if (!findListedPost(queryClient, postId) && !queryClient.getQueryData(query.queryKey)) return;
    // The response to a fetch in flight may predate the event.
    void queryClient
      .cancelQueries({ queryKey: query.queryKey })
      .then(() => queryClient.prefetchQuery({ ...query, staleTime: 0 }));
    void queryClient.invalidateQueries({ queryKey: createCommentsQuery(postId).queryKey });
  });
}
