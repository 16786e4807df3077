import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { isNotFoundError } from '@/api/errors';

import { getOutingQuery, OUTINGS_KEY, upcomingOutingsQuery } from './api';
import { evictOuting } from './cache';
import type { Outing } from './types';

function selectJoinedIds(outings: Outing[]): string[] {
  return outings.filter((outing) => outing.participationStatus === 'accepted').map(({ id }) => id);
}

/** Drops what only participants may see, if the server says that the user is no longer one. */
async function evictIfLost(queryClient: QueryClient, outingId: string): Promise<void> {
  try {
    const outing = await queryClient.fetchQuery({ ...getOutingQuery(outingId), staleTime: 0 });
    if (outing.participationStatus === 'accepted') return;
  } catch (error) {
    if (!isNotFoundError(error)) return;
    evictOuting(queryClient, outingId);
  }
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== OUTINGS_KEY && queryKey.includes(outingId),
  });
}

/** Checks each outing that leaves the joined ones, which it also does by ending or being cancelled. */
export function useLostOutingEviction(): void {
  const queryClient = useQueryClient();
  const joinedIds = useQuery({ ...upcomingOutingsQuery, select: selectJoinedIds }).data;
  const previousIds = useRef<string[]>([]);
  useEffect(() => {
    if (!joinedIds) return;
    for (const id of previousIds.current) {
      if (!joinedIds.includes(id)) void evictIfLost(queryClient, id);
    }
    previousIds.current = joinedIds;
  }, [queryClient, joinedIds]);
}
