import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { findGearType, getGearType, type GearItem, type GearType } from '@/features/gear';
import type { Outing, RequiredGear } from '@/features/outings';
import { isDeepEqual } from '@/lib/isDeepEqual';

import { getRequiredQuantity, listUsualEssentials } from './essentials';
import type { ChecklistPlan, PlannedEntry } from './plan';

/** How far the party covers one required type. */
export interface RequiredGearStatus {
  required: RequiredGear;
  gearType: GearType;
  isCovered: boolean;
  /** The quantity without a warning among the team's entries. */
  teamQuantity: number;
  /** Of personal gear: who lists enough of it. Guests have no list, and are in neither. */
  coveredUserIds: string[];
  missingUserIds: string[];
}

function listCountedTypes({ gearType, alternativeGearTypes = [] }: RequiredGear): string[] {
  return [gearType, ...alternativeGearTypes];
}

function sumQuantities(
  entries: readonly Pick<PlannedEntry, 'item' | 'quantity' | 'warning'>[],
  required: RequiredGear,
): number {
  const gearTypes = listCountedTypes(required);
  return entries
    .filter(({ item, warning }) => !warning && gearTypes.includes(item.gearType ?? ''))
    .reduce((sum, entry) => sum + entry.quantity, 0);
}

/** Reports whether whoever has `covered` also has `required`, which may be a later, unsent version. */
function satisfiesRequirement(covered: RequiredGear, required: RequiredGear): boolean {
  const gearTypes = listCountedTypes(required);
  return (
    covered.quantity >= required.quantity &&
    listCountedTypes(covered).every((gearType) => gearTypes.includes(gearType))
  );
}

/** The user's own coverage comes from their checklist, and the partners' from the server. */
export function listRequiredGearStatuses(plan: ChecklistPlan): RequiredGearStatus[] {
  const teamEntries = [...plan.entries.filter((entry) => entry.isTeam), ...plan.partnerEntries];
  const partners = plan.partners.filter((partner) => !partner.isGuest);
  const userIds = [plan.userId, ...partners.map((partner) => partner.user.id)];
  return (plan.outing.requiredGear ?? []).flatMap((required): RequiredGearStatus[] => {
    const gearType = findGearType(required.gearType);
    if (!gearType) return [];
    const teamQuantity = sumQuantities(teamEntries, required);
    const status = { required, gearType, teamQuantity, coveredUserIds: [], missingUserIds: [] };
    if (required.isTeam) return [{ ...status, isCovered: teamQuantity >= required.quantity }];

    const coveredUserIds = [
      ...(sumQuantities(plan.entries, required) >= required.quantity ? [plan.userId] : []),
      ...partners
        .filter(({ coveredGear }) =>
          coveredGear?.some((covered) => satisfiesRequirement(covered, required)),
        )
        .map((partner) => partner.user.id),
    ];
    const missingUserIds = userIds.filter((userId) => !coveredUserIds.includes(userId));
    return [{ ...status, coveredUserIds, missingUserIds, isCovered: missingUserIds.length === 0 }];
  });
}

export function createRequiredGear({ id, isTeam }: GearType, quantity = 1): RequiredGear {
  return { gearType: id, quantity, isTeam };
}

export function listSuggestedRequiredGear(outing: Outing): RequiredGear[] {
  return listUsualEssentials(outing).map((essential) => {
    const [gearType, ...alternativeGearTypes] = essential.gearTypes;
    return {
      ...createRequiredGear(
        getGearType(gearType),
        getRequiredQuantity(essential, outing.participantCount),
      ),
      isTeam: essential.isTeam ?? false,
      ...(alternativeGearTypes.length > 0 && { alternativeGearTypes }),
    };
  });
}

/** Returns one row for each type among a kit's `items`. An item without a type is left out. */
export function listKitRequiredGear(
  items: readonly Pick<GearItem, 'gearType' | 'quantity'>[],
): RequiredGear[] {
  const quantities = new Map<GearType, number>();
  for (const item of items) {
    const gearType = findGearType(item.gearType);
    if (gearType) quantities.set(gearType, (quantities.get(gearType) ?? 0) + item.quantity);
  }
  return [...quantities].map(([gearType, quantity]) =>
    createRequiredGear(gearType, Math.min(quantity, API_LIMITS.RequiredGear.quantity.maximum)),
  );
}

/** Returns the `additions` whose type is not among `items`, or has a quantity of 0 there. */
export function selectUnlistedGear(
  items: readonly RequiredGear[],
  additions: readonly RequiredGear[],
): RequiredGear[] {
  return additions.filter(
    ({ gearType }) => !items.some((item) => item.gearType === gearType && item.quantity > 0),
  );
}

/** Returns how `editedItems` differ from `storedItems`. A quantity of 0 removes a type. */
export function getRequiredGearChanges(
  storedItems: readonly RequiredGear[],
  editedItems: readonly RequiredGear[],
): Schemas['RequiredGearPatch'] {
  return {
    changedItems: editedItems.filter(
      (item) => item.quantity > 0 && !storedItems.some((stored) => isDeepEqual(stored, item)),
    ),
    removedGearTypes: storedItems
      .map((stored) => stored.gearType)
      .filter((gearType) =>
        editedItems.some((item) => item.gearType === gearType && item.quantity === 0),
      ),
  };
}
