import type { GearType, NewGearItem } from '@/features/gear';

import type { Acquisition, ChecklistItem, Entry, UnownedItem } from './types';

/** Returns the entries that are neither owned nor packed. */
export function listEntriesToGet<Row extends Entry>(
  entries: readonly Row[],
  packedIds: ReadonlySet<string>,
): Row[] {
  return entries.filter(({ item, gearItemId }) => item.acquisition && !packedIds.has(gearItemId));
}

type ItemDescription = Omit<UnownedItem, 'acquisition' | 'isWeightEstimated'> & {
  isWeightEstimated?: boolean;
};

export function toUnownedItem(item: ItemDescription, acquisition: Acquisition): UnownedItem {
  const { name, category, weightG, gearType, isConsumable, isWeightEstimated = false } = item;
  return { acquisition, name, category, weightG, gearType, isConsumable, isWeightEstimated };
}

/** Returns undefined for owned gear. */
export function findUnownedItem(item: ChecklistItem): UnownedItem | undefined {
  return item.acquisition && toUnownedItem(item, item.acquisition);
}

/** Returns an item with the type's typical weight, marked as an estimate. */
export function createUnownedItemFromType(
  gearType: GearType,
  acquisition: Acquisition,
): UnownedItem {
  return toUnownedItem(
    { ...gearType, gearType: gearType.id, isWeightEstimated: true },
    acquisition,
  );
}

/** Returns the inventory item for a bought entry. It takes the entry's id, which links the two. */
export function toInventoryItem({ gearItemId, quantity, item }: Entry): NewGearItem {
  const { acquisition, ...fields } = toUnownedItem(item, 'buy');
  return { ...fields, id: gearItemId, quantity, condition: 'good', expiresOn: null, notes: '' };
}
