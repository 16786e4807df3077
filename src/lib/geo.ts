export interface Coordinates {
  lat: number;
  lng: number;
}

/** Longitudes are from -180 to 180, so `west` is greater than `east` across the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const CIRCLE_SEGMENT_COUNT = 72;

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Converts a map library's bounds, whose longitudes may run past 180. */
export function normalizeBounds({ west, south, east, north }: MapBounds): MapBounds {
  const latitudes = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (east - west >= 360) return { west: -180, east: 180, ...latitudes };
  return { west: wrapLongitude(west), east: wrapLongitude(east), ...latitudes };
}

export function isInBounds({ lat, lng }: Coordinates, bounds: MapBounds): boolean {
  const { west, south, east, north } = bounds;
  const isInLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudes && lat >= south && lat <= north;
}

export function getCenter({ west, south, east, north }: MapBounds): Coordinates {
  const width = west <= east ? east - west : east - west + 360;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + width / 2) };
}

/** Returns "45.976 N 7.658 E". */
export function formatCoordinates({ lat, lng }: Coordinates, decimalCount = 3): string {
  const latText = `${Math.abs(lat).toFixed(decimalCount)} ${lat < 0 ? 'S' : 'N'}`;
  return `${latText} ${Math.abs(lng).toFixed(decimalCount)} ${lng < 0 ? 'W' : 'E'}`;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const getHaversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor =
    Math.cos(first.lat * RADIANS_PER_DEGREE) * Math.cos(second.lat * RADIANS_PER_DEGREE);
  const haversine =
    getHaversine(second.lat - first.lat) + latitudeFactor * getHaversine(second.lng - first.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns a closed ring of [lng, lat] positions at `radiusKm` around `center`. */
export function createCircleRing(center: Coordinates, radiusKm: number): number[][] {
  const latRadius = radiusKm / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;
  const lngRadius = latRadius / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = ((index % CIRCLE_SEGMENT_COUNT) / CIRCLE_SEGMENT_COUNT) * 2 * Math.PI;
    return [center.lng + lngRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
}

/** Returns the zoom level, for 512-point tiles, at which `spanKm` covers `spanPoints`. */
export function getZoomForSpan(lat: number, spanKm: number, spanPoints: number): number {
  const parallelKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS_PER_DEGREE);
  return Math.log2((parallelKm * spanPoints) / (spanKm * 512));
}
