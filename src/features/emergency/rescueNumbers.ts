import type { Summit } from '@/features/summits';
import { findCountry, type Country } from '@/lib/countries';
import { getDistanceKm, type Coordinates } from '@/lib/geo';

import { findNearbySummit } from './position';

/** Mobile phones treat 112 as an emergency call on most networks. */
export const DEFAULT_RESCUE_NUMBER = '112';
/** Beyond this distance the user is not on the planned summit, and its country does not apply. */
const MAX_PLANNED_SUMMIT_DISTANCE_KM = 100;

/**
 * Returns the country of the summit nearest to `position`, or else that of `plannedSummit`.
 * `position` is undefined while it is unknown.
 */
export function findRescueCountry(
  position: Coordinates | undefined,
  summits: readonly Summit[],
  plannedSummit: Summit | undefined,
): Country | undefined {
  if (!position) return findCountry(plannedSummit?.countryCode);
  const nearbySummit = findNearbySummit(position, summits)?.summit;
  if (nearbySummit) return findCountry(nearbySummit.countryCode);
  return plannedSummit && getDistanceKm(position, plannedSummit) <= MAX_PLANNED_SUMMIT_DISTANCE_KM
    ? findCountry(plannedSummit.countryCode)
    : undefined;
}
