import type { Schemas } from '@/api/types';
import type { Summit, SummitMatch } from '@/features/summits';

import type { Place } from './api';

export type SearchDestination = { summit: Summit } | { place: Place };

/**
 * Returns where the Search key goes, or null if the user should choose from the results:
 * where a summit and a place match equally, and where only a typo matches.
 */
export function chooseDestination(
  summitMatch: SummitMatch | undefined,
  places: Pick<Schemas['PlacePage'], 'items' | 'matchQuality'> | undefined,
): SearchDestination | null {
  const place = places?.items[0];
  const isExactPlace = places?.matchQuality === 'exact';
  if (summitMatch?.quality === 'exact') return { summit: summitMatch.summit };
  if (summitMatch?.quality === 'equivalent') {
    return isExactPlace ? null : { summit: summitMatch.summit };
  }
  const isBetterPlace =
    isExactPlace || (places?.matchQuality === 'partial' && summitMatch?.quality !== 'partial');
  return place && isBetterPlace ? { place } : null;
}
