import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';

import { OUTINGS_KEY, pastOutingsQuery, upcomingOutingsQuery } from './api';
import { reloadGearUsage } from './cache';
import { useLostOutingEviction } from './useLostOutingEviction';

/** Keeps the user's outings current, so that each opens offline whether or not it was visited. */
export function useOutingSync(): void {
  const queryClient = useQueryClient();
  useQuery(upcomingOutingsQuery);
  useInfiniteQuery(pastOutingsQuery);
  useLostOutingEviction();

  useRealtimeEvent('outing_changed', ({ status }) => {
    void queryClient.invalidateQueries({ queryKey: [OUTINGS_KEY] });
    if (status === 'completed') reloadGearUsage(queryClient);
  });
}
