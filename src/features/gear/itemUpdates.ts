import type { Schemas } from '@/api/types';
import { getRowId, upsertRows } from '@/sync';

import { applyEventEffects } from './incidents';
import type { GearItem, GearItemPatch } from './types';

/** Changed fields and new events of one item. `name` describes the write, and is not sent. */
export type GearItemUpdate = Schemas['GearItemUpdate'] & { name: string };

/** Returns `item` as the server stores it after `update`, except for its new revision. */
export function applyItemUpdate(item: GearItem, { changes, events }: GearItemUpdate): GearItem {
  return applyEventEffects({
    ...applyChanges(item, changes),
    ...(events.length > 0 && { events: upsertRows(item.events ?? [], events, getRowId) }),
    revision: undefined,
  });
}

/** A new condition also replaces one that a failed inspection overrides. */
export function applyChanges(item: GearItem, changes: GearItemPatch): GearItem {
  return { ...item, ...changes, ...(changes.condition && { overriddenCondition: undefined }) };
}
