import { findGearType, type GearTypeId } from '@/features/gear';
import {
  getConditions,
  getOutingDifficulty,
  type Outing,
  type RequiredGear,
} from '@/features/outings';

import { ESSENTIALS, type Essential, type Trip } from './essentialsTable';

export type { Essential };

/** Returns the outing's required gear, then the usual essentials that it does not replace. */
export function listEssentials(outing: Outing): Essential[] {
  const usualEssentials = listUsualEssentials(outing);
  const requiredEssentials = (outing.requiredGear ?? []).flatMap(
    (required) => toEssential(required, usualEssentials) ?? [],
  );
  const requiredIds = requiredEssentials.map(getEssentialId);
  return [
    ...requiredEssentials,
    ...usualEssentials.filter((essential) => !requiredIds.includes(getEssentialId(essential))),
  ];
}

/** Returns undefined for a type that the catalog lacks. */
function toEssential(required: RequiredGear, usualEssentials: Essential[]): Essential | undefined {
  const { gearType, alternativeGearTypes = [], quantity, isTeam } = required;
  const id = findGearType(gearType)?.id;
  if (!id) return undefined;
  return {
    gearTypes: [id, ...alternativeGearTypes.flatMap((type) => findGearType(type)?.id ?? [])],
    isNeeded: () => true,
    reason: isTeam ? 'Required for the party' : 'Required of everyone',
    isTeam,
    isWorn: usualEssentials.find((essential) => getEssentialId(essential) === id)?.isWorn,
    isRequired: true,
    minimumQuantity: quantity,
  };
}

/** Returns what the outing's activity, grade and conditions call for. */
export function listUsualEssentials(outing: Outing): Essential[] {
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
