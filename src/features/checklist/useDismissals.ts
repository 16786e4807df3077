import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/query';
import type { Outing } from '@/features/outings';
import { usePendingWrites } from '@/sync';
import { useUserStore } from '@/sync/UserStoreProvider';

import { getChecklistQuery } from './api';
import { applyDismissalWrites } from './applyChecklistWrites';
import type { CachedChecklist } from './types';
import { filterByOuting, setDismissedWrite } from './writes';

const DISMISSAL_WRITES = [setDismissedWrite];

const selectDismissedIds = (checklist: CachedChecklist): string[] | undefined =>
  checklist.dismissedEssentialIds;

/** Returns the ids of the dismissed essentials, from the checklist that `useChecklists` loads. */
export function useDismissedIds(outingId: string): string[] {
  const { data: cachedIds = [] } = useQuery({
    ...getChecklistQuery(outingId),
    select: selectDismissedIds,
    enabled: false,
  });
  const writes = usePendingWrites(DISMISSAL_WRITES);
  return applyDismissalWrites(cachedIds, filterByOuting(writes, outingId));
}

/** Queues the dismissals that version 1.0.0 stored as local values, and then removes those values. */
export function useLocalDismissalUpload(outings: readonly Outing[]): void {
  const { localValues, writeQueue } = useUserStore();
  useEffect(() => {
    for (const { id: outingId, status } of outings) {
      const name = `dismissedSuggestions:${outingId}`;
      const essentialIds = localValues.state.getState()[name] as string[] | undefined;
      if (!essentialIds?.length || status !== 'planned') continue;
      writeQueue
        .enqueue(setDismissedWrite, { outingId, essentialIds, isDismissed: true })
        .then(() => localValues.setValue(name, undefined))
        .catch(showErrorToast);
    }
  }, [outings, localValues, writeQueue]);
}
