import { getRowId, isWriteOf, PendingView, upsertRows, type QueuedWrite } from '@/sync';

import { applyEventEffects } from './incidents';
import { applyChanges, applyItemRevert, applyItemUpdate } from './itemUpdates';
import { toGearItem } from './toGearItem';
import type { GearEvent, GearItem } from './types';
import {
  addGearEventWrite,
  createGearItemsWrite,
  createGearItemWrite,
  deleteGearEventWrite,
  deleteGearItemsWrite,
  deleteGearItemWrite,
  revertGearItemsWrite,
  updateGearItemsWrite,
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

function removeEvent(item: GearItem, eventId: string): GearItem {
  return { ...item, events: item.events?.filter(({ id }) => id !== eventId) };
}

function addEvent(item: GearItem, event: GearEvent): GearItem {
  return { ...item, events: upsertRows(item.events ?? [], [event], getRowId) };
}

/** Returns the inventory as it will be once `writes` are acknowledged. */
export function applyGearWrites(
  cachedItems: readonly GearItem[],
  cachedDeletedIds: readonly string[],
  writes: readonly QueuedWrite[],
): Inventory {
  const view = new PendingView(cachedItems, getRowId);
  const deletedIds = new Set(cachedDeletedIds);
  // A server restored from a backup has a deleted item again.
  for (const { id } of cachedItems) deletedIds.delete(id);
  const removeItem = ({ id }: { id: string }): void => {
    view.removeRow(id);
    deletedIds.add(id);
  };
  for (const write of writes) {
    if (isWriteOf(write, createGearItemWrite)) {
      view.addRow(toGearItem(write.payload));
    } else if (isWriteOf(write, createGearItemsWrite)) {
      for (const item of write.payload.items) view.addRow(toGearItem(item));
    } else if (isWriteOf(write, updateGearItemWrite)) {
      view.updateRow(write.payload.id, (item) => applyChanges(item, write.payload.changes));
    } else if (isWriteOf(write, updateGearItemsWrite)) {
      for (const update of write.payload.updates) {
        view.updateRow(update.id, (item) => applyItemUpdate(item, update));
      }
    } else if (isWriteOf(write, revertGearItemsWrite)) {
      for (const revert of write.payload.reverts) {
        view.updateRow(revert.id, (item) => applyItemRevert(item, revert));
      }
    } else if (isWriteOf(write, addGearEventWrite)) {
      view.updateRow(write.payload.id, (item) => addEvent(item, write.payload.event));
    } else if (isWriteOf(write, deleteGearEventWrite)) {
      view.updateRow(write.payload.id, (item) => removeEvent(item, write.payload.eventId));
    } else if (isWriteOf(write, deleteGearItemWrite)) {
      removeItem(write.payload);
    } else if (isWriteOf(write, deleteGearItemsWrite)) {
      write.payload.items.forEach(removeItem);
    }
  }
  const items = view.rows.map((item) =>
    view.pendingKeys.has(item.id) ? applyEventEffects(item) : item,
  );
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return { items, itemsById, pendingIds: view.pendingKeys, deletedIds };
}
