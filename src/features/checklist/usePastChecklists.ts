import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePastOutings, type Outing } from '@/features/outings';
import { useQueuedWrites } from '@/sync';

import { getChecklistQuery } from './api';
import { applyEntryWrites, applyPackingWrites } from './applyChecklistWrites';
import type { CachedChecklist } from './types';
import type { PackedEntries } from './usageHints';
import { filterByOuting } from './writes';

/** The checklists of this many past outings stay on the phone. */
export const PAST_CHECKLIST_COUNT = 5;

function combineData(results: UseQueryResult<CachedChecklist>[]): (CachedChecklist | undefined)[] {
  return results.map((result) => result.data);
}

function selectCompleted(outings: readonly Outing[] = []): Outing[] {
  return outings.slice(0, PAST_CHECKLIST_COUNT).filter((outing) => outing.status === 'completed');
}

/** Returns what was packed for the latest completed outings, latest first, as `useChecklistSync` has loaded it. */
export function usePastChecklists(): PackedEntries[] {
  const pastOutings = usePastOutings().data;
  const outings = useMemo(() => selectCompleted(pastOutings), [pastOutings]);
  const queries = useMemo(
    () => outings.map(({ id }) => ({ ...getChecklistQuery(id), enabled: false })),
    [outings],
  );
  const checklists = useQueries({ queries, combine: combineData });
  const writes = useQueuedWrites(
    (write) => !write.failure && outings.some(({ id }) => filterByOuting([write], id).length > 0),
  );
  return useMemo(
    () =>
      outings.map(({ id }, index) => {
        const { entries = [], packedIds: cachedPackedIds = [] } = checklists[index] ?? {};
        const ownWrites = filterByOuting(writes, id);
        const { packedIds } = applyPackingWrites(cachedPackedIds, ownWrites);
        const packedEntries = applyEntryWrites(entries, ownWrites).rows.filter((entry) =>
          packedIds.has(entry.gearItemId),
        );
        return new Map(packedEntries.map((entry) => [entry.gearItemId, entry]));
      }),
    [outings, checklists, writes],
  );
}
