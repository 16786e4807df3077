import { useQuery } from '@tanstack/react-query';

import { memoizeByIdentity } from '@/lib/memoize';
import { usePendingWrites, withPendingData, type QueryView, type QueuedWrite } from '@/sync';

import { deletedItemIdsQuery, inventoryQuery } from './api';
import { applyGearWrites, type Inventory } from './applyGearWrites';
import type { GearItem } from './types';
import { gearWrites } from './writes';

const NO_ITEMS: GearItem[] = [];

// The writes are spread because each caller has its own array of the same entries.
const getInventory = memoizeByIdentity(
  (items: GearItem[], deletedIds: string[] | undefined, ...writes: QueuedWrite[]) =>
    applyGearWrites(items, deletedIds ?? [], writes),
);

/** Returns the cached inventory with the unsent gear writes applied. All callers share one value. */
export function useInventory(): QueryView<Inventory> {
  const query = useQuery(inventoryQuery);
  const { data: deletedIds } = useQuery(deletedItemIdsQuery);
  const writes = usePendingWrites(gearWrites);
  const hasData = query.data !== undefined || writes.length > 0;
  const inventory = hasData
    ? getInventory(query.data ?? NO_ITEMS, deletedIds, ...writes)
    : undefined;
  return withPendingData(query, inventory);
}
