import { API_LIMITS } from '@/api/limits.gen';
import { findGearType, type Inventory, type NewGearItem } from '@/features/gear';
import { createId } from '@/lib/id';

import type { ChecklistItem, Entry, EntryChanges, OutcomeReport, UnownedItem } from './types';

export const MAX_ENTRY_COUNT = API_LIMITS.maxChecklistEntryCount;

const UNOWNED_ITEM_STATE = { condition: 'good', expiresOn: null } as const;

export function getEntryId(entry: Pick<Entry, 'gearItemId'>): string {
  return entry.gearItemId;
}

export function toChecklistItem(item: ChecklistItem): ChecklistItem {
  return {
    name: item.name,
    category: item.category,
    weightG: item.weightG,
    gearType: item.gearType,
    isConsumable: item.isConsumable,
    condition: item.condition,
    expiresOn: item.expiresOn,
    manufacturedOn: item.manufacturedOn,
    firstUsedOn: item.firstUsedOn,
    usageFrequency: item.usageFrequency,
    lentUntil: item.lentUntil,
    needsInspection: item.needsInspection,
    isWeightEstimated: item.isWeightEstimated,
  };
}

/** By default an entry plans all that is owned, and is team gear if its type usually is. */
export function createEntry(item: NewGearItem, changes: EntryChanges = {}): Entry {
  const entry: Entry = {
    gearItemId: item.id,
    quantity: item.quantity,
    wornQuantity: 0,
    isTeam: findGearType(item.gearType)?.isTeam ?? false,
    carrierId: null,
    item: toChecklistItem(item),
  };
  return applyEntryChanges(entry, changes);
}

/** Returns an entry to rent, borrow or buy, which has no inventory item. */
export function createUnownedEntry(unownedItem: UnownedItem, changes: EntryChanges = {}): Entry {
  const item = { ...unownedItem, ...UNOWNED_ITEM_STATE, id: createId(), quantity: 1, notes: '' };
  return createEntry(item, { ...changes, unownedItem });
}

type EntryTemplate = Pick<Entry, 'gearItemId' | 'quantity' | 'wornQuantity'> & { isTeam?: boolean };

/** Creates entries from a kit or another checklist, without carriers or items no longer owned. */
export function createEntriesFrom(
  templates: readonly EntryTemplate[],
  inventory: Inventory | undefined,
): Entry[] {
  return templates.flatMap(({ gearItemId, quantity, wornQuantity, isTeam }) => {
    const item = inventory?.itemsById.get(gearItemId);
    if (!item) return [];
    const entry = createEntry(item, { quantity, wornQuantity });
    return { ...entry, isTeam: isTeam ?? entry.isTeam };
  });
}

/** Applies `changes` as the server does: it caps `wornQuantity`, and only team gear has a carrier. */
export function applyEntryChanges(entry: Entry, { unownedItem, ...changes }: EntryChanges): Entry {
  const changed = { ...entry, ...changes };
  return {
    ...changed,
    item: unownedItem ? { ...entry.item, ...unownedItem } : entry.item,
    wornQuantity: Math.min(changed.wornQuantity, changed.quantity),
    carrierId: changed.isTeam ? changed.carrierId : null,
  };
}

export interface Tick {
  gearItemId: string;
  packed: boolean;
}

/** Returns `packedIds` after `ticks`, in order. */
export function applyTicks(packedIds: readonly string[], ticks: readonly Tick[]): string[] {
  const ids = new Set(packedIds);
  for (const { gearItemId, packed } of ticks) {
    if (packed) ids.add(gearItemId);
    else ids.delete(gearItemId);
  }
  return [...ids];
}

/** Returns the ticks that `reports` state or imply: whatever has an outcome went along. */
export function listImpliedTicks(reports: readonly OutcomeReport[]): Tick[] {
  return reports.flatMap(({ gearItemId, outcome, packed }) => {
    if (outcome) return { gearItemId, packed: true };
    return packed === undefined ? [] : { gearItemId, packed };
  });
}

export interface Dismissal {
  essentialIds: string[];
  isDismissed: boolean;
}

export function applyDismissal(
  dismissedIds: readonly string[],
  { essentialIds, isDismissed }: Dismissal,
): string[] {
  const otherIds = dismissedIds.filter((id) => !essentialIds.includes(id));
  return isDismissed ? [...otherIds, ...essentialIds] : otherIds;
}
