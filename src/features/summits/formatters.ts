import { formatCoordinates } from '@/lib/geo';

import type { Summit } from './types';

/** Returns the region, or the coordinates of a summit that is unsent or far from any place. */
export function formatLocation(summit: Summit): string {
  return summit.region || formatCoordinates(summit);
}
