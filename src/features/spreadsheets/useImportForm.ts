import { useMemo, useState } from 'react';

import { showErrorToast } from '@/components/query';
import { showToast } from '@/components/ui';
import { getGearWarning, type GearItem } from '@/features/gear';
import { getKitLimitError, kitNameSchema, useKits, type KitSummary } from '@/features/kits';
import type { CalendarDate } from '@/lib/calendarDate';
import { useToday } from '@/lib/clock';
import { createId } from '@/lib/id';
import { formatCount, normalizeSearchText } from '@/lib/text';
import { useWriteQueue } from '@/sync';

import {
  buildImportPlan,
  buildImportRows,
  getResultingFields,
  isRowAdded,
  listSelectedChanges,
  type ImportPlan,
  type ImportRow,
  type ImportSelection,
} from './importPlan';
import { getInventoryLimitError, queueItems, queueKit } from './queueImport';
import type { SheetItem } from './reader';
import { useImportSelection, type RowChoices } from './useImportSelection';
import { useUndoImport } from './useUndoImport';

export interface ImportTotals {
  weightG: number;
  isWeightEstimated: boolean;
  addedCount: number;
  updatedCount: number;
  /** The items that will have a warning after the import. */
  warningCount: number;
  kitEntryCount: number;
}

export interface ImportForm extends RowChoices {
  totals: ImportTotals;
  /** The rows that match an owned item, whether or not `shouldMatch` is on. */
  matchCount: number;
  shouldMatch: boolean;
  setShouldMatch: (shouldMatch: boolean) => void;
  /** Null when no kit is to be saved. */
  kitName: string | null;
  setKitName: (name: string | null) => void;
  kitNameError?: string;
  /** The kit of that name, which the import updates. */
  existingKit?: KitSummary;
  /** Why the import cannot go ahead, in words for users. */
  limitError?: string;
  isImporting: boolean;
  /** Resolves to whether everything was queued. */
  queueImport: () => Promise<boolean>;
}

export function useImportForm(
  sources: SheetItem[],
  liveInventory: readonly GearItem[],
): ImportForm {
  const writeQueue = useWriteQueue();
  const undoImport = useUndoImport();
  const today = useToday();
  const kits = useKits().data;
  const [shouldMatch, setShouldMatch] = useState(true);
  const [kitName, setKitName] = useState<string | null>(null);
  const { selection, toggleRow, toggleRemoval } = useImportSelection();
  // Each queued batch changes the inventory, and would have every row compared again.
  const [frozenInventory, setFrozenInventory] = useState<readonly GearItem[]>();
  const inventory = frozenInventory ?? liveInventory;

  const matchedRows = useMemo(
    () => buildImportRows(sources, inventory, today),
    [sources, inventory, today],
  );
  const rows = useMemo(
    () => (shouldMatch ? matchedRows : buildImportRows(sources, [], today)),
    [shouldMatch, matchedRows, sources, today],
  );
  const totals = useMemo(() => sumRows(rows, selection, today), [rows, selection, today]);

  const parsedKitName = kitName === null ? undefined : kitNameSchema.safeParse(kitName);
  const existingKit = kits?.find(
    ({ name }) => normalizeSearchText(name) === normalizeSearchText(kitName ?? ''),
  );

  function getKitError(): string | undefined {
    if (kitName === null) return undefined;
    if (!kits) return 'Your kits haven’t loaded yet. Connect, or import without a kit.';
    return getKitLimitError(kits.length + (existingKit ? 0 : 1), totals.kitEntryCount);
  }

  async function queueImport(): Promise<boolean> {
    const plan = buildImportPlan(rows, selection, createId);
    setFrozenInventory(inventory);
    try {
      const queuedItems = await queueItems(writeQueue, plan, inventory);
      const undoKit = parsedKitName?.success
        ? await queueKit(writeQueue, parsedKitName.data, plan.kitEntries, existingKit)
        : undefined;
      showToast({
        message: describeResult(plan),
        actionLabel: 'Undo',
        onAction: () => undoImport({ ...queuedItems, undoKit }),
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      setFrozenInventory(undefined);
      return false;
    }
  }

  return {
    rows,
    selection,
    toggleRow,
    toggleRemoval,
    totals,
    matchCount: matchedRows.filter(({ ownedItem }) => ownedItem).length,
    shouldMatch,
    setShouldMatch,
    kitName,
    setKitName,
    kitNameError: parsedKitName?.error?.issues[0]?.message,
    existingKit,
    limitError: getInventoryLimitError(inventory.length, totals.addedCount) ?? getKitError(),
    isImporting: frozenInventory !== undefined,
    queueImport,
  };
}

function sumRows(rows: ImportRow[], selection: ImportSelection, today: CalendarDate): ImportTotals {
  const addedRows = rows.filter((row) => isRowAdded(row, selection));
  const listedRows = [...addedRows, ...rows.filter(({ ownedItem }) => ownedItem)];
  return {
    weightG: listedRows.reduce(
      (sum, { source, ownedItem }) =>
        sum + (source.weightG || (ownedItem?.weightG ?? 0)) * source.quantity,
      0,
    ),
    isWeightEstimated: listedRows.some(({ source, ownedItem }) =>
      source.weightG > 0 ? source.isWeightEstimated : ownedItem?.isWeightEstimated,
    ),
    addedCount: addedRows.length,
    updatedCount: rows.filter((row) => listSelectedChanges(row, selection).length > 0).length,
    warningCount: listedRows.filter((row) =>
      getGearWarning(getResultingFields(row, selection), { today }),
    ).length,
    kitEntryCount: listedRows.filter(({ source }) => source.quantity > 0).length,
  };
}

function describeResult({ items, updates }: ImportPlan): string {
  const addedText = `Added ${formatCount(items.length, 'item')}`;
  const updatedText = formatCount(updates.length, 'item');
  if (updates.length === 0) return items.length > 0 ? addedText : 'Kit saved';
  return items.length > 0 ? `${addedText} and updated ${updatedText}` : `Updated ${updatedText}`;
}
