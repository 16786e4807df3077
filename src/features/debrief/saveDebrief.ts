import { setOutcomesWrite, toInventoryItem, type Entry } from '@/features/checklist';
import {
  addGearEventWrite,
  createGearEvent,
  createGearItemWrite,
  deleteGearItemWrite,
  updateGearItemWrite,
  type Inventory,
} from '@/features/gear';
import { getLastDay, type Outing } from '@/features/outings';
import type { CalendarDate } from '@/lib/calendarDate';
import type { WriteQueue } from '@/sync';

import { getRemainingQuantity, isIncident, type Answer } from './answers';

const EVENT_KINDS = { fall: 'fall', damaged: 'damage' } as const;

export interface EntryAnswer {
  entry: Entry;
  answer: Answer;
}

interface DebriefContext {
  queue: Pick<WriteQueue, 'enqueue'>;
  outing: Outing;
  inventory: Inventory;
  today: CalendarDate;
}

/** Reports whether `entry` was bought for the outing and has never been in the inventory. */
export function canJoinInventory({ item, gearItemId }: Entry, inventory: Inventory): boolean {
  const isKnown = inventory.itemsById.has(gearItemId) || inventory.deletedIds.has(gearItemId);
  return item.acquisition === 'buy' && !isKnown;
}

async function updateInventory(
  { entry, answer }: EntryAnswer,
  { queue, outing, inventory, today }: DebriefContext,
): Promise<void> {
  const item = inventory.itemsById.get(entry.gearItemId);
  const target = { id: entry.gearItemId, name: item?.name ?? entry.item.name };
  if (isIncident(answer.outcome)) {
    // The latest possible day, so that no inspection during the outing clears the incident.
    const lastDay = getLastDay(outing);
    const event = createGearEvent(
      {},
      EVENT_KINDS[answer.outcome],
      lastDay < today ? lastDay : today,
      answer.note,
    );
    if (item) await queue.enqueue(addGearEventWrite, { ...target, event });
    else if (canJoinInventory(entry, inventory)) {
      await queue.enqueue(createGearItemWrite, { ...toInventoryItem(entry), events: [event] });
    }
  } else if (answer.outcome === 'lost' && item) {
    const quantity = getRemainingQuantity(item, answer);
    if (quantity === 0) await queue.enqueue(deleteGearItemWrite, target);
    else await queue.enqueue(updateGearItemWrite, { ...target, changes: { quantity } });
  }
}

/**
 * Queues `answers`. Their changes to the inventory are writes of their own and go first, so that a
 * fall is logged even if the server refuses the debrief.
 */
export async function saveDebrief(
  answers: readonly EntryAnswer[],
  context: DebriefContext,
): Promise<void> {
  for (const entryAnswer of answers) await updateInventory(entryAnswer, context);
  const { queue, outing } = context;
  await queue.enqueue(setOutcomesWrite, {
    outingId: outing.id,
    summitName: outing.summit.name,
    reports: answers.map(({ entry, answer }) => ({
      gearItemId: entry.gearItemId,
      outcome: answer.outcome,
    })),
  });
}
