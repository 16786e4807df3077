import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Coordinates } from '@/lib/geo';
import { useServices, type PositionResult } from '@/services';

const POSITION_QUERY_KEY = ['position'];
const POSITION_STALE_TIME_MS = 5 * 60_000;

function getCoordinates(result: PositionResult): Coordinates | null {
  return result.status === 'granted' ? { lat: result.lat, lng: result.lng } : null;
}

/** Returns the phone's position if access is already granted. It never prompts and is never stored. */
export function useLastKnownPosition(): Coordinates | null {
  const { location } = useServices();
  const { data } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () =>
      (await location.hasPermission()) ? getCoordinates(await location.requestPosition()) : null,
    networkMode: 'always',
    staleTime: POSITION_STALE_TIME_MS,
  });
  return data ?? null;
}

/** Returns a function that prompts for access if needed, and updates `useLastKnownPosition`. */
export function useRequestPosition(): () => Promise<PositionResult> {
  const { location } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const result = await location.requestPosition();
    queryClient.setQueryData(POSITION_QUERY_KEY, getCoordinates(result));
    return result;
  };
}
