import { hasEstimate, sumWeight, type GearItem } from '@/features/gear';
import { getRowId, isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import { applyKitPatch, createKit } from './kitChanges';
import type { Kit, KitEntry } from './types';
import { createKitWrite, deleteKitWrite, updateKitWrite } from './writes';

/** An inventory item, with the quantities that a kit gives it. */
export type KitItem = GearItem & Pick<KitEntry, 'wornQuantity'>;

export interface KitSummary extends Kit {
  items: KitItem[];
  weightG: number;
  isWeightEstimated: boolean;
  isPending: boolean;
}

/** Joins `entries` with the inventory, and drops those whose item is not in it. */
export function getKitItems(
  entries: readonly KitEntry[],
  itemsById: ReadonlyMap<string, GearItem>,
): KitItem[] {
  return entries.flatMap(({ gearItemId, quantity, wornQuantity }) => {
    const item = itemsById.get(gearItemId);
    return item ? [{ ...item, quantity, wornQuantity }] : [];
  });
}

/** Returns the kits in name order, as they will be once `writes` are acknowledged. */
export function summarizeKits(
  cachedKits: readonly Kit[],
  writes: readonly QueuedWrite[],
  itemsById: ReadonlyMap<string, GearItem>,
): KitSummary[] {
  const view = new PendingView(cachedKits, getRowId);
  for (const write of writes) {
    if (isWriteOf(write, createKitWrite)) {
      view.addRow(createKit(write.payload));
    } else if (isWriteOf(write, updateKitWrite)) {
      view.updateRow(write.payload.id, (kit) => applyKitPatch(kit, write.payload.changes));
    } else if (isWriteOf(write, deleteKitWrite)) {
      view.removeRow(write.payload.id);
    }
  }
  return view.rows
    .map(({ id, name, entries }) => {
      const items = getKitItems(entries, itemsById);
      return {
        id,
        name,
        entries: entries.filter((entry) => itemsById.has(entry.gearItemId)),
        items,
        weightG: sumWeight(items),
        isWeightEstimated: hasEstimate(items),
        isPending: view.pendingKeys.has(id),
      };
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}
