import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { useCurrentUser } from '@/features/account';
import { useRealtimeEvent } from '@/realtime';
import { useFetchListener, useWriteQueue } from '@/sync';

import {
  CHAT_KEY,
  getMessagesQuery,
  getThreadQuery,
  THREAD_DETAILS_KEY,
  threadsQuery,
} from './api';
import { copyListToThreads, copyThreadToList, evictThread, storeMessage, storeRead } from './cache';
import type { Thread } from './types';
import { useThreads } from './useThreads';

/** How many of the most recent threads are readable offline without having been opened. */
const PREFETCHED_THREAD_COUNT = 10;

/** Applies chat events to the cache, sends after a reconnect, and prefetches recent threads. */
export function useChatSync(): void {
  const queryClient = useQueryClient();
  const queue = useWriteQueue();
  const { id: userId } = useCurrentUser();
  const { data: threads } = useThreads();

  function reloadChat({ threadId }: Schemas['ThreadReference']): void {
    // A first load in flight would be reused, and its response may predate the event.
    void queryClient.cancelQueries({ queryKey: CHAT_KEY });
    void queryClient.invalidateQueries({ queryKey: CHAT_KEY });
    // A stored thread reloads even when it is not on screen, because its access may have ended.
    const threadQuery = getThreadQuery(threadId);
    const messagesQuery = getMessagesQuery(threadId);
    if (queryClient.getQueryData(threadQuery.queryKey)) void queryClient.prefetchQuery(threadQuery);
    if (queryClient.getQueryData(messagesQuery.queryKey))
      void queryClient.prefetchInfiniteQuery(messagesQuery);
  }

  useFetchListener<Thread>(THREAD_DETAILS_KEY, {
    onData: (thread) => copyThreadToList(queryClient, thread),
    onAccessError: (queryKey) => evictThread(queryClient, String(queryKey.at(-1))),
  });
  useFetchListener<InfiniteData<Schemas['ThreadPage']>>(threadsQuery.queryKey, {
    onData: ({ pages }) => copyListToThreads(queryClient, pages),
  });

  useRealtimeEvent('connected', () => void queue.flush());
  useRealtimeEvent('thread_changed', reloadChat);
  useRealtimeEvent('message', (message) => {
    storeMessage(queryClient, message, userId);
  });
  useRealtimeEvent('read', (read) => {
    storeRead(queryClient, read, userId);
  });

  useEffect(() => {
    for (const thread of threads?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      const query = getMessagesQuery(thread.id);
      const newestMessage = queryClient.getQueryData(query.queryKey)?.pages[0]?.items[0];
      if ((newestMessage?.sequence ?? 0) < (thread.lastMessage?.sequence ?? 0)) {
        void queryClient.prefetchInfiniteQuery({ ...query, staleTime: 0 });
      }
    }
  }, [threads, queryClient]);
}
