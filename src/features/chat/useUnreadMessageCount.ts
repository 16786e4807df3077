import { useInfiniteQuery } from '@tanstack/react-query';

import { threadsQuery } from './api';
import { useThreads } from './useThreads';

/** Counts the unread messages of all unmuted threads, loaded or not. */
export function useUnreadMessageCount(): number {
  const olderUnreadCount = useInfiniteQuery(threadsQuery).data?.pages.at(-1)?.olderUnreadCount ?? 0;
  const threads = useThreads().data ?? [];
  return threads
    .filter(({ isMuted }) => !isMuted)
    .reduce((total, thread) => total + thread.unreadCount, olderUnreadCount);
}
