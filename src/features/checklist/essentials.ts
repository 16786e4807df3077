import type { GearTypeId } from '@/features/gear';
import { getConditions, getOutingDifficulty, type Outing } from '@/features/outings';

import { ESSENTIALS, type Essential, type Trip } from './essentialsTable';

export type { Essential };

export function listEssentials(outing: Outing): Essential[] {
  return listTripEssentials({
    ...getConditions(outing),
    activityType: outing.activityType,
    difficulty: getOutingDifficulty(outing),
  });
}

/** Returns what `trip` calls for. Of several matching rows with one id, the first applies. */
export function listTripEssentials(trip: Trip): Essential[] {
  const neededRows = ESSENTIALS.filter((essential) => essential.isNeeded(trip));
  const ids = neededRows.map(getEssentialId);
  return neededRows.filter((essential, index) => ids.indexOf(getEssentialId(essential)) === index);
}

/** Unique among the essentials of one outing. */
export function getEssentialId(essential: Essential): GearTypeId {
  return essential.gearTypes[0];
}

export function getRequiredQuantity(essential: Essential, participantCount: number): number {
  const { minimumQuantity = 1, participantsPerItem = Infinity } = essential;
  return Math.max(minimumQuantity, Math.ceil(participantCount / participantsPerItem));
}
