import { isInBounds, type MapBounds } from '@/lib/geo';
import { normalizeSearchText } from '@/lib/text';

import type { Summit, SummitFilter } from './types';

export const MAX_LOADED_SUMMIT_COUNT = 1000;

export function matchesFilter({ difficulty, altitudeM }: Summit, filter: SummitFilter): boolean {
  const { difficulties, minAltitudeM = 0, maxAltitudeM = Infinity } = filter;
  const hasDifficulty =
    difficulties.length === 0 || difficulties.some((grade) => grade === difficulty);
  return hasDifficulty && altitudeM >= minAltitudeM && altitudeM <= maxAltitudeM;
}

/** Puts `fetched` first, and drops archived summits and the least recently loaded ones. */
export function mergeSummits(loaded: readonly Summit[], fetched: readonly Summit[]): Summit[] {
  const fetchedIds = new Set(fetched.map(({ id }) => id));
  return [...fetched, ...loaded.filter(({ id }) => !fetchedIds.has(id))]
    .filter(({ isArchived }) => !isArchived)
    .slice(0, MAX_LOADED_SUMMIT_COUNT);
}

/** Merges a viewport's answer, and drops the loaded summits that it would have listed but did not. */
export function mergeViewport(
  loaded: readonly Summit[],
  { items, isTruncated }: { items: Summit[]; isTruncated: boolean },
  bounds: MapBounds,
  filter: SummitFilter,
): Summit[] {
  const cutoffAltitudeM = isTruncated ? (items.at(-1)?.altitudeM ?? 0) : 0;
  const isCovered = (summit: Summit): boolean =>
    summit.altitudeM > cutoffAltitudeM &&
    isInBounds(summit, bounds) &&
    matchesFilter(summit, filter);
  return mergeSummits(
    loaded.filter((summit) => !isCovered(summit)),
    items,
  );
}

function createSearchKey(text: string): string {
  return normalizeSearchText(text.replace(/[-'’.,/()]/g, ' '));
}

/** Searches as the server does: by name, with the names that start with `text` first. */
export function searchSummits(summits: readonly Summit[], text: string): Summit[] {
  const searchKey = createSearchKey(text);
  return summits
    .map((summit) => {
      const key = createSearchKey(summit.name);
      return { summit, key, infixRank: key.startsWith(searchKey) ? 0 : 1 };
    })
    .filter(({ key }) => key.includes(searchKey))
    .sort(
      (first, second) => first.infixRank - second.infixRank || (first.key < second.key ? -1 : 1),
    )
    .map(({ summit }) => summit);
}
