import { createId } from '@/lib/id';

import { copyEvents } from './events';
import type { GearItem, GearItemFields, NewGearItem } from './types';

export interface ItemSplit {
  sourceId: string;
  /** How many stay with the source item. */
  remainingQuantity: number;
  newItem: NewGearItem;
}

interface EntryQuantities {
  quantity: number;
  wornQuantity: number;
}

/** Splits a new item with `fields` off `source`. It keeps the events and the loan, and so their warnings. */
export function splitItem(source: GearItem, fields: GearItemFields): ItemSplit {
  const { events = [], lentTo, lentUntil } = source;
  return {
    sourceId: source.id,
    remainingQuantity: source.quantity - fields.quantity,
    newItem: { ...fields, id: createId(), events: copyEvents(events), lentTo, lentUntil },
  };
}

/**
 * Divides a list's entry of the source item between it and the new item, so that the list warns of
 * both. Returns undefined when the source item alone still fills the entry.
 */
export function splitEntryQuantities(
  { quantity, wornQuantity }: EntryQuantities,
  { remainingQuantity }: ItemSplit,
): { kept: EntryQuantities; moved: EntryQuantities } | undefined {
  if (quantity <= remainingQuantity) return undefined;
  const keptWornQuantity = Math.min(wornQuantity, remainingQuantity);
  return {
    kept: { quantity: remainingQuantity, wornQuantity: keptWornQuantity },
    moved: {
      quantity: quantity - remainingQuantity,
      wornQuantity: wornQuantity - keptWornQuantity,
    },
  };
}
