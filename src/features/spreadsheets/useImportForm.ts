import { useMemo, useState } from 'react';

import { API_LIMITS } from '@/api/limits.gen';
import { showErrorToast } from '@/components/query';
import { showToast } from '@/components/ui';
import { createGearItemsWrite, GEAR_LIMITS, type GearItem } from '@/features/gear';
import type { GearCsvItem } from './csv';
import { createKitWrite, getKitLimitError, kitNameSchema, useKits } from '@/features/kits';
import { createId } from '@/lib/id';
import { formatCount } from '@/lib/text';
import { useWriteQueue } from '@/sync';

import { buildImportPlan, buildImportRows, type ImportRow } from './importPlan';

/** The API's limit for one batch. */
const BATCH_ITEM_COUNT = API_LIMITS.GearItemBatchCreate.items.maxItems;

export interface ImportForm {
  rows: ImportRow[];
  ownedCount: number;
  newItemCount: number;
  shouldSkipOwned: boolean;
  setShouldSkipOwned: (shouldSkip: boolean) => void;
  /** Null when no kit is to be made. */
  kitName: string | null;
  setKitName: (name: string | null) => void;
  kitNameError?: string;
  /** Why the import cannot go ahead, in words for users. */
  limitError?: string;
  isImporting: boolean;
  /** Resolves to whether everything was queued. */
  queueImport: () => Promise<boolean>;
}

export function useImportForm(sources: GearCsvItem[], inventory: readonly GearItem[]): ImportForm {
  const writeQueue = useWriteQueue();
  const [shouldSkipOwned, setShouldSkipOwned] = useState(true);
  const [kitName, setKitName] = useState<string | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const rows = useMemo(() => buildImportRows(sources, inventory), [sources, inventory]);

  const ownedCount = rows.filter((row) => row.ownedItemId).length;
  const newItemCount = rows.length - (shouldSkipOwned ? ownedCount : 0);
  const kitCount = useKits().data?.length ?? 0;
  const kitEntryCount = sources.filter((source) => source.quantity > 0).length;
  const limitError =
    getInventoryLimitError(inventory.length, newItemCount) ??
    (kitName === null ? undefined : getKitLimitError(kitCount + 1, kitEntryCount));
  const parsedKitName = kitName === null ? undefined : kitNameSchema.safeParse(kitName);

  async function queueImport(): Promise<boolean> {
    const { items, kitEntries } = buildImportPlan(rows, { shouldSkipOwned, createId });
    setIsImporting(true);
    try {
      for (let start = 0; start < items.length; start += BATCH_ITEM_COUNT) {
        await writeQueue.enqueue(createGearItemsWrite, {
          items: items.slice(start, start + BATCH_ITEM_COUNT),
        });
      }
      if (parsedKitName?.success) {
        await writeQueue.enqueue(createKitWrite, {
          id: createId(),
          name: parsedKitName.data,
          entries: kitEntries,
        });
      }
    } catch (error) {
      showErrorToast(error);
      setIsImporting(false);
      return false;
    }
    showToast({
      message: items.length > 0 ? `Added ${formatCount(items.length, 'item')}` : 'Kit saved',
    });
    return true;
  }

  return {
    rows,
    ownedCount,
    newItemCount,
    shouldSkipOwned,
    setShouldSkipOwned,
    kitName,
    setKitName,
    kitNameError: parsedKitName?.error?.issues[0]?.message,
    limitError: isImporting ? undefined : limitError,
    isImporting,
    queueImport,
  };
}

function getInventoryLimitError(ownedCount: number, newItemCount: number): string | undefined {
  const freeCount = Math.max(GEAR_LIMITS.itemCount - ownedCount, 0);
  if (newItemCount > freeCount) {
    return `Your inventory has room for ${formatCount(freeCount, 'more item')}. Remove some rows from the file.`;
  }

  return undefined;
}
