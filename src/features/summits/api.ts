import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  skipToken,
  type QueryClient,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { API_LIMITS } from '@/api/limits.gen';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import type { Coordinates, MapBounds } from '@/lib/geo';
import { keepOffline, updateCachedData } from '@/sync';

import { mergeSummits, mergeViewport } from './loadedSummits';
import type { Summit, SummitFilter } from './types';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- TanStack infers the option types. */

const MAX_SEARCH_LENGTH = API_LIMITS.listSummits.q.maxLength;
/** The summits of these answers live on in `loadedSummitsQuery`. */
const LIST_GC_TIME_MS = 60_000;

/** The summits that this phone loaded last, from any list. Never fetched. */
export const loadedSummitsQuery = queryOptions<Summit[]>({
  queryKey: ['summits', 'loaded'],
  queryFn: skipToken,
  ...keepOffline('always'),
});

function updateLoadedSummits(
  queryClient: QueryClient,
  update: (loaded: Summit[]) => Summit[],
): void {
  updateCachedData(queryClient, loadedSummitsQuery, (loaded) => update(loaded ?? []));
}

export const catalogCenterQuery = queryOptions({
  queryKey: ['summits', 'list', 'center'],
  queryFn: ({ signal }) => apiClient.get('/map/center', { signal }),
  ...keepOffline('always'),
});

export function createSummitQuery(summitId: string | null | undefined) {
  return queryOptions({
    queryKey: ['summits', 'detail', summitId],
    queryFn: summitId
      ? ({ signal }) => apiClient.get('/summits/{id}', { path: { id: summitId }, signal })
      : skipToken,
    ...keepOffline('recent'),
  });
}

export function createSummitSearchQuery(text: string, isArchived = false) {
  const q = Array.from(text.trim()).slice(0, MAX_SEARCH_LENGTH).join('');
  return infiniteQueryOptions({
    queryKey: ['summits', 'list', 'search', q, isArchived],
    queryFn: async ({ client, pageParam: cursor, signal }) => {
      const page = await apiClient.get('/summits', { query: { q, isArchived, cursor }, signal });
      updateLoadedSummits(client, (loaded) => mergeSummits(loaded, page.items));
      return page;
    },
    ...cursorPaging,
    gcTime: LIST_GC_TIME_MS,
  });
}

export function createViewportQuery(bounds: MapBounds | null, filter: SummitFilter) {
  const { difficulties: difficulty, minAltitudeM, maxAltitudeM } = filter;
  // A limit that was chosen in feet is not a whole number of meters.
  const altitudes = {
    minAltitudeM: minAltitudeM && Math.ceil(minAltitudeM),
    maxAltitudeM: maxAltitudeM && Math.floor(maxAltitudeM),
  };
  return queryOptions({
    queryKey: ['summits', 'list', 'viewport', bounds, filter],
    queryFn: bounds
      ? async ({ client, signal }) => {
          const query = { ...bounds, ...altitudes, difficulty };
          const viewport = await apiClient.get('/map/summits', { query, signal });
          updateLoadedSummits(client, (loaded) => mergeViewport(loaded, viewport, bounds, filter));
          return { isTruncated: viewport.isTruncated };
        }
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function createNearbyPlaceAndSummitsQuery(position: Coordinates | null) {
  return queryOptions({
    queryKey: ['summits', 'list', 'surroundings', position],
    queryFn: position
      ? ({ signal }) => apiClient.get('/map/surroundings', { query: position, signal })
      : skipToken,
  });
}

function storeSummit(queryClient: QueryClient, summit: Summit): void {
  updateCachedData(queryClient, createSummitQuery(summit.id), () => summit);
  updateLoadedSummits(queryClient, (loaded) => mergeSummits(loaded, [summit]));
  void queryClient.invalidateQueries({ queryKey: ['summits', 'list'] });
}

export async function createSummit(
  queryClient: QueryClient,
  body: Schemas['SummitCreate'],
): Promise<void> {
  storeSummit(queryClient, await apiClient.post('/summits', { body }));
}

export async function updateSummit(
  queryClient: QueryClient,
  id: string,
  body: Schemas['SummitPatch'],
): Promise<void> {
  storeSummit(queryClient, await apiClient.patch('/summits/{id}', { path: { id }, body }));
}

export async function removeSummit(
  queryClient: QueryClient,
  summit: Summit,
): Promise<Schemas['SummitRemoval']> {
  const removal = await apiClient.delete('/summits/{id}', { path: { id: summit.id } });
  storeSummit(queryClient, { ...summit, isArchived: true });
  return removal;
}
