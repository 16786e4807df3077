import {
  applyEventEffects,
  type GearEvent,
  type GearItem,
  type GearItemUpdate,
  type NewGearItem,
  type WarningFields,
} from '@/features/gear';
import type { CalendarDate } from '@/lib/calendarDate';

import { compareItem, type ItemChange } from './itemChanges';
import { matchItems } from './matchItems';
import {
  getWarningFields,
  proposeItem,
  type EventDraft,
  type ItemFields,
  type ProposedItem,
} from './proposeItem';
import type { SheetItem } from './reader';

export interface ImportRow extends ProposedItem {
  /** The inventory item that the row matches. */
  ownedItem?: GearItem;
  update?: ItemChange;
  /** The changes that would remove or postpone a warning. */
  removal?: ItemChange;
}

/** The user's ticks, by row key. */
export interface ImportSelection {
  /** The new rows and the updates that are unticked. */
  excludedKeys: ReadonlySet<string>;
  /** The removals that are ticked, by `getRemovalKey`. */
  acceptedRemovalKeys: ReadonlySet<string>;
}

export interface ImportPlan {
  items: NewGearItem[];
  updates: GearItemUpdate[];
  kitEntries: { gearItemId: string; quantity: number; wornQuantity: number }[];
}

/** Proposes an item for each of `sources`, and compares it with its match in `inventory`. */
export function buildImportRows(
  sources: readonly SheetItem[],
  inventory: readonly GearItem[],
  today: CalendarDate,
): ImportRow[] {
  const proposals = sources.map((source) => proposeItem(source, today));
  const matches = matchItems(proposals, inventory);
  return proposals.map((proposal) => {
    const ownedItem = matches.get(proposal);
    return ownedItem
      ? { ...proposal, ownedItem, ...compareItem(proposal, ownedItem, today) }
      : proposal;
  });
}

/** The key holds the item and the change, so a tick never carries over to another one. */
export function getRemovalKey(removal: ItemChange): string {
  return JSON.stringify(removal);
}

export function isRowAdded(row: ImportRow, { excludedKeys }: ImportSelection): boolean {
  return !row.ownedItem && !excludedKeys.has(row.source.key);
}

/** Returns the ticked changes of a row that matches an owned item. */
export function listSelectedChanges(
  { source, update, removal }: ImportRow,
  { excludedKeys, acceptedRemovalKeys }: ImportSelection,
): ItemChange[] {
  return [
    ...(update && !excludedKeys.has(source.key) ? [update] : []),
    ...(removal && acceptedRemovalKeys.has(getRemovalKey(removal)) ? [removal] : []),
  ];
}

function mergeFields(changes: ItemChange[]): Partial<ItemFields> {
  return changes.reduce((fields, change) => ({ ...fields, ...change.fields }), {});
}

/** Returns what decides the warning of the row's item after the import. */
export function getResultingFields(row: ImportRow, selection: ImportSelection): WarningFields {
  if (!row.ownedItem) return getWarningFields(row);
  const changes = listSelectedChanges(row, selection);
  if (changes.length === 0) return row.ownedItem;
  const drafts = changes.flatMap(({ events }) => events).map((event) => ({ ...event, id: '' }));
  const events = [...(row.ownedItem.events ?? []), ...drafts];
  return applyEventEffects({ ...row.ownedItem, ...mergeFields(changes), events });
}

/** Returns what to save. The kit has every owned or added row whose quantity is not 0. */
export function buildImportPlan(
  rows: readonly ImportRow[],
  selection: ImportSelection,
  createId: () => string,
): ImportPlan {
  const createEvents = (drafts: EventDraft[]): GearEvent[] =>
    drafts.map((draft) => ({ ...draft, id: createId() }));
  const plan: ImportPlan = { items: [], updates: [], kitEntries: [] };
  for (const row of rows) {
    const { source, ownedItem } = row;
    if (!ownedItem && !isRowAdded(row, selection)) continue;
    const id = ownedItem?.id ?? createId();
    const changes = listSelectedChanges(row, selection);
    if (!ownedItem) {
      const events = createEvents(row.events);
      plan.items.push({ ...row.fields, id, ...(events.length > 0 && { events }) });
    } else if (changes.length > 0) {
      const events = createEvents(changes.flatMap((change) => change.events));
      plan.updates.push({ id, name: ownedItem.name, changes: mergeFields(changes), events });
    }
    const { quantity, wornQuantity } = source;
    if (quantity > 0) plan.kitEntries.push({ gearItemId: id, quantity, wornQuantity });
  }
  return plan;
}
