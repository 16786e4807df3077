import { memoizeByIdentity } from '@/lib/memoize';
import { getRowId, isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import type { GearItem, NewGearItem } from './types';
import {
  createGearItemsWrite,
  createGearItemWrite,
  deleteGearItemWrite,
  updateGearItemWrite,
} from './writes';

export interface Inventory {
  items: GearItem[];
  itemsById: ReadonlyMap<string, GearItem>;
  /** Items with unsent changes. */
  pendingIds: ReadonlySet<string>;
  /** Items deleted on this phone, sent or not. */
  deletedIds: ReadonlySet<string>;
}

// An unsent item keeps its identity, and with it its memoized sort key, search text and row.
const toGearItem = memoizeByIdentity((item: NewGearItem): GearItem => ({
  ...item,
  completedOutingCount: 0,
}));

/** Returns the inventory as it will be once `writes` are acknowledged. */
export function applyGearWrites(
  cachedItems: readonly GearItem[],
  cachedDeletedIds: readonly string[],
  writes: readonly QueuedWrite[],
): Inventory {
  const view = new PendingView(cachedItems, getRowId);
  const deletedIds = new Set(cachedDeletedIds);
  for (const write of writes) {
    if (isWriteOf(write, createGearItemWrite)) {
      view.addRow(toGearItem(write.payload));
    } else if (isWriteOf(write, createGearItemsWrite)) {
      for (const item of write.payload.items) view.addRow(toGearItem(item));
    } else if (isWriteOf(write, updateGearItemWrite)) {
      view.updateRow(write.payload.id, (item) => ({ ...item, ...write.payload.changes }));
    } else if (isWriteOf(write, deleteGearItemWrite)) {
      view.removeRow(write.payload.id);
      deletedIds.add(write.payload.id);
    }
  }
  const items = view.rows;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return { items, itemsById, pendingIds: view.pendingKeys, deletedIds };
}
