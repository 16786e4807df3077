import { API_LIMITS } from '@/api/limits.gen';
import { GEAR_CATEGORIES, proposeGearType, type GearItem, type NewGearItem } from '@/features/gear';
import { readCategory, type GearCsvItem } from './csv';
import { memoizeByIdentity } from '@/lib/memoize';
import { normalizeSearchText } from '@/lib/text';

/** The API's limit for a `gearType` value. */
const MAX_GEAR_TYPE_LENGTH = API_LIMITS.GearItemCreate.gearType.maxLength;

export interface ImportRow {
  source: GearCsvItem;
  item: Omit<NewGearItem, 'id'>;
  /** The id of the inventory item with the same name and weight. */
  ownedItemId?: string;
}

export interface ImportPlan {
  items: NewGearItem[];
  kitEntries: { gearItemId: string; quantity: number; wornQuantity: number }[];
}

// Both are memoized, because each queued batch changes the inventory and rebuilds the rows.
const getIdentityKey = memoizeByIdentity(
  ({ name, weightG }: { name: string; weightG: number }) =>
    `${String(weightG)} ${normalizeSearchText(name)}`,
);

const proposeItem = memoizeByIdentity((source: GearCsvItem): ImportRow['item'] => {
  const { name, weightG, condition, expiresOn, isConsumable, isWeightEstimated, notes } = source;
  const { categoryText, gearType: statedType } = source;
  const proposedType = statedType === undefined ? proposeGearType(name) : undefined;
  const statedCategory = GEAR_CATEGORIES.find(
    (category) => category === categoryText.toLowerCase(),
  );
  return {
    name,
    weightG,
    condition,
    expiresOn,
    isConsumable,
    isWeightEstimated,
    notes,
    quantity: Math.max(source.quantity, 1),
    gearType: statedType?.slice(0, MAX_GEAR_TYPE_LENGTH) ?? proposedType?.id ?? null,
    category: statedCategory ?? proposedType?.category ?? readCategory(categoryText) ?? 'other',
  };
});

/** Proposes a category and type for each parsed item, and finds those already in `inventory`. */
export function buildImportRows(
  sources: GearCsvItem[],
  inventory: readonly GearItem[],
): ImportRow[] {
  const ownedIdsByKey = new Map<string, string[]>();
  for (const item of inventory) {
    const key = getIdentityKey(item);
    const ownedIds = ownedIdsByKey.get(key) ?? [];
    ownedIds.push(item.id);
    ownedIdsByKey.set(key, ownedIds);
  }
  // Each owned item matches one row, so two equal rows stay two items.
  return sources.map((source) => ({
    source,
    item: proposeItem(source),
    ownedItemId: ownedIdsByKey.get(getIdentityKey(source))?.pop(),
  }));
}

/** Returns the items to create, and kit entries for every row whose quantity is not 0. */
export function buildImportPlan(
  rows: ImportRow[],
  { shouldSkipOwned, createId }: { shouldSkipOwned: boolean; createId: () => string },
): ImportPlan {
  const plan: ImportPlan = { items: [], kitEntries: [] };
  for (const { source, item, ownedItemId } of rows) {
    const reusedId = shouldSkipOwned ? ownedItemId : undefined;
    const gearItemId = reusedId ?? createId();
    if (reusedId === undefined) plan.items.push({ ...item, id: gearItemId });
    const { quantity, wornQuantity } = source;
    if (quantity > 0) plan.kitEntries.push({ gearItemId, quantity, wornQuantity });
  }
  return plan;
}
