import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { getRowId, updateCachedData, upsertRows } from '@/sync';

import { createSummitQuery, personalSummitsQuery, updateLoadedSummits } from './api';
import type { Summit } from './types';

/** Stores the server's answer to a write, and reloads the outings, posts and lists that show it. */
export function cacheSummit(queryClient: QueryClient, summit: Summit): void {
  updateCachedData(queryClient, createSummitQuery(summit.id), () => summit);
  updateLoadedSummits(queryClient, [summit]);
  void queryClient.invalidateQueries();
}

/** Is `cacheSummit` for a summit that the user owns. */
export function cachePersonalSummit(queryClient: QueryClient, summit: Summit): void {
  updateCachedData(queryClient, personalSummitsQuery, (summits = []) =>
    upsertRows(summits, [summit], getRowId),
  );
  cacheSummit(queryClient, summit);
}

export function cacheRemoval(
  queryClient: QueryClient,
  summit: Summit,
  { isArchived }: Schemas['SummitRemoval'],
): void {
  updateCachedData(queryClient, personalSummitsQuery, (summits) =>
    summits?.filter(({ id }) => id !== summit.id),
  );
  if (isArchived) {
    cacheSummit(queryClient, { ...summit, isArchived, proposalStatus: undefined });
    return;
  }
  queryClient.removeQueries({ queryKey: createSummitQuery(summit.id).queryKey });
  updateLoadedSummits(queryClient, [], [summit.id]);
  void queryClient.invalidateQueries({ queryKey: ['summits', 'list'] });
}
