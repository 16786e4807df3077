import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { isNotFoundError } from '@/api/errors';
import { API_LIMITS } from '@/api/limits.gen';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import type { Coordinates, MapBounds } from '@/lib/geo';
import { createSearchParams } from '@/lib/searchParams';
import { keepOffline, updateCachedData } from '@/sync';

import { mergeSummits, mergeViewport } from './loadedSummits';
import type { Summit, SummitFilter } from './types';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- TanStack infers the option types. */

const MAX_SEARCH_LENGTH = API_LIMITS.listSummits.q.maxLength;
/** The summits of these answers live on in `loadedSummitsQuery`. */
const LIST_GC_TIME_MS = 60_000;
const PERSONAL_SUMMITS_KEY = ['summits', 'personal'];

/**
 * The summits that this phone loaded last, archived ones included. It is never fetched: every
 * other summit query writes its answer here, so this copy is the newest.
 */
export const loadedSummitsQuery = queryOptions<Summit[]>({
  queryKey: ['summits', 'loaded'],
  queryFn: skipToken,
  ...keepOffline('always'),
});

/** Stores `fetched` among the loaded summits, and drops those of `outdatedIds` that it lacks. */
export function updateLoadedSummits(
  queryClient: QueryClient,
  fetched: readonly Summit[],
  outdatedIds: readonly string[] = [],
): void {
  updateCachedData(queryClient, loadedSummitsQuery, (loaded = []) =>
    mergeSummits(
      loaded.filter(({ id }) => !outdatedIds.includes(id)),
      fetched,
    ),
  );
}

export const catalogCenterQuery = queryOptions({
  queryKey: ['summits', 'list', 'center'],
  queryFn: ({ signal }) => apiClient.get('/map/center', { signal }),
  ...keepOffline('always'),
});

export const personalSummitsQuery = queryOptions({
  queryKey: PERSONAL_SUMMITS_KEY,
  queryFn: async ({ client, signal }) => {
    const { items } = await apiClient.get('/me/summits', { signal });
    const previousIds = client.getQueryData<Summit[]>(PERSONAL_SUMMITS_KEY)?.map(({ id }) => id);
    updateLoadedSummits(client, items, previousIds);
    return items;
  },
  ...keepOffline('always'),
});

export const proposalsQuery = infiniteQueryOptions({
  queryKey: ['summits', 'list', 'proposals'],
  queryFn: ({ pageParam: cursor, signal }) =>
    apiClient.get('/moderation/summit-proposals', { query: { cursor }, signal }),
  ...cursorPaging,
});

/** The answer has another id than `id` if a moderator has merged the summit. */
async function fetchSummit(queryClient: QueryClient, id: string, signal: AbortSignal) {
  try {
    const summit = await apiClient.get('/summits/{id}', { path: { id }, signal });
    updateLoadedSummits(queryClient, [summit], [id]);
    return summit;
  } catch (error) {
    if (isNotFoundError(error)) updateLoadedSummits(queryClient, [], [id]);
    throw error;
  }
}

export function createSummitQuery(summitId: string | null | undefined) {
  return queryOptions({
    queryKey: ['summits', 'detail', summitId],
    queryFn: summitId ? ({ client, signal }) => fetchSummit(client, summitId, signal) : skipToken,
    ...keepOffline('recent'),
  });
}

export function createSummitSearchQuery(
  text: string,
  origin: Coordinates | null,
  isArchived: boolean,
) {
  const params = { ...createSearchParams(text, origin, MAX_SEARCH_LENGTH), isArchived };
  return infiniteQueryOptions({
    queryKey: ['summits', 'list', 'search', params],
    queryFn: async ({ client, pageParam: cursor, signal }) => {
      const page = await apiClient.get('/summits', { query: { ...params, cursor }, signal });
      updateLoadedSummits(client, page.items);
      return page;
    },
    ...cursorPaging,
    gcTime: LIST_GC_TIME_MS,
  });
}

export function createViewportQuery(bounds: MapBounds | null, filter: SummitFilter) {
  const { difficulties: difficulty, minAltitudeM, maxAltitudeM, isHikeOnly } = filter;
  // A limit that was chosen in feet is not a whole number of meters.
  const altitudes = {
    minAltitudeM: minAltitudeM && Math.ceil(minAltitudeM),
    maxAltitudeM: maxAltitudeM && Math.floor(maxAltitudeM),
  };
  return queryOptions({
    queryKey: ['summits', 'list', 'viewport', bounds, filter],
    queryFn: bounds
      ? async ({ client, signal }) => {
          const query = { ...bounds, ...altitudes, difficulty, isHikeOnly };
          const viewport = await apiClient.get('/map/summits', { query, signal });
          updateCachedData(client, loadedSummitsQuery, (loaded = []) =>
            mergeViewport(loaded, viewport, bounds, filter),
          );
          return { isTruncated: viewport.isTruncated };
        }
      : skipToken,
    placeholderData: keepPreviousData,
    ...keepOffline('observed'),
    gcTime: 0,
  });
}

export function createNearbyPlaceAndSummitsQuery(position: Coordinates | null) {
  return queryOptions({
    queryKey: ['summits', 'list', 'nearby', position],
    queryFn: position
      ? async ({ client, signal }) => {
          const nearby = await apiClient.get('/map/surroundings', { query: position, signal });
          updateLoadedSummits(client, nearby.summits);
          return nearby;
        }
      : skipToken,
  });
}

export function createSummit(body: Schemas['SummitCreate']): Promise<Summit> {
  return apiClient.post('/summits', { body });
}

export function updateSummit(id: string, body: Schemas['SummitPatch']): Promise<Summit> {
  return apiClient.patch('/summits/{id}', { path: { id }, body });
}

export function removeSummit(id: string): Promise<Schemas['SummitRemoval']> {
  return apiClient.delete('/summits/{id}', { path: { id } });
}

export function decideProposal(id: string, body: Schemas['SummitProposalDecision']) {
  return apiClient.put('/moderation/summit-proposals/{id}/decision', { path: { id }, body });
}
