import { useMemo } from 'react';

import type { Coordinates } from '@/lib/geo';

import { useCurrentUser } from './useCurrentUser';

/** Returns the center of the user's home area, or null if none is set. */
export function useHomePosition(): Coordinates | null {
  const { homeLat: lat, homeLng: lng } = useCurrentUser();
  return useMemo(() => (lat === null || lng === null ? null : { lat, lng }), [lat, lng]);
}
