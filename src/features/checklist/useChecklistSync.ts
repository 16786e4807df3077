import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUpcomingOutings, type Outing } from '@/features/outings';
import { TEAM_GEAR_QUERY_KEY } from '@/features/teamGear';
import { useIsOnline } from '@/sync';

import { CHECKLIST_QUERY_KEY } from './api';
import { usePlans } from './useChecklist';

const NO_OUTINGS: Outing[] = [];
const UNUSED_RETENTION_MS = 90 * 86_400_000;

/** Keeps the checklist and team gear of every upcoming outing on the phone, and evicts old ones. */
export function useChecklistSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const outings = useUpcomingOutings().data;
  usePlans(outings ?? NO_OUTINGS);

  useEffect(() => {
    if (!outings || !isOnline) return;
    for (const queryKey of [CHECKLIST_QUERY_KEY, TEAM_GEAR_QUERY_KEY]) {
      queryClient.removeQueries({
        queryKey,
        predicate: (query) =>
          query.getObserversCount() === 0 &&
          query.state.dataUpdatedAt < Date.now() - UNUSED_RETENTION_MS,
      });
    }
  }, [queryClient, outings, isOnline]);
}
