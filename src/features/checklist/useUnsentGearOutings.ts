import { useMemo } from 'react';

import type { GearOuting } from '@/features/gear';
import { getFirstDay, getLastDay, usePastOutings } from '@/features/outings';

import { usePackings } from './useChecklists';

/** Returns the outings whose completion is unsent, as the server will list them in gear history. */
export function useUnsentGearOutings(): GearOuting[] {
  const pastOutings = usePastOutings().data;
  const outings = useMemo(
    () =>
      (pastOutings ?? []).filter(
        ({ status, pendingWrite }) => status === 'completed' && pendingWrite,
      ),
    [pastOutings],
  );
  const packings = usePackings(outings);
  return useMemo(
    () =>
      outings.map((outing, index) => ({
        id: outing.id,
        summitName: outing.summit.name,
        firstDay: getFirstDay(outing),
        lastDay: getLastDay(outing),
        outcome: outing.outcome ?? undefined,
        packedItemIds: [...(packings[index]?.packedIds ?? [])],
      })),
    [outings, packings],
  );
}
