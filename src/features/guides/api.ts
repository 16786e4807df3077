import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { uploadFile } from '@/features/media';
import type { Coordinates, MapBounds } from '@/lib/geo';
import type { Files, LocalFile } from '@/services';
import { keepOffline } from '@/sync';

const NO_PINS: Schemas['GuidePin'][] = [];

/** Keeps 2 decimals, about 1 km: the exact position stays on the phone. */
function roundOrigin(origin: Coordinates | null): Partial<Coordinates> {
  return origin ? { lat: Number(origin.lat.toFixed(2)), lng: Number(origin.lng.toFixed(2)) } : {};
}

/** Returns the verified guides within `bounds`. Pass null while the layer is off. */
export function useGuidePins(bounds: MapBounds | null): Schemas['GuidePin'][] {
  const { data } = useQuery({
    queryKey: ['guides', 'pins', bounds],
    queryFn: async ({ signal }) =>
      bounds ? (await apiClient.get('/guide-pins', { query: bounds, signal })).items : NO_PINS,
    placeholderData: keepPreviousData,
    ...keepOffline('observed'),
  });
  return bounds ? (data ?? NO_PINS) : NO_PINS;
}

/** Without `origin`, the server sorts from the home area, or else by name. */
export function useGuidePages(
  origin: Coordinates | null,
  specialty: Schemas['ActivityType'] | undefined,
): UseInfiniteQueryResult<InfiniteData<Schemas['GuidePage']>> {
  const query = { ...roundOrigin(origin), specialty };
  return useInfiniteQuery(
    infiniteQueryOptions({
      queryKey: ['guides', 'list', query],
      queryFn: ({ pageParam: cursor, signal }) =>
        apiClient.get('/guides', { query: { ...query, cursor }, signal }),
      ...cursorPaging,
      ...keepOffline('recent'),
    }),
  );
}

export function useGuide(
  id: string,
  origin: Coordinates | null = null,
): UseQueryResult<Schemas['Guide']> {
  const query = roundOrigin(origin);
  return useQuery({
    queryKey: ['guides', 'detail', id, query],
    queryFn: ({ signal }) => apiClient.get('/guides/{id}', { path: { id }, query, signal }),
    ...keepOffline('recent'),
  });
}

const ownApplicationQuery = queryOptions({
  queryKey: ['guides', 'ownApplication'],
  queryFn: ({ signal }) => apiClient.get('/me/guide-application', { signal }),
  staleTime: 0,
  ...keepOffline('recent'),
});

export function useOwnGuideApplication(): UseQueryResult<Schemas['OwnGuideApplication']> {
  return useQuery(ownApplicationQuery);
}

export const blockedDatesQuery = queryOptions({
  queryKey: ['guides', 'blockedDays'],
  queryFn: async ({ signal }) => (await apiClient.get('/me/blocked-days', { signal })).dates,
  staleTime: 0,
  ...keepOffline('recent'),
});

/** Refetches every guide query, after storing the caller's `application` if it is given. */
export function refreshGuides(
  queryClient: QueryClient,
  application?: Schemas['GuideApplication'],
): void {
  if (application) queryClient.setQueryData(ownApplicationQuery.queryKey, { application });
  void queryClient.invalidateQueries({ queryKey: ['guides'] });
}

export function uploadCertificate(files: Files, file: LocalFile): Promise<Schemas['Media']> {
  return uploadFile(apiClient, files, { file, purpose: 'certificate' });
}

export function submitApplication(
  body: Schemas['GuideApplicationSubmission'],
): Promise<Schemas['GuideApplication']> {
  return apiClient.put('/me/guide-application', { body });
}

export function updateProfile(
  body: Schemas['GuideProfilePatch'],
): Promise<Schemas['GuideApplication']> {
  return apiClient.patch('/me/guide-profile', { body });
}
