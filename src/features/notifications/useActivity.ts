import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { isWriteOf, usePagedView, usePendingWrites, type PagedView } from '@/sync';

import { activityQuery } from './api';
import { markPagesRead } from './markPagesRead';
import { markActivityReadWrite, notificationWrites } from './writes';

interface Activity extends PagedView<Schemas['Notification']> {
  unreadCount: number;
}

/** Returns the loaded notifications, newest first, with unsent read marks applied. */
export function useActivity(): Activity {
  const query = useInfiniteQuery(activityQuery);
  const writes = usePendingWrites(notificationWrites);
  const { notifications, unreadCount } = useMemo(() => {
    const pages = writes
      .filter((write) => isWriteOf(write, markActivityReadWrite))
      .reduce(
        (current, write) => current && markPagesRead(current, write.payload.throughId),
        query.data?.pages,
      );
    return {
      notifications: pages?.flatMap((page) => page.items),
      unreadCount: pages?.[0]?.unreadCount ?? 0,
    };
  }, [query.data, writes]);

  return { ...usePagedView(query), data: notifications, unreadCount };
}

export function useUnreadActivityCount(): number {
  return useActivity().unreadCount;
}
