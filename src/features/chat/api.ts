import {
  infiniteQueryOptions,
  queryOptions,
  type DataTag,
  type InfiniteData,
  type UndefinedInitialDataInfiniteOptions,
  type UndefinedInitialDataOptions,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging, type Page } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { realtimeSocket } from '@/realtime';
import { keepOffline } from '@/sync';

import type { Message, Thread } from './types';

export const CHAT_KEY = ['chat'];
export const THREAD_DETAILS_KEY = [...CHAT_KEY, 'thread'];

type Options<Data> = UndefinedInitialDataOptions<Data, Error, Data, string[]> & {
  queryKey: DataTag<string[], Data, Error>;
};
type PagedOptions<PageData> = UndefinedInitialDataInfiniteOptions<
  PageData,
  Error,
  InfiniteData<PageData>,
  string[],
  string | undefined
> & { queryKey: DataTag<string[], InfiniteData<PageData>, Error> };

export const threadsQuery: PagedOptions<Schemas['ThreadPage']> = infiniteQueryOptions({
  queryKey: [...CHAT_KEY, 'threads'],
  queryFn: ({ pageParam, signal }): Promise<Schemas['ThreadPage']> =>
    apiClient.get('/threads', { query: { cursor: pageParam }, signal }),
  ...cursorPaging,
  ...keepOffline('always'),
});

export function getThreadQuery(threadId: string): Options<Thread> {
  return queryOptions({
    queryKey: [...THREAD_DETAILS_KEY, threadId],
    queryFn: ({ signal }) => apiClient.get('/threads/{id}', { path: { id: threadId }, signal }),
    ...keepOffline('recent'),
  });
}

/** Resolves to the id of the direct thread with `userId`, which the server creates on first use. */
export function getDirectThreadIdQuery(userId: string): Options<string> {
  return queryOptions({
    queryKey: ['directThreadId', userId],
    queryFn: async ({ signal }) =>
      (await apiClient.post('/threads', { body: { userId }, signal })).id,
    ...keepOffline('recent'),
  });
}

export function getMessagesQuery(threadId: string): PagedOptions<Page<Message>> {
  return infiniteQueryOptions({
    queryKey: [...CHAT_KEY, 'messages', threadId],
    queryFn: ({ pageParam, signal }): Promise<Page<Message>> =>
      apiClient.get('/threads/{id}/messages', {
        path: { id: threadId },
        query: { cursor: pageParam },
        signal,
      }),
    ...cursorPaging,
    ...keepOffline('recent'),
  });
}

export async function sendMessage(message: Schemas['MessageCreate']): Promise<Message> {
  return (await realtimeSocket.sendRequest('message', message)) as Message;
}

export async function sendRead(position: Schemas['ThreadRead']): Promise<Schemas['ReadEvent']> {
  return (await realtimeSocket.sendRequest('read', position)) as Schemas['ReadEvent'];
}

/** Subscribes the socket to the typing events of this thread, in place of any other. */
export function joinThread(threadId: string): void {
  realtimeSocket.sendFrame('join_thread', { threadId });
}

export function sendTyping(threadId: string): void {
  realtimeSocket.sendFrame('typing', { threadId });
}
