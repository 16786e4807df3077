import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { deletedItemIdsQuery, inventoryQuery } from './api';
import { applyGearWrites, type Inventory } from './applyGearWrites';
import { gearWrites } from './writes';

/** Returns the cached inventory with the unsent gear writes applied. */
export function useInventory(): QueryView<Inventory> {
  const query = useQuery(inventoryQuery);
  const { data: deletedIds } = useQuery(deletedItemIdsQuery);
  const writes = usePendingWrites(gearWrites);
  const inventory = useMemo(
    () =>
      query.data || writes.length > 0
        ? applyGearWrites(query.data ?? [], deletedIds ?? [], writes)
        : undefined,
    [query.data, deletedIds, writes],
  );
  return withPendingData(query, inventory);
}
