import { getGearWarning, type GearItem, type WarningDates } from '@/features/gear';

import { buildImportRows, type ImportRow } from './importPlan';
import type { ItemChange } from './itemChanges';
import type { SheetItem } from './reader';

export interface ChecklistContext {
  warningDates: WarningDates;
  /** The inventory items that are on the checklist. */
  listedIds: ReadonlySet<string>;
}

/**
 * Matches the lines of a list with owned items by name, and with `shouldMatchTypes` also by type.
 * What a line needs beyond the owned quantity becomes a row of its own.
 */
export function buildChecklistRows(
  sources: readonly SheetItem[],
  inventory: readonly GearItem[],
  { warningDates, listedIds }: ChecklistContext,
  shouldMatchTypes: boolean,
): ImportRow[] {
  const itemsWithoutWarning = inventory.filter((item) => !getGearWarning(item, warningDates));
  const preferredItems = [
    ...new Set([
      ...inventory.filter(({ id }) => listedIds.has(id)),
      ...itemsWithoutWarning,
      ...inventory,
    ]),
  ];
  const listedSources = sources.filter(({ quantity }) => quantity > 0);
  const rows = buildImportRows(listedSources, preferredItems, warningDates.today);

  const spareItems = new Set(
    shouldMatchTypes ? preferredItems.filter((item) => !getGearWarning(item, warningDates)) : [],
  );
  for (const { ownedItem } of rows) if (ownedItem) spareItems.delete(ownedItem);
  function takeItemOfType({ fields, events, source }: ImportRow): GearItem | undefined {
    // A line with a history of its own is about one particular item.
    const isParticular =
      source.serialNumber ??
      source.condition ??
      source.manufacturedOn ??
      source.expiresOn ??
      events[0];
    if (fields.gearType === null || isParticular) return undefined;
    const item = [...spareItems].find(({ gearType }) => gearType === fields.gearType);
    if (item) spareItems.delete(item);
    return item;
  }

  return rows.flatMap((row) => {
    const ownedItem = row.ownedItem ?? takeItemOfType(row);
    if (!ownedItem) return row;
    const { source, fields } = row;
    const quantity = source.hasQuantity
      ? Math.min(source.quantity, ownedItem.quantity)
      : ownedItem.quantity;
    const ownedRow = {
      ...row,
      source: { ...source, quantity },
      ownedItem,
      update: row.update && keepSafetyChanges(row.update),
      removal: undefined,
    };
    const missingCount = source.quantity - quantity;
    if (missingCount <= 0) return ownedRow;
    const missingRow = {
      source: { ...source, key: `${source.key}:missing`, quantity: missingCount, wornQuantity: 0 },
      fields: { ...fields, quantity: missingCount },
      events: row.events,
      isTypeStated: row.isTypeStated,
    };
    return [ownedRow, missingRow];
  });
}

/** Someone else's list must not rename or reweigh owned gear, but its warnings count. */
function keepSafetyChanges({ item, fields, events }: ItemChange): ItemChange | undefined {
  const { condition, expiresOn, manufacturedOn } = fields;
  const safetyFields = {
    ...(condition === 'retire' && { condition }),
    ...(expiresOn && { expiresOn }),
    ...(manufacturedOn && { manufacturedOn }),
  };
  const hasChanges = Object.keys(safetyFields).length + events.length > 0;
  return hasChanges ? { item, fields: safetyFields, events } : undefined;
}
