import { useMemo, useState } from 'react';

import { API_LIMITS } from '@/api/limits.gen';
import type { Schemas } from '@/api/types';
import { getGearWarning, type GearItem, type NewGearItem } from '@/features/gear';
import { createId } from '@/lib/id';
import { formatCount, normalizeSearchText } from '@/lib/text';
import { useWriteQueue } from '@/sync';

import { buildChecklistRows, type ChecklistContext } from './checklistRows';
import { buildImportPlan, getResultingFields, isRowAdded, type ImportRow } from './importPlan';
import { getInventoryLimitError, queueItems } from './queueImport';
import type { SheetItem } from './reader';
import { useImportSelection, type RowChoices } from './useImportSelection';
import { useUndoImport } from './useUndoImport';

/** How the user gets what matches no owned item. `own` adds it to the inventory. */
export type Origin = Schemas['Acquisition'] | 'own';

export interface PastedEntry {
  item: NewGearItem;
  /** Set when `item` is not in the inventory. */
  acquisition?: Schemas['Acquisition'];
  quantity: number;
  wornQuantity: number;
}

export interface PastedList {
  entries: PastedEntry[];
  /** Takes back what the list changed in the inventory. */
  undoImport: () => void;
}

export interface ChecklistTarget extends ChecklistContext {
  entries: readonly { item: Schemas['ChecklistItem'] }[];
}

interface ChecklistImport extends RowChoices {
  shouldMatchTypes: boolean;
  setShouldMatchTypes: (shouldMatch: boolean) => void;
  origin: Origin;
  setOrigin: (origin: Origin) => void;
  /** The ticked rows that are not on the checklist yet. */
  addedRows: ImportRow[];
  listedCount: number;
  warningCount: number;
  limitError?: string;
  /** Queues the changes to the inventory, and returns the entries to add. */
  queueImport: () => Promise<PastedList>;
}

export function useChecklistImport(
  sources: SheetItem[],
  inventory: readonly GearItem[],
  target: ChecklistTarget,
): ChecklistImport {
  const writeQueue = useWriteQueue();
  const undoImport = useUndoImport();
  const [shouldMatchTypes, setShouldMatchTypes] = useState(true);
  const [origin, setOrigin] = useState<Origin>('buy');
  const { selection, toggleRow, toggleRemoval } = useImportSelection();
  const rows = useMemo(
    () => buildChecklistRows(sources, inventory, target, shouldMatchTypes),
    [sources, inventory, target, shouldMatchTypes],
  );

  const unownedNames = new Set(
    target.entries.flatMap(({ item }) => (item.acquisition ? normalizeSearchText(item.name) : [])),
  );
  const isListed = ({ ownedItem, fields }: ImportRow): boolean =>
    ownedItem
      ? target.listedIds.has(ownedItem.id)
      : unownedNames.has(normalizeSearchText(fields.name));
  const hasWarning = (row: ImportRow): boolean =>
    getGearWarning(getResultingFields(row, selection), target.warningDates) !== null;
  // Only an inventory item can carry a warning.
  const getAcquisition = (row: ImportRow): PastedEntry['acquisition'] =>
    row.ownedItem || origin === 'own' || hasWarning(row) ? undefined : origin;
  const selectedRows = rows.filter((row) => row.ownedItem ?? isRowAdded(row, selection));
  const addedRows = selectedRows.filter((row) => !isListed(row));
  const createdRows = addedRows.filter((row) => !row.ownedItem && !getAcquisition(row));

  async function queueImport(): Promise<PastedList> {
    const ownedRows = rows.filter(({ ownedItem }) => ownedItem);
    const plan = buildImportPlan([...createdRows, ...ownedRows], selection, createId);
    const queuedImport = await queueItems(writeQueue, plan, inventory);
    const createdItemsByRow = new Map(createdRows.map((row, index) => [row, plan.items[index]]));
    const entries = addedRows.map((row) => ({
      item: row.ownedItem ?? createdItemsByRow.get(row) ?? { ...row.fields, id: createId() },
      acquisition: getAcquisition(row),
      quantity: row.source.quantity,
      wornQuantity: row.source.wornQuantity,
    }));
    return { entries, undoImport: () => undoImport(queuedImport) };
  }

  return {
    rows,
    selection,
    toggleRow,
    toggleRemoval,
    shouldMatchTypes,
    setShouldMatchTypes,
    origin,
    setOrigin,
    addedRows,
    listedCount: selectedRows.length - addedRows.length,
    warningCount: addedRows.filter(hasWarning).length,
    limitError:
      getChecklistLimitError(target.entries.length + addedRows.length) ??
      getInventoryLimitError(inventory.length, createdRows.length),
    queueImport,
  };
}

function getChecklistLimitError(entryCount: number): string | undefined {
  return entryCount > API_LIMITS.maxChecklistEntryCount
    ? `A checklist can hold up to ${formatCount(API_LIMITS.maxChecklistEntryCount, 'item')}. Leave out some lines.`
    : undefined;
}
