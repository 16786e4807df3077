import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isInBounds, type Coordinates, type MapBounds } from '@/lib/geo';
import { isWriteOf, usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { createNearbyPlaceAndSummitsQuery, createSummitQuery, createViewportQuery } from './api';
import { findNearbySummits, matchesFilter, type NearbySummit } from './loadedSummits';
import type { Summit, SummitFilter } from './types';
import { useCachedSummits, useLoadedSummits } from './useLoadedSummits';
import { createSummitWrite } from './writes';

const NEARBY_RADIUS_KM = 2;
const MAX_NEARBY_SUMMIT_COUNT = 3;

/** Reports whether the summit exists only on this phone so far. */
export function useIsSummitUnsent(summitId: string | null | undefined): boolean {
  return usePendingWrites([createSummitWrite]).some(
    (write) => isWriteOf(write, createSummitWrite) && write.payload.id === summitId,
  );
}

/** Returns the newest copy of a summit that the phone has. Without an id it has no data. */
export function useSummit(
  summitId: string | null | undefined,
  options?: { refetchOnMount: 'always' },
): QueryView<Summit> {
  const isUnsent = useIsSummitUnsent(summitId);
  const query = useQuery({ ...createSummitQuery(isUnsent ? null : summitId), ...options });
  const currentId = query.data?.id ?? summitId;
  const cachedSummit = useCachedSummits().summits.find(({ id }) => id === currentId);
  return withPendingData(query, cachedSummit ?? query.data);
}

/** Returns the few summits nearest to `position` that pass `predicate`, offline too. */
export function useNearbySummits(
  position: Coordinates | null,
  predicate: (summit: Summit) => boolean = (): boolean => true,
): NearbySummit[] {
  // Its answer arrives through the loaded summits.
  useQuery(createNearbyPlaceAndSummitsQuery(position));
  const summits = useLoadedSummits().filter(predicate);
  if (!position) return [];
  return findNearbySummits(summits, position, NEARBY_RADIUS_KM).slice(0, MAX_NEARBY_SUMMIT_COUNT);
}

export interface ViewportSummits {
  /** Every loaded summit that passes the filter, so that pins are there before a pan ends. */
  loadedSummits: Summit[];
  /** The summits in the bounds, highest first. */
  inView: QueryView<Summit[]>;
  isTruncated: boolean;
}

/** Loads the summits in `bounds`, which the caller debounces. */
export function useViewportSummits(
  bounds: MapBounds | null,
  filter: SummitFilter,
): ViewportSummits {
  const query = useQuery(createViewportQuery(bounds, filter));
  const allSummits = useLoadedSummits();
  const loadedSummits = useMemo(
    () => allSummits.filter((summit) => matchesFilter(summit, filter)),
    [allSummits, filter],
  );
  const summitsInView = useMemo(
    () =>
      loadedSummits
        .filter((summit) => bounds && isInBounds(summit, bounds))
        .sort((first, second) => second.altitudeM - first.altitudeM),
    [loadedSummits, bounds],
  );
  const hasAnswer = query.data !== undefined && !query.isPlaceholderData;
  return {
    loadedSummits,
    inView: withPendingData(
      query,
      hasAnswer || summitsInView.length > 0 ? summitsInView : undefined,
    ),
    isTruncated: query.data?.isTruncated ?? false,
  };
}
