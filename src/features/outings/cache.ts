import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { gearOutingsQuery, inventoryQuery } from '@/features/gear';
import { getRowId, updateCachedData, upsertRows } from '@/sync';

import {
  getOutingQuery,
  openOutingsQuery,
  pastOutingsQuery,
  SUMMIT_OUTINGS_KEY,
  upcomingOutingsQuery,
} from './api';
import type { Outing } from './types';

type OutingPages = InfiniteData<Schemas['OutingPage'], string | undefined>;

export function flattenPages(data: InfiniteData<Schemas['OutingPage']> | undefined): Outing[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

function updatePagedLists(queryClient: QueryClient, update: (items: Outing[]) => Outing[]): void {
  for (const query of [pastOutingsQuery, openOutingsQuery]) {
    updateCachedData<OutingPages>(
      queryClient,
      query,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: update(page.items) })),
        },
    );
    void queryClient.invalidateQueries({ queryKey: query.queryKey });
  }
  void queryClient.invalidateQueries({ queryKey: SUMMIT_OUTINGS_KEY });
}

/** Stores the server's answer in every query that shows the outing. The hooks filter the lists. */
export function cacheOuting(queryClient: QueryClient, outing: Outing): void {
  updateCachedData(queryClient, getOutingQuery(outing.id), () => outing);
  updateCachedData(
    queryClient,
    upcomingOutingsQuery,
    (outings) => outings && upsertRows(outings, [outing], getRowId),
  );
  updatePagedLists(queryClient, (items) =>
    items.map((item) => (item.id === outing.id ? outing : item)),
  );
}

/** Applies an acknowledged change to each cached copy of a planned outing. */
export function updateCachedOuting(
  queryClient: QueryClient,
  outingId: string,
  update: (outing: Outing) => Outing,
): void {
  const updateList = (items: Outing[]): Outing[] =>
    items.map((item) => (item.id === outingId ? update(item) : item));
  updateCachedData(queryClient, getOutingQuery(outingId), (outing) => outing && update(outing));
  updateCachedData(queryClient, upcomingOutingsQuery, (outings) => outings && updateList(outings));
  updatePagedLists(queryClient, updateList);
}

/** Drops an outing that the user may no longer see. */
export function evictOuting(queryClient: QueryClient, outingId: string): void {
  const omitOuting = (items: Outing[]): Outing[] => items.filter((item) => item.id !== outingId);
  queryClient.removeQueries({ queryKey: getOutingQuery(outingId).queryKey });
  updateCachedData(queryClient, upcomingOutingsQuery, (outings) => outings && omitOuting(outings));
  updatePagedLists(queryClient, omitOuting);
}

/** Reloads the gear data that a completed outing changes. */
export function reloadGearUsage(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: gearOutingsQuery.queryKey });
  void queryClient.invalidateQueries({ queryKey: inventoryQuery.queryKey });
}

/** Returns the outing from the past or open list, if one of them has loaded it. */
export function findListedOuting(queryClient: QueryClient, outingId: string): Outing | undefined {
  return [pastOutingsQuery, openOutingsQuery]
    .flatMap((query) => flattenPages(queryClient.getQueryData(query.queryKey)))
    .find((outing) => outing.id === outingId);
}
