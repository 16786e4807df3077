import { getGearType, getGearWarning, hasNotedIncident, type GearItem } from '@/features/gear';

import { getEssentialId, getRequiredQuantity, listEssentials, type Essential } from './essentials';
import type { ChecklistPlan, PlannedEntry } from './plan';
import type { ChecklistItem } from './types';

/** An essential that is not satisfied, and how the user can satisfy it. */
export interface Suggestion {
  essential: Essential;
  /** The owned item to list. Undefined when the user has no spare item without a warning. */
  item: GearItem | undefined;
  /** The quantity that the entry should have. */
  quantity: number;
  /** How many items without a warning already count toward the essential. */
  coveredQuantity: number;
  /** True when the user owns an item of the type, which has a warning or is already counted. */
  isTypeOwned: boolean;
}

export interface SuggestionReport {
  suggestions: Suggestion[];
  essentialCount: number;
  satisfiedCount: number;
}

type CountedEntry = Pick<PlannedEntry, 'gearItemId' | 'item' | 'quantity' | 'warning'>;

function getTypeIndex(essential: Essential, item: Pick<ChecklistItem, 'gearType'>): number {
  return essential.gearTypes.findIndex((gearType) => gearType === item.gearType);
}

export function compareByPreference(first: GearItem, second: GearItem): number {
  return (
    Number(hasNotedIncident(first)) - Number(hasNotedIncident(second)) ||
    second.completedOutingCount - first.completedOutingCount ||
    first.weightG - second.weightG
  );
}

/** Returns the suggestion for `essential`, or undefined when `countedEntries` satisfy it. */
function buildSuggestion(
  essential: Essential,
  countedEntries: readonly CountedEntry[],
  plan: ChecklistPlan,
  inventoryItems: readonly GearItem[],
): Suggestion | undefined {
  const coveringEntries = countedEntries.filter(
    (entry) => !entry.warning && getTypeIndex(essential, entry.item) >= 0,
  );
  const coveredQuantity = coveringEntries.reduce((sum, entry) => sum + entry.quantity, 0);
  const shortfall = getRequiredQuantity(essential, plan.outing.participantCount) - coveredQuantity;
  if (shortfall <= 0) return undefined;

  const getQuantityIn = (entries: readonly CountedEntry[], item: GearItem): number =>
    entries.find((entry) => entry.gearItemId === item.id)?.quantity ?? 0;
  const ownedItems = inventoryItems.filter((item) => getTypeIndex(essential, item) >= 0);
  const [item] = ownedItems
    .filter((owned) => !getGearWarning(owned, plan.warningDates))
    .filter((owned) => owned.quantity > getQuantityIn(coveringEntries, owned))
    .sort(
      (first, second) =>
        getQuantityIn(plan.entries, second) - getQuantityIn(plan.entries, first) ||
        getTypeIndex(essential, first) - getTypeIndex(essential, second) ||
        compareByPreference(first, second),
    );

  const usualQuantity = coveredQuantity > 0 ? 0 : getGearType(getEssentialId(essential)).quantity;
  const addedQuantity = Math.max(shortfall, usualQuantity);
  const suggestion = { essential, item, coveredQuantity, isTypeOwned: ownedItems.length > 0 };
  if (!item) return { ...suggestion, quantity: addedQuantity };
  const neededQuantity = item.isConsumable
    ? item.quantity
    : Math.min(item.quantity, getQuantityIn(coveringEntries, item) + addedQuantity);
  return { ...suggestion, quantity: Math.max(neededQuantity, getQuantityIn(plan.entries, item)) };
}

/** Compares the user's checklist with the outing's essentials. Gear with a warning counts for nothing. */
export function buildSuggestionReport(
  plan: ChecklistPlan,
  inventoryItems: readonly GearItem[],
): SuggestionReport {
  const essentials = listEssentials(plan.outing);
  const sharedEntries = [...plan.entries, ...plan.partnerEntries];
  const gaps = essentials.flatMap(
    (essential) =>
      buildSuggestion(
        essential,
        essential.isTeam ? sharedEntries : plan.entries,
        plan,
        inventoryItems,
      ) ?? [],
  );
  return {
    // One item can satisfy two essentials, and is suggested once.
    suggestions: gaps.filter(
      ({ item }, index) => !item || gaps.findIndex((gap) => gap.item === item) === index,
    ),
    essentialCount: essentials.length,
    satisfiedCount: essentials.length - gaps.length,
  };
}

/** Returns the team essentials that team entries do not cover, which are the same for every member. */
export function listMissingTeamGear(
  plan: ChecklistPlan,
  inventoryItems: readonly GearItem[],
): Suggestion[] {
  const teamEntries = [...plan.entries.filter((entry) => entry.isTeam), ...plan.partnerEntries];
  return listEssentials(plan.outing)
    .filter((essential) => essential.isTeam)
    .flatMap((essential) => buildSuggestion(essential, teamEntries, plan, inventoryItems) ?? []);
}
