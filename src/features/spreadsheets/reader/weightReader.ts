import { parseDecimal, type WeightUnit } from '@/lib/weightUnits';

import { MAX_VALUE_LENGTH } from './cells';
import { getCell, type Layout, type WeightColumn } from './layout';
import { isCellProblem, type CellProblem, type PointMeaning, type TableRow } from './types';
import { detectPointMeaning, PER_METER_PATTERN, readWeightCell } from './weightCell';
import { isBlankCell, readWeightUnit } from './words';

export interface RowWeight {
  /** Unrounded. */
  weightG: number;
  isTotal: boolean;
}

const LENGTH_PATTERN = /(?<![\d.,])(\d+(?:[.,]\d+)?)\s?(m|met(?:er|re|ro|ri)s?|mètres?|cm|ft)\b/gi;
const METERS_PER_UNIT: Record<string, number> = { cm: 0.01, ft: 0.3048 };

const SPLIT_UNITS = [
  { major: 'lb', minor: 'oz', minorPerMajor: 16 },
  { major: 'kg', minor: 'g', minorPerMajor: 1000 },
] as const;

/** Returns a function that reads a row's weight from the first weight column that has one. */
export function createWeightReader(
  layout: Layout,
  rows: TableRow[],
  formatPointMeaning: PointMeaning,
  fallbackUnit: WeightUnit | undefined,
): (cells: string[]) => RowWeight | CellProblem {
  const { weightColumns } = layout;
  const weightCells = rows.flatMap(({ cells }) =>
    weightColumns.map(({ index }) => cells[index] ?? ''),
  );
  const pointMeaning = detectPointMeaning(
    weightCells.filter((cell) => cell.length <= MAX_VALUE_LENGTH),
    formatPointMeaning,
  );
  const splitColumns = findSplitColumns(weightColumns, rows);
  const columnGroups = splitColumns ? [splitColumns] : weightColumns.map((column) => [column]);
  // A unit column describes the one weight column whose title names no unit.
  const unitColumnTarget = weightColumns.find(({ unit }) => !unit) ?? weightColumns[0];

  function readColumn(cells: string[], column: WeightColumn): number | CellProblem {
    const cell = cells[column.index] ?? '';
    const unitCell =
      column === unitColumnTarget || !column.unit ? getCell(layout, cells, 'unit') : '';
    if (cell.length + unitCell.length > MAX_VALUE_LENGTH)
      return { problem: 'The weight is not a number.' };
    const rowUnit = readWeightUnit(unitCell.replace(PER_METER_PATTERN, ''));
    if (!rowUnit && !isBlankCell(unitCell) && !isBlankCell(cell)) {
      return { problem: `“${unitCell}” is not a unit of weight. Use g, kg, oz or lb.` };
    }
    const unit = rowUnit ?? column.unit ?? fallbackUnit;
    const weightG = readWeightCell(cell.replace(PER_METER_PATTERN, ''), unit, pointMeaning);
    const isPerMeter =
      column.role === 'weightPerMeter' || PER_METER_PATTERN.test(`${cell} ${unitCell}`);
    return isPerMeter && !isCellProblem(weightG) ? weightG * readLengthM(layout, cells) : weightG;
  }

  return (cells) => {
    for (const group of columnGroups) {
      let weightG = 0;
      for (const column of group) {
        const partG = readColumn(cells, column);
        if (isCellProblem(partG)) return partG;
        weightG += partG;
      }
      if (weightG > 0)
        return { weightG, isTotal: group.some(({ role }) => role === 'totalWeight') };
    }
    return { weightG: 0, isTotal: false };
  };
}

/** Reads the length column, else the one length in the name. Returns 0 when it is unknown. */
function readLengthM(layout: Layout, cells: string[]): number {
  const lengthCell = getCell(layout, cells, 'length');
  const lengthTitle = layout.columnsByRole.get('length')?.[0]?.title ?? '';
  const titleUnit = /\b(cm|ft)\b/i.exec(lengthTitle)?.[0] ?? 'm';
  const text = isBlankCell(lengthCell)
    ? (['name', 'model', 'type', 'description'] as const)
        .map((role) => getCell(layout, cells, role))
        .join(' ')
    : `${lengthCell} ${titleUnit}`;
  const lengthsM = new Set(
    Array.from(
      text.matchAll(LENGTH_PATTERN),
      ([, digits = '', unit = '']) =>
        (parseDecimal(digits) ?? 0) * (METERS_PER_UNIT[unit.toLowerCase()] ?? 1),
    ),
  );
  return lengthsM.size === 1 ? ([...lengthsM][0] ?? 0) : 0;
}

/** Finds "lb" and "oz" columns that are parts of one weight, not the same weight twice. */
function findSplitColumns(columns: WeightColumn[], rows: TableRow[]): WeightColumn[] | undefined {
  const itemColumns = columns.filter(({ role }) => role === 'weight');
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
