import estimateTimeZone from '@photostructure/tz-lookup';
import type { QueryClient } from '@tanstack/react-query';

import type { Coordinates } from '@/lib/geo';

import { createNearbyPlaceAndSummitsQuery } from './api';

/**
 * Returns the server's zone for a position if it has loaded, and else the phone's coarser one.
 * A peak is sent with its zone, because an outing planned on it offline depends on that zone.
 */
export function findTimeZone(queryClient: QueryClient, { lat, lng }: Coordinates): string {
  const nearby = queryClient.getQueryData(createNearbyPlaceAndSummitsQuery({ lat, lng }).queryKey);
  return nearby?.nearestPlace.timeZone ?? estimateTimeZone(lat, lng);
}
