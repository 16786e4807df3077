import { API_LIMITS } from '@/api/limits.gen';
import {
  createGearItemsWrite,
  deleteGearItemsWrite,
  GEAR_LIMITS,
  revertGearItemsWrite,
  updateGearItemsWrite,
  type GearItem,
  type NewGearItem,
} from '@/features/gear';
import {
  createKitWrite,
  deleteKitWrite,
  getKitPatch,
  updateKitWrite,
  type KitSummary,
} from '@/features/kits';
import { hasChanges } from '@/lib/forms';
import { createId } from '@/lib/id';
import { formatCount } from '@/lib/text';
import type { WriteQueue } from '@/sync';

import type { ImportPlan } from './importPlan';
import { splitUpdates, type ReversibleUpdate } from './reversibleUpdates';

export interface QueuedUpdates {
  updates: ReversibleUpdate[];
  writeIds: string[];
}

/** What an import queued, as its Undo needs it. */
export interface QueuedImport {
  addedItems: NewGearItem[];
  /** The changes that gave an owned item a warning or brought one forward. */
  warnings: QueuedUpdates;
  /** The other changes to owned items. */
  edits: QueuedUpdates;
  undoKit?: () => Promise<unknown>;
}

/** Queues all batches in one turn, so that the screens render once. Resolves with the write ids. */
function enqueueBatches<Row>(
  rows: Row[],
  batchSize: number,
  enqueueBatch: (batch: Row[]) => Promise<string>,
): Promise<string[]> {
  return Promise.all(
    Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
      enqueueBatch(rows.slice(index * batchSize, (index + 1) * batchSize)),
    ),
  );
}

/** `inventory` is the one that `updates` were compared with. */
export async function queueItems(
  writeQueue: WriteQueue,
  { items, updates }: Pick<ImportPlan, 'items' | 'updates'>,
  inventory: readonly GearItem[],
): Promise<QueuedImport> {
  await enqueueBatches(items, API_LIMITS.GearItemBatchCreate.items.maxItems, (batch) =>
    writeQueue.enqueue(createGearItemsWrite, { items: batch }),
  );
  // Warnings have writes of their own, so that Undo can discard the others and keep them.
  const { warnings, edits } = splitUpdates(updates, inventory);
  return {
    addedItems: items,
    warnings: await queueUpdates(writeQueue, warnings),
    edits: await queueUpdates(writeQueue, edits),
  };
}

async function queueUpdates(
  writeQueue: WriteQueue,
  updates: ReversibleUpdate[],
): Promise<QueuedUpdates> {
  const writeIds = await enqueueBatches(
    updates,
    API_LIMITS.GearItemBatchUpdate.updates.maxItems,
    (batch) =>
      writeQueue.enqueue(updateGearItemsWrite, { updates: batch.map(({ update }) => update) }),
  );
  return { updates, writeIds };
}

/**
 * Saves `entries` as the kit `name`, in place of the entries of `existingKit`. Resolves with the
 * function that takes that back, unless nothing changed.
 */
export async function queueKit(
  writeQueue: WriteQueue,
  name: string,
  entries: ImportPlan['kitEntries'],
  existingKit: KitSummary | undefined,
): Promise<QueuedImport['undoKit']> {
  if (!existingKit) {
    const id = createId();
    await writeQueue.enqueue(createKitWrite, { id, name, entries });
    return () => writeQueue.enqueue(deleteKitWrite, { id, name });
  }
  const target = { id: existingKit.id, name: existingKit.name };
  const importedKit = { ...target, entries };
  const changes = getKitPatch(existingKit, importedKit);
  if (!hasChanges(changes)) return undefined;
  const writeId = await writeQueue.enqueue(updateKitWrite, { ...target, changes });
  return async () => {
    if (await writeQueue.discardUnattempted(writeId)) return;
    await writeQueue.enqueue(updateKitWrite, {
      ...target,
      changes: {
        ...getKitPatch(importedKit, existingKit),
        expectedEntries: changes.changedEntries ?? [],
      },
    });
    await writeQueue.discard(writeId);
  };
}

/** Takes back an import, except for its `warnings`. */
export async function queueUndo(
  writeQueue: WriteQueue,
  { addedItems, edits, undoKit }: QueuedImport,
): Promise<void> {
  await queueReverts(writeQueue, edits);
  await undoKit?.();
  await enqueueBatches(addedItems, API_LIMITS.GearItemIdList.ids.maxItems, (batch) =>
    writeQueue.enqueue(deleteGearItemsWrite, {
      items: batch.map(({ id, name }) => ({ id, name })),
    }),
  );
}

/**
 * Discards the unsent updates, which could still overwrite another phone's edit. Once one has had a
 * request, the reverts are queued too, because a lost response can hide that it was saved.
 */
export async function queueReverts(
  writeQueue: WriteQueue,
  { updates, writeIds }: QueuedUpdates,
): Promise<void> {
  if (await writeQueue.discardUnattempted(...writeIds)) return;
  await enqueueBatches(updates, API_LIMITS.GearItemBatchRevert.reverts.maxItems, (batch) =>
    writeQueue.enqueue(revertGearItemsWrite, { reverts: batch.map(({ revert }) => revert) }),
  );
  for (const writeId of writeIds) await writeQueue.discard(writeId);
}

export function getInventoryLimitError(ownedCount: number, addedCount: number): string | undefined {
  const freeCount = Math.max(GEAR_LIMITS.itemCount - ownedCount, 0);
  return addedCount > freeCount
    ? `Your inventory has room for ${formatCount(freeCount, 'more item')}. Leave out some rows.`
    : undefined;
}
