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
import { applyRead, compareByActivity } from './threadUpdates';
import type { Thread } from './types';
import { markThreadReadWrite } from './writes';

function useApplyPendingReads(): (thread: Thread) => Thread {
  const { id: userId } = useCurrentUser();
  const writes = usePendingWrites([markThreadReadWrite]);
  return useCallback(
    (thread) =>
      writes
        .filter((write) => isWriteOf(write, markThreadReadWrite))
        .reduce(
          (current, { payload }) => applyRead(current, { ...payload, userId }, userId),
          thread,
        ),
    [writes, userId],
  );
}

/** Returns the loaded threads, most recently active first, with unsent read marks applied. */
export function useThreads(): PagedView<Thread> {
  const view = usePagedView(useInfiniteQuery(threadsQuery));
  const applyPendingReads = useApplyPendingReads();
  const threads = useMemo(
    // A thread that became active between two page loads is in both pages.
    () =>
      view.data &&
      upsertRows([], view.data, getRowId).map(applyPendingReads).sort(compareByActivity),
    [view.data, applyPendingReads],
  );
  return { ...view, data: threads };
}

/** Falls back on the list's copy, so that a thread opens at once and offline. */
export function useThread(threadId: string): QueryView<Thread> {
  const query = useQuery(getThreadQuery(threadId));
  const listedThread = useThreads().data?.find(({ id }) => id === threadId);
  const applyPendingReads = useApplyPendingReads();
  const thread = useMemo(
    () => query.data && applyPendingReads(query.data),
    [query.data, applyPendingReads],
  );
  return withPendingData(query, thread ?? listedThread);
}
