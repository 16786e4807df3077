import { API_LIMITS } from '@/api/limits.gen';
import { createGearItemsWrite, GEAR_LIMITS, updateGearItemsWrite } from '@/features/gear';
import { createKitWrite, getKitPatch, updateKitWrite, type KitSummary } from '@/features/kits';
import { createId } from '@/lib/id';
import { formatCount } from '@/lib/text';
import type { WriteQueue } from '@/sync';

import type { ImportPlan } from './importPlan';

function splitIntoBatches<Row>(rows: Row[], batchSize: number): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / batchSize) }, (_, index) =>
    rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export async function queueItems(
  writeQueue: WriteQueue,
  { items, updates }: Pick<ImportPlan, 'items' | 'updates'>,
): Promise<void> {
  for (const batch of splitIntoBatches(items, API_LIMITS.GearItemBatchCreate.items.maxItems)) {
    await writeQueue.enqueue(createGearItemsWrite, { items: batch });
  }
  for (const batch of splitIntoBatches(updates, API_LIMITS.GearItemBatchUpdate.updates.maxItems)) {
    await writeQueue.enqueue(updateGearItemsWrite, { updates: batch });
  }
}

/** Saves `entries` as the kit `name`, in place of the entries of `existingKit`. */
export async function queueKit(
  writeQueue: WriteQueue,
  name: string,
  entries: ImportPlan['kitEntries'],
  existingKit: KitSummary | undefined,
): Promise<void> {
  if (!existingKit) {
    await writeQueue.enqueue(createKitWrite, { id: createId(), name, entries });
    return;
  }
  const changes = getKitPatch(existingKit, { ...existingKit, entries });
  if (Object.keys(changes).length === 0) return;
  await writeQueue.enqueue(updateKitWrite, { id: existingKit.id, name: existingKit.name, changes });
}

export function getInventoryLimitError(ownedCount: number, addedCount: number): string | undefined {
  const freeCount = Math.max(GEAR_LIMITS.itemCount - ownedCount, 0);
  return addedCount > freeCount
    ? `Your inventory has room for ${formatCount(freeCount, 'more item')}. Leave out some rows.`
    : undefined;
}
