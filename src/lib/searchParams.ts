import { parseCoordinates } from './coordinates';
import type { Coordinates } from './geo';

interface SearchParams extends Partial<Coordinates> {
  q: string;
}

/**
 * Returns the query of a summit or place search. Coordinates in any notation become decimal
 * degrees. `origin` is rounded to about 10 km, so that a small pan reuses the cached answer.
 */
export function createSearchParams(
  text: string,
  origin: Coordinates | null,
  maxLength: number,
): SearchParams {
  const position = parseCoordinates(text);
  if (position) return { q: `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` };
  const q = Array.from(text.trim()).slice(0, maxLength).join('');
  if (!origin) return { q };
  return { q, lat: Number(origin.lat.toFixed(1)), lng: Number(origin.lng.toFixed(1)) };
}
