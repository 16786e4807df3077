import { upsertRows } from '@/sync';

import type { Kit, KitEntry, KitPatch, NewKit } from './types';

function getEntryKey(entry: KitEntry): string {
  return entry.gearItemId;
}

/** Returns `kit` as the server stores it after `patch`. */
export function applyKitPatch(kit: Kit, patch: KitPatch): Kit {
  const changedEntries = (patch.changedEntries ?? []).map(
    ({ gearItemId, quantity, wornQuantity = 0 }) => ({
      gearItemId,
      quantity,
      wornQuantity: Math.min(wornQuantity, quantity),
    }),
  );
  const removedIds = new Set(patch.removedItemIds);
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
