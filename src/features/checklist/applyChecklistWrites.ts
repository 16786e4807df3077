import { isWriteOf, PendingView, type QueuedWrite } from '@/sync';

import { applyDismissal, applyEntryChanges, getEntryId, listImpliedTicks } from './entries';
import type { Entry } from './types';
import {
  addEntriesWrite,
  putEntryWrite,
  removeEntriesWrite,
  removeEntryWrite,
  setDismissedWrite,
  setOutcomesWrite,
  setPackedWrite,
  unpackAllWrite,
  updateEntryWrite,
} from './writes';

export interface Packing {
  packedIds: ReadonlySet<string>;
  /** Entries whose tick or untick is unsent. */
  pendingIds: ReadonlySet<string>;
}

/** Returns one outing's entries as they will be once its `writes` are acknowledged. */
export function applyEntryWrites(
  cachedEntries: readonly Entry[],
  writes: readonly QueuedWrite[],
): PendingView<Entry> {
  const view = new PendingView(cachedEntries, getEntryId);
  for (const write of writes) {
    if (isWriteOf(write, addEntriesWrite)) {
      for (const entry of write.payload.entries) view.addRow(entry);
    } else if (isWriteOf(write, putEntryWrite)) {
      const { outingId, name, packed, ...entry } = write.payload;
      view.setRow(entry);
    } else if (isWriteOf(write, updateEntryWrite)) {
      const { gearItemId, changes } = write.payload;
      view.updateRow(gearItemId, (entry) => applyEntryChanges(entry, changes));
    } else if (isWriteOf(write, removeEntryWrite)) {
      view.removeRow(write.payload.gearItemId);
    } else if (isWriteOf(write, removeEntriesWrite)) {
      for (const { gearItemId } of write.payload.entries) view.removeRow(gearItemId);
    } else if (isWriteOf(write, setOutcomesWrite)) {
      for (const { gearItemId, outcome } of write.payload.reports) {
        view.updateRow(gearItemId, (entry) => ({ ...entry, outcome }));
      }
    }
  }
  return view;
}

/** Returns one outing's ticks as they will be once its `writes` are acknowledged. */
export function applyPackingWrites(
  cachedPackedIds: readonly string[],
  writes: readonly QueuedWrite[],
): Packing {
  const packedIds = new Set(cachedPackedIds);
  const pendingIds = new Set<string>();

  function setPacked(gearItemId: string, packed: boolean): void {
    if (packed) packedIds.add(gearItemId);
    else packedIds.delete(gearItemId);
    pendingIds.add(gearItemId);
  }

  for (const write of writes) {
    if (isWriteOf(write, setPackedWrite) || isWriteOf(write, putEntryWrite)) {
      setPacked(write.payload.gearItemId, write.payload.packed);
    } else if (isWriteOf(write, removeEntryWrite)) {
      setPacked(write.payload.gearItemId, false);
    } else if (isWriteOf(write, removeEntriesWrite)) {
      for (const { gearItemId } of write.payload.entries) setPacked(gearItemId, false);
    } else if (isWriteOf(write, setOutcomesWrite)) {
      for (const { gearItemId, packed } of listImpliedTicks(write.payload.reports))
        setPacked(gearItemId, packed);
    } else if (isWriteOf(write, unpackAllWrite)) {
      for (const gearItemId of [...packedIds]) setPacked(gearItemId, false);
    }
  }
  return { packedIds, pendingIds };
}

/** Returns one outing's dismissed essentials as they will be once its `writes` are acknowledged. */
export function applyDismissalWrites(
  cachedIds: string[],
  writes: readonly QueuedWrite[],
): string[] {
  return writes.reduce(
    (ids, write) =>
      isWriteOf(write, setDismissedWrite) ? applyDismissal(ids, write.payload) : ids,
    cachedIds,
  );
}
