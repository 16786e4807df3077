import { setOutcomesWrite, toInventoryItem, type Entry } from '@/features/checklist';
import {
  addGearEventWrite,
  createGearEvent,
  createGearItemWrite,
  deleteGearEventWrite,
  deleteGearItemWrite,
  updateGearItemWrite,
  type GearEvent,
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

/** Returns the events of an earlier debrief of `outingId` that `answer` takes back. */
export function listRetractedEvents(
  { entry, answer }: EntryAnswer,
  outingId: string,
  inventory: Inventory,
): GearEvent[] {
  if (!isIncident(entry.outcome) || answer.outcome === entry.outcome) return [];
  const savedKind = EVENT_KINDS[entry.outcome];
  const events = inventory.itemsById.get(entry.gearItemId)?.events ?? [];
  return events.filter((event) => event.outingId === outingId && event.kind === savedKind);
}

async function logIncident(
  entry: Entry,
  { kind, note }: { kind: GearEvent['kind']; note: string },
  { queue, outing, inventory, today }: DebriefContext,
): Promise<void> {
  const { gearItemId: id, item } = entry;
  const isUnowned = item.acquisition !== undefined && !inventory.itemsById.has(id);
  if (canJoinInventory(entry, inventory)) {
    // The event is a write of its own, because a create changes nothing if another phone's came first.
    await queue.enqueue(createGearItemWrite, toInventoryItem(entry));
  } else if (isUnowned || inventory.deletedIds.has(id)) {
    return;
  }
  // The latest possible day, so that no inspection during the outing clears the incident.
  const lastDay = getLastDay(outing);
  const occurredOn = lastDay < today ? lastDay : today;
  const event = { ...createGearEvent({}, kind, occurredOn, note), outingId: outing.id };
  await queue.enqueue(addGearEventWrite, { id, name: item.name, event });
}

async function updateInventory(entryAnswer: EntryAnswer, context: DebriefContext): Promise<void> {
  const { entry, answer } = entryAnswer;
  const { queue, outing, inventory } = context;
  const item = inventory.itemsById.get(entry.gearItemId);
  const target = { id: entry.gearItemId, name: item?.name ?? entry.item.name };
  if (isIncident(answer.outcome)) {
    await logIncident(entry, { kind: EVENT_KINDS[answer.outcome], note: answer.note }, context);
  }
  for (const { id: eventId } of listRetractedEvents(entryAnswer, outing.id, inventory)) {
    await queue.enqueue(deleteGearEventWrite, { ...target, eventId });
  }
  if (answer.outcome === 'lost' && item) {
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
      packed: answer.packed,
    })),
  });
}
