import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentUser } from '@/features/account';
import { useNow } from '@/lib/clock';
import { isWriteOf, usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { getOutingQuery, openOutingsQuery, pastOutingsQuery, upcomingOutingsQuery } from './api';
import { applyOutingWrites } from './applyOutingWrites';
import { findListedOuting, flattenPages } from './cache';
import { compareByStart, getPhase, isUpcoming } from './schedule';
import type { Outing } from './types';
import { createOutingWrite, outingWrites } from './writes';

export interface OutingList extends QueryView<Outing[]> {
  /** Absent when the list has no further page. */
  fetchNextPage?: () => void;
  isFetchingNextPage?: boolean;
}

/** Applies the unsent writes. The result is undefined only while there is nothing to show. */
function useWithWrites(cachedOutings: readonly Outing[] | undefined): Outing[] | undefined {
  const { id, displayName, level, photoUrl } = useCurrentUser();
  const writes = usePendingWrites(outingWrites);
  return useMemo(() => {
    const currentUser = { id, displayName, level, photoUrl };
    const outings = applyOutingWrites(cachedOutings ?? [], writes, currentUser);
    return cachedOutings || outings.length > 0 ? outings : undefined;
  }, [cachedOutings, writes, id, displayName, level, photoUrl]);
}

function useSortedOutings(
  cachedOutings: readonly Outing[] | undefined,
  isListed: (outing: Outing, now: Date) => boolean,
): Outing[] | undefined {
  const outings = useWithWrites(cachedOutings);
  const now = useNow();
  return useMemo(
    () => outings?.filter((outing) => isListed(outing, now)).sort(compareByStart),
    [outings, isListed, now],
  );
}

function toPagedList(query: UseInfiniteQueryResult, outings: Outing[] | undefined): OutingList {
  const fetchNextPage = (): void => {
    void query.fetchNextPage({ cancelRefetch: false });
  };
  return {
    ...withPendingData(query, query.data || outings?.length ? outings : undefined),
    fetchNextPage: query.hasNextPage ? fetchNextPage : undefined,
    isFetchingNextPage: query.isFetchingNextPage,
  };
}

function isAcceptedUpcoming(outing: Outing, now: Date): boolean {
  return outing.participationStatus === 'accepted' && isUpcoming(outing, now);
}

function isAcceptedPast(outing: Outing, now: Date): boolean {
  return outing.participationStatus === 'accepted' && !isUpcoming(outing, now);
}

function isAwaitingAnswer(outing: Outing, now: Date): boolean {
  const status = outing.participationStatus;
  return (status === 'requested' || status === 'invited') && getPhase(outing, now) === 'upcoming';
}

function isOpenToJoin(outing: Outing, now: Date): boolean {
  const isOutsider = !outing.participationStatus || outing.participationStatus === 'left';
  return isOutsider && outing.visibility === 'open' && getPhase(outing, now) === 'upcoming';
}

/** Returns the outings that the user organizes or was accepted to, soonest first. */
export function useUpcomingOutings(): QueryView<Outing[]> {
  const query = useQuery(upcomingOutingsQuery);
  return withPendingData(query, useSortedOutings(query.data, isAcceptedUpcoming));
}

/** Returns the outings that the user has asked or is invited to join, soonest first. */
export function useRequestedOutings(): QueryView<Outing[]> {
  const query = useQuery(upcomingOutingsQuery);
  return withPendingData(query, useSortedOutings(query.data, isAwaitingAnswer));
}

/** Returns the user's ended, completed and cancelled outings, latest first. */
export function usePastOutings(): OutingList {
  const query = useInfiniteQuery(pastOutingsQuery);
  // An outing that ends or is completed offline is still in the cached upcoming list.
  const { data: upcomingOutings } = useQuery(upcomingOutingsQuery);
  const cachedOutings = useMemo(
    () => [...(upcomingOutings ?? []), ...flattenPages(query.data)],
    [upcomingOutings, query.data],
  );
  const outings = useSortedOutings(cachedOutings, isAcceptedPast);
  const latestFirst = useMemo(() => outings && [...outings].reverse(), [outings]);
  return toPagedList(query, latestFirst);
}

/** Returns other people's open outings that have not started, soonest first. */
export function useOpenOutings(): OutingList {
  const query = useInfiniteQuery(openOutingsQuery);
  const cachedOutings = useMemo(() => flattenPages(query.data), [query.data]);
  return toPagedList(query, useSortedOutings(cachedOutings, isOpenToJoin));
}

/** Returns one outing with unsent writes applied, from whichever query loaded it last. */
export function useOuting(outingId: string): QueryView<Outing> {
  const queryClient = useQueryClient();
  const isUnsent = usePendingWrites(outingWrites).some(
    (write) => isWriteOf(write, createOutingWrite) && write.payload.id === outingId,
  );
  const detail = useQuery({ ...getOutingQuery(outingId), enabled: !isUnsent });
  const upcoming = useQuery(upcomingOutingsQuery);

  const upcomingOuting = upcoming.data?.find(({ id }) => id === outingId);
  const isDetailNewer = detail.dataUpdatedAt >= upcoming.dataUpdatedAt;
  const cachedOuting =
    (isDetailNewer ? (detail.data ?? upcomingOuting) : (upcomingOuting ?? detail.data)) ??
    findListedOuting(queryClient, outingId);
  const cachedOutings = useMemo(() => (cachedOuting ? [cachedOuting] : []), [cachedOuting]);
  const outing = useWithWrites(cachedOutings)?.find(({ id }) => id === outingId);
  return { ...withPendingData(detail, outing), error: isUnsent ? null : detail.error };
}
