import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useCurrentUser } from '@/features/account';
import {
  getRowId,
  isWriteOf,
  upsertRows,
  usePagedView,
  usePendingWrites,
  withPendingData,
  type PagedView,
  type QueryView,
} from '@/sync';

import { getThreadQuery, threadsQuery } from './api';
import { applyMuting, applyRead, compareByActivity } from './threadUpdates';
import type { Thread } from './types';
import { markThreadReadWrite, updateMembershipWrite } from './writes';

function useApplyPendingWrites(): (thread: Thread) => Thread {
  const { id: userId } = useCurrentUser();
  const writes = usePendingWrites([markThreadReadWrite, updateMembershipWrite]);
  return useCallback(
    (thread) =>
      writes.reduce((current, write) => {
        if (isWriteOf(write, markThreadReadWrite))
          return applyRead(current, { ...write.payload, userId }, userId);
        return isWriteOf(write, updateMembershipWrite)
          ? applyMuting(current, write.payload)
          : current;
      }, thread),
    [writes, userId],
  );
}

/** Returns the ids of the threads that the user has left, as far as the server does not know it yet. */
export function useLeavingThreadIds(): ReadonlySet<string> {
  const writes = usePendingWrites([updateMembershipWrite]);
  return useMemo(() => {
    const threadIds = new Set<string>();
    for (const { payload } of writes.filter((write) => isWriteOf(write, updateMembershipWrite))) {
      if (payload.changes.hasLeft === true) threadIds.add(payload.threadId);
      if (payload.changes.hasLeft === false) threadIds.delete(payload.threadId);
    }
    return threadIds;
  }, [writes]);
}

/** Returns the loaded threads, most recently active first, with unsent writes applied. */
export function useThreads(): PagedView<Thread> {
  const view = usePagedView(useInfiniteQuery(threadsQuery));
  const applyPendingWrites = useApplyPendingWrites();
  const leavingIds = useLeavingThreadIds();
  const threads = useMemo(
    // A thread that became active between two page loads is in both pages.
    () =>
      view.data &&
      upsertRows([], view.data, getRowId)
        .filter(({ id }) => !leavingIds.has(id))
        .map(applyPendingWrites)
        .sort(compareByActivity),
    [view.data, leavingIds, applyPendingWrites],
  );
  return { ...view, data: threads };
}

/** Falls back on the list's copy, so that a thread opens at once and offline. */
export function useThread(threadId: string): QueryView<Thread> {
  const query = useQuery(getThreadQuery(threadId));
  const listedThread = useThreads().data?.find(({ id }) => id === threadId);
  const applyPendingWrites = useApplyPendingWrites();
  const thread = useMemo(
    () => query.data && applyPendingWrites(query.data),
    [query.data, applyPendingWrites],
  );
  return withPendingData(query, thread ?? listedThread);
}
