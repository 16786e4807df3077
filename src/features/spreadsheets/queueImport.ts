import { API_LIMITS } from '@/api/limits.gen';
import { addGearEventWrite, createGearItemsWrite, updateGearItemWrite } from '@/features/gear';
import { createKitWrite, getKitPatch, updateKitWrite, type KitSummary } from '@/features/kits';
import { createId } from '@/lib/id';
import type { WriteQueue } from '@/sync';

import type { ImportPlan } from './importPlan';

/** The API's limit for one batch. */
const BATCH_ITEM_COUNT = API_LIMITS.GearItemBatchCreate.items.maxItems;

export async function queueItems(
  writeQueue: WriteQueue,
  { items, updates }: Pick<ImportPlan, 'items' | 'updates'>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_ITEM_COUNT) {
    await writeQueue.enqueue(createGearItemsWrite, {
      items: items.slice(start, start + BATCH_ITEM_COUNT),
    });
  }
  for (const { id, name, changes, events } of updates) {
    if (Object.keys(changes).length > 0) {
      await writeQueue.enqueue(updateGearItemWrite, { id, name, changes });
    }
    for (const event of events) await writeQueue.enqueue(addGearEventWrite, { id, name, event });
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
