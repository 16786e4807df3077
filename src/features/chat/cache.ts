import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { isDeepEqual } from '@/lib/isDeepEqual';
import { updateCachedData } from '@/sync';

import {
  CHAT_KEY,
  getMessagesQuery,
  getThreadQuery,
  THREAD_DETAILS_KEY,
  threadsQuery,
} from './api';
import {
  applyMessage,
  applyMuting,
  applyRead,
  compareByActivity,
  insertMessage,
} from './threadUpdates';
import type { MembershipChange, Message, Thread } from './types';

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

export function storeMembership(queryClient: QueryClient, change: MembershipChange): void {
  if (change.changes.hasLeft) evictThread(queryClient, change.threadId);
  else updateThread(queryClient, change.threadId, (thread) => applyMuting(thread, change));
  void queryClient.invalidateQueries({ queryKey: CHAT_KEY });
}

/** Drops every copy of a thread. A detail on screen stays, to receive the server's reason. */
export function evictThread(queryClient: QueryClient, threadId: string): void {
  queryClient.removeQueries({ queryKey: getThreadQuery(threadId).queryKey, type: 'inactive' });
  queryClient.removeQueries({ queryKey: getMessagesQuery(threadId).queryKey });
  if (!findListedThread(queryClient, threadId)) return;
  updateListedThreads(queryClient, (threads) => threads.filter(({ id }) => id !== threadId));
}

/** Replaces the listed copy of a fetched thread, if it differs. */
export function copyThreadToList(queryClient: QueryClient, thread: Thread): void {
  const listedThread = findListedThread(queryClient, thread.id);
  if (!listedThread || isDeepEqual(listedThread, thread)) return;
  updateListedThreads(queryClient, (threads) =>
    threads.map((listed) => (listed.id === thread.id ? thread : listed)),
  );
}

/** Brings the threads that are not on screen in line with the fetched list, and drops those that it has lost. */
export function copyListToThreads(queryClient: QueryClient, pages: Schemas['ThreadPage'][]): void {
  const listedThreads = pages.flatMap((page) => page.items);
  const oldestThread = pages.at(-1)?.nextCursor ? listedThreads.at(-1) : undefined;
  const details = queryClient.getQueriesData<Thread>({
    queryKey: THREAD_DETAILS_KEY,
    type: 'inactive',
  });
  for (const [, detail] of details) {
    if (!detail) continue;
    const listed = listedThreads.find(({ id }) => id === detail.id);
    const belongsInPages =
      detail.lastSequence > 0 && (!oldestThread || compareByActivity(detail, oldestThread) < 0);
    if (!listed && belongsInPages) evictThread(queryClient, detail.id);
    if (listed && !isDeepEqual(listed, detail))
      updateCachedData(queryClient, getThreadQuery(detail.id), () => listed);
  }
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
  updateListedThreads(queryClient, (threads) => threads.map(update));
}

function updateListedThreads(
  queryClient: QueryClient,
  update: (threads: Thread[]) => Thread[],
): void {
  updateCachedData(
    queryClient,
    threadsQuery,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: update(page.items) })),
      },
  );
}
