import type { Schemas } from '@/api/types';
import { getRowId, upsertRows } from '@/sync';

import { applyEventEffects } from './incidents';
import type { GearItem, GearItemPatch } from './types';

/** Changed fields and new events of one item. `name` describes the write, and is not sent. */
export type GearItemUpdate = Schemas['GearItemUpdate'] & { name: string };

/** Takes back a `GearItemUpdate`. `name` describes the write, and is not sent. */
export type GearItemRevert = Schemas['GearItemRevert'] & { name: string };

/** Returns `item` as the server stores it after `update`, except for its new revision. */
export function applyItemUpdate(item: GearItem, { changes, events }: GearItemUpdate): GearItem {
  return applyEventEffects({
    ...applyChanges(item, changes),
    ...(events.length > 0 && { events: upsertRows(item.events ?? [], events, getRowId) }),
    revision: undefined,
  });
}

/** Returns `item` as the server stores it after `revert`, except for its new revision. */
export function applyItemRevert(
  item: GearItem,
  { patches, deletedEventIds }: GearItemRevert,
): GearItem {
  const patchedItem = patches.reduce(
    (current, { expected, changes }) =>
      hasValues(current, expected) ? applyChanges(current, changes) : current,
    item,
  );
  return applyEventEffects({
    ...patchedItem,
    events: item.events?.filter(({ id }) => !deletedEventIds.includes(id)),
    revision: undefined,
  });
}

/** Returns the server's values of the fields `names`: null if unset, and no overriding condition. */
export function getStoredValues(
  item: GearItem,
  names: readonly (keyof GearItemPatch)[],
): GearItemPatch {
  const storedItem = { ...item, condition: item.overriddenCondition ?? item.condition };
  return Object.fromEntries(names.map((name) => [name, storedItem[name] ?? null]));
}

function hasValues(item: GearItem, expected: GearItemPatch): boolean {
  const names = Object.keys(expected) as (keyof GearItemPatch)[];
  const values = getStoredValues(item, names);
  return names.every((name) => values[name] === expected[name]);
}

/** A new condition also replaces one that a failed inspection overrides. */
export function applyChanges(item: GearItem, changes: GearItemPatch): GearItem {
  return { ...item, ...changes, ...(changes.condition && { overriddenCondition: undefined }) };
}
