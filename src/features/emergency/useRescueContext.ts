import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getPhase, useUpcomingOutings } from '@/features/outings';
import { useLoadedSummits } from '@/features/summits';
import { useNow } from '@/lib/clock';
import type { Country } from '@/lib/countries';
import { useServices, type PositionResult } from '@/services';

import { findNearbySummit, type NearbySummit } from './position';
import { DEFAULT_RESCUE_NUMBER, findRescueCountry } from './rescueNumbers';

const POSITION_QUERY_KEY = ['emergency', 'position'];
const DEVICE_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0, gcTime: 0 } as const;

export interface RescueContext {
  /** Undefined until the user has been asked for location access, and during the first read. */
  positionResult: PositionResult | undefined;
  isLocating: boolean;
  /** Prompts for location access if needed. */
  requestPosition: () => void;
  nearbySummit: NearbySummit | undefined;
  country: Country | undefined;
  rescueNumber: string;
}

/**
 * Returns the user's position and the number to call there, with no network request needed.
 * `summitId` names the summit that the user came from; it defaults to that of an outing in progress.
 */
export function useRescueContext(summitId: string | undefined): RescueContext {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const outings = useUpcomingOutings().data ?? [];
  const summits = [...outings.map(({ summit }) => summit), ...useLoadedSummits()];

  // Both refetch in the foreground, which picks up a change made in Settings.
  const { data: hasPermission = false } = useQuery({
    queryKey: ['emergency', 'locationPermission'],
    queryFn: () => location.hasPermission(),
    ...DEVICE_QUERY_OPTIONS,
  });
  const query = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => location.requestPosition(),
    enabled: hasPermission,
    ...DEVICE_QUERY_OPTIONS,
  });
  const request = useMutation({
    mutationFn: () => location.requestPosition(),
    onSuccess: (result) => queryClient.setQueryData(POSITION_QUERY_KEY, result),
  });

  const positionResult = query.data;
  const position = positionResult?.status === 'granted' ? positionResult : undefined;
  const plannedSummit =
    summits.find(({ id }) => id === summitId) ??
    outings.find((outing) => getPhase(outing, now) === 'inProgress')?.summit;
  const country = findRescueCountry(position, summits, plannedSummit);
  return {
    positionResult,
    isLocating: query.isFetching || request.isPending,
    requestPosition: request.mutate,
    nearbySummit: position && findNearbySummit(position, summits),
    country,
    rescueNumber: country?.rescueNumbers[0]?.number ?? DEFAULT_RESCUE_NUMBER,
  };
}
