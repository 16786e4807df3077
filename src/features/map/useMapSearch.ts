import { useQueryClient } from '@tanstack/react-query';

import { useSummitSearch, type Summit } from '@/features/summits';
import { parseCoordinates } from '@/lib/coordinates';
import { formatCoordinates, type Coordinates } from '@/lib/geo';
import { useIsOnline, type QueryView } from '@/sync';

import { createPlaceSearchQuery, type Place } from './api';
import { chooseDestination, type SearchDestination } from './searchDestination';
import { isSearchable, usePlaceSearch } from './usePlaceSearch';

const MAX_SUMMIT_COUNT = 6;
/** Leaves a place in view above the keyboard, where it matches better than any summit. */
const MAX_SUMMIT_COUNT_ABOVE_EXACT_PLACE = 2;

export interface MapSearchResults {
  summits: QueryView<Summit[]>;
  places: QueryView<Place[]>;
  /** Whether the text is coordinates, which are then the only place. */
  isPosition: boolean;
  /** Waits for both searches. It rejects if either fails. */
  findDestination: () => Promise<SearchDestination | null>;
}

function createPositionPlace(position: Coordinates): Place {
  return {
    ...position,
    name: formatCoordinates(position, 4),
    region: '',
    country: '',
    timeZone: '',
  };
}

/** Reports whether `place` stands for pasted coordinates. */
export function isPosition(place: Place): boolean {
  return parseCoordinates(place.name) !== null;
}

/** Searches summits and places for `text`, and prefers those near `origin`. */
export function useMapSearch(text: string, origin: Coordinates | null): MapSearchResults {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const position = parseCoordinates(text);
  const summits = useSummitSearch(text, { isEnabled: isSearchable(text), origin });
  const places = usePlaceSearch(position ? '' : text, origin);
  const isPlaceBest =
    places.matchQuality === 'exact' &&
    summits.matchQuality !== 'exact' &&
    summits.matchQuality !== 'equivalent';
  const summitCount =
    isPlaceBest || position ? MAX_SUMMIT_COUNT_ABOVE_EXACT_PLACE : MAX_SUMMIT_COUNT;

  async function findDestination(): Promise<SearchDestination | null> {
    if (position) return { place: createPositionPlace(position) };
    if (!isSearchable(text)) return null;
    const [summitMatch, placePage] = await Promise.all([
      summits.fetchBestMatch(),
      isOnline ? queryClient.fetchQuery(createPlaceSearchQuery(text, origin)) : undefined,
    ]);
    return chooseDestination(summitMatch, placePage);
  }

  return {
    summits: { ...summits, data: summits.data?.slice(0, summitCount) },
    places: position ? { ...places, data: [createPositionPlace(position)] } : places,
    isPosition: position !== null,
    findDestination,
  };
}
