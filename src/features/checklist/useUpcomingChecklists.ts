import { useMemo } from 'react';

import { usePastOutings, useUpcomingOutings, type Outing } from '@/features/outings';

import type { ChecklistPlan } from './plan';
import { summarizeChecklist, usePackings, useChecklists } from './useChecklists';

const NO_OUTINGS: Outing[] = [];

export interface UpcomingPacking {
  outing: Outing;
  entryCount: number;
  unpackedCount: number;
  warningCount: number;
}

/** Returns the counts of each upcoming outing whose checklist is on this phone. */
export function useUpcomingPacking(): UpcomingPacking[] | undefined {
  const outings = useUpcomingOutings().data;
  const plans = useChecklists(outings ?? NO_OUTINGS);
  const packings = usePackings(outings ?? NO_OUTINGS);
  return useMemo(
    () =>
      outings &&
      plans.flatMap(({ data: plan }, index) => {
        if (!plan) return [];
        const { entryCount, packedCount, warningCount } = summarizeChecklist(plan, packings[index]);
        const unpackedCount = entryCount - packedCount;
        return [{ outing: plan.outing, entryCount, unpackedCount, warningCount }];
      }),
    [outings, plans, packings],
  );
}

/** Returns the planned checklists with the item, including ended ones not yet marked completed. */
export function useChecklistsWithItem(itemId: string): ChecklistPlan[] {
  const upcomingOutings = useUpcomingOutings().data ?? NO_OUTINGS;
  const pastOutings = usePastOutings().data ?? NO_OUTINGS;
  const plannedOutings = useMemo(
    () => [...pastOutings.filter((outing) => outing.status === 'planned'), ...upcomingOutings],
    [pastOutings, upcomingOutings],
  );
  return useChecklists(plannedOutings).flatMap(({ data: plan }) =>
    plan?.entries.some((entry) => entry.gearItemId === itemId) ? [plan] : [],
  );
}
