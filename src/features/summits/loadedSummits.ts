import type { Schemas } from '@/api/types';
import { getDistanceKm, isInBounds, type Coordinates, type MapBounds } from '@/lib/geo';

import type { Summit, SummitFilter } from './types';

export const MAX_LOADED_SUMMIT_COUNT = 1000;

function isHike({ routeType }: Summit): boolean {
  return routeType !== null && routeType !== 'mountaineering';
}

export function matchesFilter(summit: Summit, filter: SummitFilter): boolean {
  const { difficulty, altitudeM } = summit;
  const { difficulties, minAltitudeM = 0, maxAltitudeM = Infinity, isHikeOnly = false } = filter;
  return (
    (difficulties.length === 0 || difficulties.some((grade) => grade === difficulty)) &&
    (!isHikeOnly || isHike(summit)) &&
    altitudeM >= minAltitudeM &&
    altitudeM <= maxAltitudeM
  );
}

/** Puts `fetched` first, and drops the least recently loaded summits. */
export function mergeSummits(loaded: readonly Summit[], fetched: readonly Summit[]): Summit[] {
  const fetchedIds = new Set(fetched.map(({ id }) => id));
  const others = loaded.filter(({ id }) => !fetchedIds.has(id));
  return [...fetched, ...others].slice(0, MAX_LOADED_SUMMIT_COUNT);
}

/** Returns `summits` with each replaced by its copy in `loaded`, which is the newest. */
export function takeLoadedCopies(summits: readonly Summit[], loaded: readonly Summit[]): Summit[] {
  const loadedById = new Map(loaded.map((summit) => [summit.id, summit]));
  return summits.map((summit) => loadedById.get(summit.id) ?? summit);
}

export interface NearbySummit {
  summit: Summit;
  distanceKm: number;
}

/** Returns the summits within `radiusKm` of `position`, nearest first. */
export function findNearbySummits(
  summits: readonly Summit[],
  position: Coordinates,
  radiusKm: number,
): NearbySummit[] {
  return summits
    .map((summit) => ({ summit, distanceKm: getDistanceKm(position, summit) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Merges a viewport's answer, and drops the loaded summits that it would have listed but did not. */
export function mergeViewport(
  loaded: readonly Summit[],
  { items, isTruncated, sample = [] }: Schemas['ViewportSummits'],
  bounds: MapBounds,
  filter: SummitFilter,
): Summit[] {
  const cutoffAltitudeM = isTruncated ? (items.at(-1)?.altitudeM ?? 0) : 0;
  const isCovered = (summit: Summit): boolean =>
    !summit.isArchived &&
    summit.altitudeM > cutoffAltitudeM &&
    isInBounds(summit, bounds) &&
    matchesFilter(summit, filter);
  return mergeSummits(
    loaded.filter((summit) => !isCovered(summit)),
    [...items, ...sample],
  );
}
