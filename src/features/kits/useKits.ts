import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useInventory } from '@/features/gear';
import { usePendingWrites, withPendingData, type QueryView } from '@/sync';

import { kitsQuery } from './api';
import { summarizeKits, type KitSummary } from './kitSummaries';
import { kitWrites } from './writes';

/** Returns the cached kits with the unsent writes applied, joined with the inventory. */
export function useKits(): QueryView<KitSummary[]> {
  const query = useQuery(kitsQuery);
  const inventory = useInventory();
  const writes = usePendingWrites(kitWrites);
  const itemsById = inventory.data?.itemsById;
  const data = useMemo(
    () =>
      itemsById && (query.data || writes.length > 0)
        ? summarizeKits(query.data ?? [], writes, itemsById)
        : undefined,
    [query.data, writes, itemsById],
  );
  return {
    data,
    error: query.error ?? inventory.error,
    isPaused: query.isPaused || inventory.isPaused,
    dataUpdatedAt: inventory.dataUpdatedAt ?? withPendingData(query, data).dataUpdatedAt,
    refetch: () => Promise.all([query.refetch(), inventory.refetch()]),
  };
}
