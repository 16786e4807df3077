import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useCurrentUser } from '@/features/account';
import { useInventory } from '@/features/gear';
import type { Outing } from '@/features/outings';
import {
  applyTeamWrites,
  getTeamGearQuery,
  hasPartners,
  teamGearWrites,
  type TeamGear,
} from '@/features/teamGear';
import { useToday } from '@/lib/clock';
import { usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { getChecklistQuery } from './api';
import { applyPackingWrites, type Packing } from './applyChecklistWrites';
import { buildPlan, countPacked, type ChecklistPlan } from './plan';
import type { CachedChecklist, Entry } from './types';
import { checklistWrites, entryWrites, filterByOuting } from './writes';

const EMPTY_CHECKLIST: CachedChecklist = { entries: [], packedIds: [] };
const NO_TEAM_GEAR: TeamGear = { members: [], entries: [] };
const NOTHING_PACKED = applyPackingWrites([], []);

const selectEntries = (checklist: CachedChecklist): Entry[] => checklist.entries;
const selectPackedIds = (checklist: CachedChecklist): string[] => checklist.packedIds;

// These keep only the fields that matter, so that a refetch with the same data renders nothing.
function combineViews<Data>(results: UseQueryResult<Data>[]): QueryView<Data>[] {
  return results.map((result) => withPendingData(result, result.data));
}

function combineData<Data>(results: UseQueryResult<Data>[]): (Data | undefined)[] {
  return results.map((result) => result.data);
}

/** Loads the checklist and team gear of each of `outings`. A tick does not change the result. */
export function useChecklists(outings: readonly Outing[]): QueryView<ChecklistPlan>[] {
  const userId = useCurrentUser().id;
  const today = useToday();
  const inventory = useInventory().data;
  const writes = usePendingWrites(entryWrites);
  const teamWrites = usePendingWrites(teamGearWrites);
  // `useQueries` resolves the options of every query again when `queries` is a new array.
  const checklistQueries = useMemo(
    () =>
      outings.map((outing) => {
        // The server would answer 404 for an outing that it has not received yet.
        const isUnsent = outing.pendingWrite === 'create';
        return {
          ...getChecklistQuery(outing.id),
          select: selectEntries,
          enabled: !isUnsent,
          initialData: isUnsent ? EMPTY_CHECKLIST : undefined,
        };
      }),
    [outings],
  );
  const teamQueries = useMemo(() => outings.map(getTeamGearQuery), [outings]);
  const checklists = useQueries({ queries: checklistQueries, combine: combineViews<Entry[]> });
  const teams = useQueries({ queries: teamQueries, combine: combineData });

  return useMemo(
    () =>
      checklists.map((checklist, index) => {
        const outing = outings[index];
        if (!outing || !checklist.data) return { ...checklist, data: undefined };
        const plan = buildPlan({
          outing,
          userId,
          today,
          inventory,
          cachedEntries: checklist.data,
          writes: filterByOuting(writes, outing.id),
          teamGear: hasPartners(outing)
            ? applyTeamWrites(teams[index] ?? NO_TEAM_GEAR, outing, teamWrites)
            : undefined,
        });
        return { ...checklist, data: plan };
      }),
    [checklists, teams, outings, userId, today, inventory, writes, teamWrites],
  );
}

/** Returns the ticks of each of `outings`, from the checklists that `useChecklists` loads. */
export function usePackings(outings: readonly Outing[]): Packing[] {
  const writes = usePendingWrites(checklistWrites);
  const queries = useMemo(
    () =>
      outings.map((outing) => ({
        ...getChecklistQuery(outing.id),
        select: selectPackedIds,
        enabled: false,
      })),
    [outings],
  );
  const cachedIds = useQueries({ queries, combine: combineData<string[]> });
  return useMemo(
    () =>
      outings.map((outing, index) =>
        applyPackingWrites(cachedIds[index] ?? [], filterByOuting(writes, outing.id)),
      ),
    [outings, cachedIds, writes],
  );
}

export function useChecklist(outing: Outing): QueryView<ChecklistPlan> {
  const [plan] = useChecklists(useMemo(() => [outing], [outing]));
  if (!plan) throw new Error(`useChecklists returned no result for outing ${outing.id}`);
  return plan;
}

export function usePacking(outing: Outing): Packing {
  const outings = useMemo(() => [outing], [outing]);
  const [packing = NOTHING_PACKED] = usePackings(outings);
  return packing;
}

export interface ChecklistSummary {
  entryCount: number;
  packedCount: number;
  totalWeightG: number;
  isWeightEstimated: boolean;
  /** Includes the partners' team gear. */
  warningCount: number;
}

export function summarizeChecklist(
  plan: ChecklistPlan,
  packing = NOTHING_PACKED,
): ChecklistSummary {
  return {
    entryCount: plan.entries.length,
    packedCount: countPacked(plan.entries, packing.packedIds),
    totalWeightG: plan.weights.totalG,
    isWeightEstimated: plan.weights.isEstimated,
    warningCount: plan.warnings.length,
  };
}

export function useChecklistSummary(outing: Outing): QueryView<ChecklistSummary> {
  const plan = useChecklist(outing);
  const packing = usePacking(outing);
  return { ...plan, data: plan.data && summarizeChecklist(plan.data, packing) };
}
