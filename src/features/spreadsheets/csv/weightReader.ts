import type { WeightUnit } from '@/lib/weightUnits';

import type { Layout, WeightColumn } from './layout';
import { isCellProblem, type CellProblem, type TableRow } from './types';
import { detectPointMeaning, readWeightCell } from './weightCell';
import { isBlankCell, readWeightUnit } from './words';

export interface RowWeight {
  /** Unrounded. */
  weightG: number;
  isTotal: boolean;
}

const SPLIT_UNITS = [
  { major: 'lb', minor: 'oz', minorPerMajor: 16 },
  { major: 'kg', minor: 'g', minorPerMajor: 1000 },
] as const;

/** Returns a function that reads a row's weight from the first weight column that has one. */
export function createWeightReader(
  layout: Layout,
  rows: TableRow[],
  delimiter: string,
  fallbackUnit: WeightUnit | undefined,
): (cells: string[]) => RowWeight | CellProblem {
  const { weightColumns, columns } = layout;
  const weightCells = rows.flatMap(({ cells }) =>
    weightColumns.map(({ index }) => cells[index] ?? ''),
  );
  const pointMeaning = detectPointMeaning(weightCells, delimiter);
  const splitColumns = findSplitColumns(weightColumns, rows);
  const columnGroups = splitColumns ? [splitColumns] : weightColumns.map((column) => [column]);
  // A unit column describes the one weight column whose title names no unit.
  const unitColumnTarget = weightColumns.find(({ unit }) => !unit) ?? weightColumns[0];

  function readColumn(cells: string[], column: WeightColumn): number | CellProblem {
    const cell = cells[column.index] ?? '';
    const unitCell =
      column === unitColumnTarget || !column.unit ? (cells[columns.unit ?? -1] ?? '') : '';
    const rowUnit = readWeightUnit(unitCell);
    if (!rowUnit && !isBlankCell(unitCell) && !isBlankCell(cell)) {
      return { problem: `“${unitCell}” is not a unit of weight. Use g, kg, oz or lb.` };
    }
    return readWeightCell(cell, rowUnit ?? column.unit ?? fallbackUnit, pointMeaning);
  }

  return (cells) => {
    for (const group of columnGroups) {
      let weightG = 0;
      for (const column of group) {
        const partG = readColumn(cells, column);
        if (isCellProblem(partG)) return partG;
        weightG += partG;
      }
      if (weightG > 0) return { weightG, isTotal: group.some(({ isTotal }) => isTotal) };
    }
    return { weightG: 0, isTotal: false };
  };
}

/** Finds "lb" and "oz" columns that are parts of one weight, not the same weight twice. */
function findSplitColumns(columns: WeightColumn[], rows: TableRow[]): WeightColumn[] | undefined {
  const itemColumns = columns.filter(({ isTotal }) => !isTotal);
  for (const { major, minor, minorPerMajor } of SPLIT_UNITS) {
    const majorColumn = itemColumns.find(({ unit }) => unit === major);
    const minorColumn = itemColumns.find(({ unit }) => unit === minor);
    if (!majorColumn || !minorColumn || itemColumns.length > 2) continue;
    const getNumber = (cells: string[], { index }: WeightColumn): number =>
      Number((cells[index] ?? '').replace(',', '.'));
    const majorRows = rows.filter(({ cells }) => getNumber(cells, majorColumn) > 0);
    const splitRows = majorRows.filter(
      ({ cells }) =>
        /^\d+$/.test(cells[majorColumn.index] ?? '') &&
        getNumber(cells, minorColumn) < minorPerMajor,
    );
    if (splitRows.length * 2 > majorRows.length) return [majorColumn, minorColumn];
  }
  return undefined;
}
