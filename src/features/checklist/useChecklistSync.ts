import { useQueries, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePastOutings, useUpcomingOutings, type Outing } from '@/features/outings';
import { TEAM_GEAR_QUERY_KEY } from '@/features/teamGear';
import { useRealtimeEvent } from '@/realtime';
import { useIsOnline } from '@/sync';

import { CHECKLIST_QUERY_KEY, getChecklistQuery } from './api';
import { useChecklists } from './useChecklists';
import { useLocalDismissalUpload } from './useDismissals';
import { PAST_CHECKLIST_COUNT } from './usePastChecklists';

const NO_OUTINGS: Outing[] = [];
const UNUSED_RETENTION_MS = 90 * 86_400_000;

/**
 * Keeps on the phone the checklist and team gear of every upcoming outing, and the latest past
 * checklists, for copies and hints. Evicts the others once they are old.
 */
export function useChecklistSync(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const outings = useUpcomingOutings().data;
  const pastOutings = usePastOutings().data ?? NO_OUTINGS;
  useChecklists(outings ?? NO_OUTINGS);
  useLocalDismissalUpload(outings ?? NO_OUTINGS);
  useLocalDismissalUpload(pastOutings);
  useQueries({
    queries: pastOutings
      .slice(0, PAST_CHECKLIST_COUNT)
      .filter((outing) => outing.pendingWrite !== 'create')
      .map((outing) => ({ ...getChecklistQuery(outing.id), refetchOnWindowFocus: false })),
  });

  // A closed list shows the server's copies of its items, which the cached ones may predate.
  useRealtimeEvent('outing_changed', ({ outingId, status }) => {
    if (status === 'planned') return;
    void queryClient.invalidateQueries({ queryKey: getChecklistQuery(outingId).queryKey });
  });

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
