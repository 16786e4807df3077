import type { WeightUnit } from '@/lib/weightUnits';

import { REPEATABLE_ROLES } from './columnRoles';
import { readWeightHeader } from './header';
import type { ColumnRole, WeightRole } from './headerSynonyms';
import type { ImportAnswers, SheetColumn, TableRow } from './types';

/** In order of preference. */
const WEIGHT_ROLES: WeightRole[] = ['weight', 'totalWeight', 'weightPerMeter'];
/** In order of how little each was rounded. */
const WEIGHT_UNITS = ['g', 'oz', 'kg', 'lb', undefined];
/** Merged over several rows, an amount may be their sum. A category reaches the rows below anyway. */
const UNSHARED_ROLES: (ColumnRole | null | undefined)[] = [
  'weight',
  'totalWeight',
  'quantity',
  'category',
];

export interface WeightColumn {
  index: number;
  role: WeightRole;
  unit?: WeightUnit;
}

/** Where one table's values are. */
export interface Layout {
  columns: SheetColumn[];
  columnsByRole: ReadonlyMap<ColumnRole, SheetColumn[]>;
  /** In order of preference. */
  weightColumns: WeightColumn[];
}

/**
 * Applies the user's `columnRoles` to `proposedColumns`. A role that only one column can have
 * goes to the column that the user chose last.
 */
export function buildLayout(
  proposedColumns: SheetColumn[],
  columnRoles: ImportAnswers['columnRoles'] = new Map(),
  titleUnit?: WeightUnit,
): Layout {
  const columns = proposedColumns.map((column) => ({ ...column }));
  for (const [key, role] of columnRoles) {
    const chosenColumn = columns.find((column) => column.key === key);
    if (!chosenColumn) continue;
    if (role && !REPEATABLE_ROLES.has(role)) {
      for (const column of columns) if (column.role === role) column.role = null;
    }
    chosenColumn.role = role;
  }

  const columnsByRole = new Map<ColumnRole, SheetColumn[]>();
  for (const column of columns) {
    if (!column.role) continue;
    columnsByRole.set(column.role, [...(columnsByRole.get(column.role) ?? []), column]);
  }
  const weightColumns = WEIGHT_ROLES.flatMap((role) =>
    (columnsByRole.get(role) ?? [])
      .map(({ index, title }) => ({ index, role, unit: readWeightHeader(title)?.unit }))
      .sort((first, second) => WEIGHT_UNITS.indexOf(first.unit) - WEIGHT_UNITS.indexOf(second.unit))
      .map((column) => ({ ...column, unit: column.unit ?? titleUnit })),
  );
  return { columns, columnsByRole, weightColumns };
}

/** Returns the cells of a row, with the values of the merged ranges that reach into it. */
export function fillMergedCells(layout: Layout, { cells, mergedCells, kind }: TableRow): string[] {
  if (!mergedCells || kind !== undefined) return cells;
  return cells.map((cell, index) =>
    UNSHARED_ROLES.includes(layout.columns[index]?.role) ? cell : (mergedCells[index] ?? cell),
  );
}

/** Returns the cell of the first column with `role`, or '' without one. */
export function getCell(layout: Layout, cells: string[], role: ColumnRole): string {
  return cells[layout.columnsByRole.get(role)?.[0]?.index ?? -1] ?? '';
}

/** Returns the filled cells of every column with `role`. */
export function listCells(
  layout: Layout,
  cells: string[],
  role: ColumnRole,
): { title: string; cell: string }[] {
  const columns = layout.columnsByRole.get(role);
  if (!columns) return [];
  return columns
    .map(({ title, index }) => ({ title, cell: cells[index] ?? '' }))
    .filter(({ cell }) => cell !== '');
}
