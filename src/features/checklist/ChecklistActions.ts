import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { showErrorToast } from '@/components/query';
import { showToast } from '@/components/ui';
import {
  createGearItemsWrite,
  createGearItemWrite,
  createItemFromType,
  deleteGearItemsWrite,
  getGearType,
  splitEntryQuantities,
  type GearItem,
  type ItemSplit,
} from '@/features/gear';
import { playHaptic } from '@/lib/haptics';
import { formatCount } from '@/lib/text';
import { useWriteQueue, type WriteDefinition, type WriteQueue } from '@/sync';

import { createUnownedItemFromType, toInventoryItem } from './acquisition';
import { getChecklistQuery } from './api';
import { applyPackingWrites } from './applyChecklistWrites';
import { createEntry, createUnownedEntry, MAX_ENTRY_COUNT } from './entries';
import { getEssentialId } from './essentials';
import { getCarrierId, type ChecklistPlan } from './plan';
import type { Suggestion } from './suggestions';
import type { Acquisition, Entry, EntryChanges } from './types';
import {
  addEntriesWrite,
  filterByOuting,
  putEntryWrite,
  removeEntriesWrite,
  removeEntryWrite,
  setPackedWrite,
  unpackAllWrite,
  updateEntryWrite,
  type EntryPayload,
} from './writes';

/** The edits of one checklist. Each is queued, so it shows at once and needs no network. */
export class ChecklistActions {
  constructor(
    private readonly plan: ChecklistPlan,
    private readonly queue: WriteQueue,
    private readonly queryClient: QueryClient,
  ) {}

  /** Reads the current ticks without subscribing to them. */
  getPackedIds(): ReadonlySet<string> {
    const { outing } = this.plan;
    const cached = this.queryClient.getQueryData(getChecklistQuery(outing.id).queryKey);
    const writes = this.queue.state.getState().writes.filter((write) => !write.failure);
    return applyPackingWrites(cached?.packedIds ?? [], filterByOuting(writes, outing.id)).packedIds;
  }

  setPacked(entry: Entry, packed: boolean): void {
    this.enqueue(setPackedWrite, { ...this.getEntryPayload(entry), packed });
    const packedIds = this.getPackedIds();
    const isComplete = this.plan.entries.every(({ gearItemId }) => packedIds.has(gearItemId));
    playHaptic(isComplete ? 'success' : 'tick');
  }

  unpackAll(): void {
    this.enqueue(unpackAllWrite, { outingId: this.plan.outing.id });
  }

  /** Adds the entries that are not listed yet, in one request, and offers Undo, which calls `onUndo` too. */
  addEntries(entries: readonly Entry[], onUndo?: () => void): void {
    const newEntries = this.selectUnlisted(entries);
    if (newEntries.length === 0) {
      showToast({ message: 'Nothing new to add to your list' });
    } else if (this.checkCapacity(newEntries.length)) {
      const undoAddition = this.queueAddition(newEntries);
      this.offerUndo(newEntries.length, () => {
        undoAddition();
        onUndo?.();
      });
    }
  }

  updateEntry(entry: Entry, changes: EntryChanges): void {
    this.enqueue(updateEntryWrite, { ...this.getEntryPayload(entry), changes });
  }

  removeEntry(entry: Entry): void {
    const wasPacked = this.getPackedIds().has(entry.gearItemId);
    this.enqueue(removeEntryWrite, this.getEntryPayload(entry));
    showToast({
      message: `Removed ${entry.item.name}`,
      actionLabel: 'Undo',
      onAction: () => this.putEntry(entry, wasPacked),
    });
  }

  /** Lists `item`, unticked, with the role that `entry` had. */
  replaceEntry(entry: Entry, item: GearItem): void {
    const wasPacked = this.getPackedIds().has(entry.gearItemId);
    const { wornQuantity, isTeam, carrierId } = entry;
    const quantity = Math.min(entry.quantity, item.quantity);
    const replacement = createEntry(item, { quantity, wornQuantity, isTeam, carrierId });
    this.enqueue(removeEntryWrite, this.getEntryPayload(entry));
    this.putEntry(replacement, false);
    showToast({
      message: `Replaced with ${item.name}`,
      actionLabel: 'Undo',
      onAction: () => {
        this.enqueue(removeEntryWrite, this.getEntryPayload(replacement));
        this.putEntry(entry, wasPacked);
      },
    });
  }

  /** Lists the new item of `split` for the quantity that its source no longer has. */
  splitEntry(split: ItemSplit): void {
    const entry = this.plan.entries.find(({ gearItemId }) => gearItemId === split.sourceId);
    const quantities = entry && splitEntryQuantities(entry, split);
    if (!quantities) return;
    const { isTeam, carrierId } = entry;
    const newEntry = createEntry(split.newItem, { ...quantities.moved, isTeam, carrierId });
    this.putEntry(newEntry, this.getPackedIds().has(entry.gearItemId));
    this.updateEntry(entry, quantities.kept);
  }

  /** Creates the inventory item of a bought entry. The toast's action calls `onEdit`. */
  moveToInventory(entry: Entry, onEdit?: () => void): void {
    const message = `${entry.item.name} is now in your gear`;
    this.queue
      .submit(createGearItemWrite, toInventoryItem(entry))
      .then(() =>
        showToast({ message, ...(onEdit && { actionLabel: 'Add details', onAction: onEdit }) }),
      )
      .catch(showErrorToast);
  }

  /** Is `acceptSuggestions` with a toast that offers Undo. */
  acceptAllSuggestions(suggestions: readonly Suggestion[]): void {
    const undo = this.acceptSuggestions(suggestions);
    if (undo) this.offerUndo(suggestions.length, undo);
  }

  /**
   * Lists the suggested items. One that is not owned gets its type's typical weight, and joins the
   * inventory unless `acquisition` is given. Returns what reverts that, unless the list is full.
   */
  acceptSuggestions(
    suggestions: readonly Suggestion[],
    acquisition?: Acquisition,
  ): (() => void) | undefined {
    const choices = suggestions.map(({ essential, item, quantity }) => {
      const changes = {
        quantity,
        isTeam: essential.isTeam ?? false,
        wornQuantity: essential.isWorn ? 1 : 0,
      };
      if (item) return { entry: createEntry(item, changes) };
      const gearType = getGearType(getEssentialId(essential));
      if (acquisition) {
        return {
          entry: createUnownedEntry(createUnownedItemFromType(gearType, acquisition), changes),
        };
      }
      const newItem = createItemFromType(gearType, quantity);
      return { entry: createEntry(newItem, changes), newItem };
    });
    const entries = choices.map(({ entry }) => entry);
    const newEntries = this.selectUnlisted(entries);
    if (!this.checkCapacity(newEntries.length)) return undefined;

    const items = choices.flatMap(({ newItem }) => newItem ?? []);
    if (items.length > 0) this.enqueue(createGearItemsWrite, { items });
    for (const entry of entries.filter((candidate) => !newEntries.includes(candidate))) {
      this.updateEntry(entry, { quantity: entry.quantity, ...(entry.isTeam && { isTeam: true }) });
    }
    const undoAddition = newEntries.length > 0 ? this.queueAddition(newEntries) : undefined;
    playHaptic('selection');

    const raisedEntries = this.plan.entries.filter((listed) =>
      entries.some((entry) => entry.gearItemId === listed.gearItemId),
    );
    return () => {
      undoAddition?.();
      if (items.length > 0) this.enqueue(deleteGearItemsWrite, { items });
      for (const entry of raisedEntries) {
        this.updateEntry(entry, { quantity: entry.quantity, isTeam: entry.isTeam });
      }
    };
  }

  /**
   * Adds `entries`, and returns the function that takes that back. It discards an unsent addition,
   * because a removal would also take an entry that another phone has listed.
   */
  private queueAddition(entries: Entry[]): () => void {
    const outingId = this.plan.outing.id;
    const payload = { outingId, entries };
    this.enqueue(addEntriesWrite, payload);
    const undoAddition = async (): Promise<void> => {
      // A later write, such as a tick, would be refused without the addition.
      const lastWrite = filterByOuting(this.queue.state.getState().writes, outingId).at(-1);
      if (lastWrite?.payload === payload && (await this.queue.discardUnattempted(lastWrite.id)))
        return;
      await this.queue.enqueue(removeEntriesWrite, {
        outingId,
        entries: entries.map((entry) => this.getEntryPayload(entry)),
      });
    };
    return () => {
      undoAddition().catch(showErrorToast);
    };
  }

  private offerUndo(addedCount: number, undo: () => void): void {
    const message = `Added ${formatCount(addedCount, 'item')}`;
    showToast({ message, actionLabel: 'Undo', onAction: undo });
  }

  private putEntry(entry: Entry, packed: boolean): void {
    const { quantity, wornQuantity, isTeam, item } = entry;
    const carrierId = getCarrierId(this.plan, entry);
    const fields = { quantity, wornQuantity, isTeam, carrierId, item, packed };
    this.enqueue(putEntryWrite, { ...this.getEntryPayload(entry), ...fields });
  }

  private selectUnlisted(entries: readonly Entry[]): Entry[] {
    return entries.filter((entry) => !this.plan.listedIds.has(entry.gearItemId));
  }

  /** Reports whether `addedCount` more entries fit, and tells the user if they do not. */
  private checkCapacity(addedCount: number): boolean {
    const hasCapacity = this.plan.entries.length + addedCount <= MAX_ENTRY_COUNT;
    if (!hasCapacity) {
      showToast({ message: `A checklist can hold up to ${formatCount(MAX_ENTRY_COUNT, 'item')}.` });
    }
    return hasCapacity;
  }

  private getEntryPayload({ gearItemId, item }: Entry): EntryPayload {
    return { outingId: this.plan.outing.id, gearItemId, name: item.name };
  }

  private enqueue<Payload>(definition: WriteDefinition<Payload>, payload: NoInfer<Payload>): void {
    this.queue.enqueue(definition, payload).catch(showErrorToast);
  }
}

export function useChecklistActions(plan: ChecklistPlan): ChecklistActions {
  const queue = useWriteQueue();
  const queryClient = useQueryClient();
  return useMemo(() => new ChecklistActions(plan, queue, queryClient), [plan, queue, queryClient]);
}
