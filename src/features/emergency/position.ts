import type { Summit } from '@/features/summits';
import { formatCoordinates, getDistanceKm, type Coordinates } from '@/lib/geo';
import { formatAltitude, formatDistance } from '@/lib/length';
import type { UnitSystem } from '@/lib/preferences';
import { formatRelativeTime } from '@/lib/relativeTime';
import type { Position } from '@/services';

/** A summit further away describes neither the position nor its country. */
const MAX_SUMMIT_DISTANCE_KM = 30;
const MAX_PRECISE_ACCURACY_M = 50;
const MAX_CURRENT_AGE_MS = 5 * 60_000;

export interface NearbySummit {
  summit: Summit;
  distanceKm: number;
}

/** Returns the nearest of `summits` within MAX_SUMMIT_DISTANCE_KM of `position`. */
export function findNearbySummit(
  position: Coordinates,
  summits: readonly Summit[],
): NearbySummit | undefined {
  return summits
    .map((summit) => ({ summit, distanceKm: getDistanceKm(position, summit) }))
    .filter(({ distanceKm }) => distanceKm <= MAX_SUMMIT_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0];
}

export function isPrecise({ accuracyM, isApproximate }: Position): boolean {
  return !isApproximate && accuracyM !== null && accuracyM <= MAX_PRECISE_ACCURACY_M;
}

export function isStale({ timestamp }: Position, now: Date): boolean {
  return now.getTime() - timestamp > MAX_CURRENT_AGE_MS;
}

/** Omits the decimals that the accuracy does not support: the 5th is 1 m, and the 2nd is 1 km. */
export function formatPosition(position: Position): string {
  if (isPrecise(position)) return formatCoordinates(position, 5);
  const isWithinKilometer = !position.isApproximate && (position.accuracyM ?? 0) < 1000;
  return formatCoordinates(position, isWithinKilometer ? 3 : 2);
}

function formatLength(lengthM: number, unitSystem: UnitSystem): string {
  return lengthM < 1000
    ? formatAltitude(lengthM, unitSystem)
    : formatDistance(lengthM / 1000, unitSystem);
}

/** Returns "± 8 m" or "± 2.5 km". */
export function formatAccuracy({ accuracyM }: Position, unitSystem: UnitSystem): string {
  return accuracyM === null
    ? 'Accuracy unknown'
    : `± ${formatLength(Math.ceil(accuracyM), unitSystem)}`;
}

/** Returns "300 m from Ben Nevis", or "Near Ben Nevis" unless `position` is precise. */
export function formatSummitDistance(
  position: Position,
  { summit, distanceKm }: NearbySummit,
  unitSystem: UnitSystem,
): string {
  if (!isPrecise(position)) return `Near ${summit.name}`;
  return `${formatLength(Math.round(distanceKm * 100) * 10, unitSystem)} from ${summit.name}`;
}

export function formatAge({ timestamp }: Position, now: Date): string {
  return formatRelativeTime(new Date(timestamp), now).toLowerCase();
}

/** Includes the time of day, because a message can be delivered long after it was written. */
export function formatSharedPosition(
  position: Position,
  nearbySummit: NearbySummit | undefined,
  unitSystem: UnitSystem,
  now: Date,
): string {
  const utcTime = new Date(position.timestamp).toISOString().slice(11, 16);
  return [
    `My position: ${formatPosition(position)} (${formatAccuracy(position, unitSystem)})`,
    position.isApproximate && 'This is approximate, and can be kilometres off.',
    nearbySummit && formatSummitDistance(position, nearbySummit, unitSystem),
    `Measured ${formatAge(position, now)}, at ${utcTime} UTC`,
  ]
    .filter(Boolean)
    .join('\n');
}
