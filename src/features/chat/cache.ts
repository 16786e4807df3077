import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { updateCachedData } from '@/sync';

import { getMessagesQuery, getThreadQuery, threadsQuery } from './api';
import { applyMessage, applyRead, insertMessage } from './threadUpdates';
import type { Message, Thread } from './types';

/** Adds a message to the cache, and reloads each query whose sequence shows a missed one. */
export function storeMessage(queryClient: QueryClient, message: Message, userId: string): void {
  const { threadId, sequence } = message;
  const messagesQuery = getMessagesQuery(threadId);
  const threadQuery = getThreadQuery(threadId);
  const listedThread = findListedThread(queryClient, threadId);
  const knownSequences = new Map<QueryKey, number | undefined>([
    // A thread that is not listed yet must be loaded, whatever the sequence.
    [threadsQuery.queryKey, listedThread?.lastSequence ?? -1],
    [threadQuery.queryKey, queryClient.getQueryData(threadQuery.queryKey)?.lastSequence],
    [
      messagesQuery.queryKey,
      queryClient.getQueryData(messagesQuery.queryKey)?.pages[0]?.items[0]?.sequence,
    ],
  ]);

  updateThread(queryClient, threadId, (thread) => applyMessage(thread, message, userId));
  updateCachedData(
    queryClient,
    messagesQuery,
    (data) => data && { ...data, pages: insertMessage(data.pages, message) },
  );

  for (const [queryKey, knownSequence = 0] of knownSequences) {
    if (sequence > knownSequence + 1)
      void queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
  }
}

export function storeRead(
  queryClient: QueryClient,
  read: Schemas['ReadEvent'],
  userId: string,
): void {
  updateThread(queryClient, read.threadId, (thread) => applyRead(thread, read, userId));
  // Only the server can recount `olderUnreadCount`.
  if (read.userId === userId && !findListedThread(queryClient, read.threadId))
    void queryClient.invalidateQueries({ queryKey: threadsQuery.queryKey });
}

function findListedThread(queryClient: QueryClient, threadId: string): Thread | undefined {
  return queryClient
    .getQueryData(threadsQuery.queryKey)
    ?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === threadId);
}

function updateThread(
  queryClient: QueryClient,
  threadId: string,
  update: (thread: Thread) => Thread,
): void {
  updateCachedData(queryClient, getThreadQuery(threadId), (thread) => thread && update(thread));
  updateCachedData(
    queryClient,
    threadsQuery,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(update) })),
      },
  );
}
