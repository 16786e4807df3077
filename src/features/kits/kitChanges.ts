import { upsertRows } from '@/sync';

import type { Kit, KitEntry, KitPatch, NewKit } from './types';

function getEntryKey(entry: KitEntry): string {
  return entry.gearItemId;
}

/** Returns the ids of the items whose entry in `kit` is not the one that `patch` expects. */
function listUnexpectedIds(kit: Kit, { expectedEntries }: KitPatch): string[] {
  if (!expectedEntries) return [];
  const expectedKit = createKit({ ...kit, entries: expectedEntries });
  const { changedEntries = [], removedItemIds = [] } = getKitPatch(expectedKit, kit);
  return [...changedEntries.map(({ gearItemId }) => gearItemId), ...removedItemIds];
}

/** Returns `kit` as the server stores it after `patch`. */
export function applyKitPatch(kit: Kit, patch: KitPatch): Kit {
  const keptIds = new Set(listUnexpectedIds(kit, patch));
  const changedEntries = (patch.changedEntries ?? [])
    .filter(({ gearItemId }) => !keptIds.has(gearItemId))
    .map(({ gearItemId, quantity, wornQuantity = 0 }) => ({
      gearItemId,
      quantity,
      wornQuantity: Math.min(wornQuantity, quantity),
    }));
  const removedIds = new Set(patch.removedItemIds?.filter((id) => !keptIds.has(id)));
  const entries = upsertRows(kit.entries, changedEntries, getEntryKey).filter(
    (entry) => !removedIds.has(entry.gearItemId),
  );
  return { id: kit.id, name: patch.name ?? kit.name, entries };
}

/** Returns the kit that the server stores for `newKit`. */
export function createKit({ id, name, entries }: NewKit): Kit {
  return applyKitPatch({ id, name, entries: [] }, { changedEntries: entries });
}

/** Returns the patch that turns `previous` into `next`. It is empty when they are equal. */
export function getKitPatch(previous: Kit, next: Kit): KitPatch {
  const previousEntries = new Map(previous.entries.map((entry) => [entry.gearItemId, entry]));
  const nextIds = new Set(next.entries.map(getEntryKey));
  const changedEntries = next.entries.filter(({ gearItemId, quantity, wornQuantity }) => {
    const previousEntry = previousEntries.get(gearItemId);
    return previousEntry?.quantity !== quantity || previousEntry.wornQuantity !== wornQuantity;
  });
  const removedItemIds = [...previousEntries.keys()].filter((id) => !nextIds.has(id));
  return {
    ...(next.name !== previous.name && { name: next.name }),
    ...(changedEntries.length > 0 && { changedEntries }),
    ...(removedItemIds.length > 0 && { removedItemIds }),
  };
}
