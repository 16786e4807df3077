import { isDataRow, splitIntoBlocks, type Block } from './blocks';
import { detectDateOrder } from './dateCell';
import {
  MAX_ITEM_ROW_COUNT,
  MAX_TABLE_ROW_COUNT,
  NO_ITEMS_ERROR,
  TOO_MANY_ROWS_ERROR,
} from './errors';
import { ItemReader, type ReadRow } from './ItemReader';
import { buildLayout, listCells, type Layout } from './layout';
import { DATE_KINDS, SafetyReader, type DateRole } from './SafetyReader';
import { Section } from './Section';
import type {
  GearSheet,
  GearSheetResult,
  ImportError,
  InvalidRow,
  ParseOptions,
  Table,
  TableRow,
} from './types';
import { createWeightReader } from './weightReader';

const LIST_LAYOUT = buildLayout(
  (['name', 'weight', 'quantity'] as const).map((role, index) => ({
    key: role,
    index,
    role,
    title: '',
    sample: '',
  })),
);

/** Reads each row of `table` as an item, a refusal or a skipped row. */
export function parseGearTable(table: Table, options: ParseOptions): GearSheetResult {
  if (table.rows.length >= MAX_TABLE_ROW_COUNT) return { error: TOO_MANY_ROWS_ERROR };
  const blocks = splitIntoBlocks(table.rows, options.columnRoles);
  const dateOrder = detectDateOrder(blocks.flatMap(listDateCells)) ?? options.dateOrder;
  const safetyReader = new SafetyReader({ ...options, dateOrder });
  const rows = readBlocks(blocks, table, safetyReader, options);
  if (rows.every((row) => 'kind' in row && row.kind === 'header')) return { error: NO_ITEMS_ERROR };

  const sheet: GearSheet = {
    items: rows.filter((row) => 'weightG' in row),
    invalidRows: rows.filter((row) => 'reason' in row),
    skippedRows: rows.filter((row) => 'kind' in row),
    tables: blocks
      .map(({ firstRowNumber, firstColumnIndex, layout }) => ({
        firstRowNumber,
        columns: layout.columns
          .filter(({ title, sample }) => title !== '' || sample !== '')
          .map((column) => ({ ...column, index: firstColumnIndex + column.index })),
      }))
      .filter(({ columns }) => columns.length > 0),
    unknownStatuses: [...safetyReader.unknownStatusesByKey.values()],
  };
  if (sheet.items.length + sheet.invalidRows.length > MAX_ITEM_ROW_COUNT) {
    return { error: TOO_MANY_ROWS_ERROR };
  }
  const question = findOpenQuestion(sheet);
  return question ? { error: question } : sheet;
}

function listDateCells({ layout, rows }: Block): string[] {
  return (Object.keys(DATE_KINDS) as DateRole[])
    .filter((role) => layout.columnsByRole.has(role))
    .flatMap((role) =>
      rows.filter(isDataRow).flatMap(({ cells }) => listCells(layout, cells, role)),
    )
    .map(({ cell }) => cell);
}

function readBlocks(
  blocks: Block[],
  table: Table,
  safetyReader: SafetyReader,
  { weightUnit, itemRowKeys }: ParseOptions,
): ReadRow[] {
  // A heading reaches into the blocks below it, but not into those beside it.
  const sectionsByColumnIndex = new Map<number, Section>();
  return blocks.flatMap(({ layout, rows, firstColumnIndex }) => {
    const section = sectionsByColumnIndex.get(firstColumnIndex) ?? new Section(table.sheetName);
    sectionsByColumnIndex.set(firstColumnIndex, section);
    const createReader = (rowLayout: Layout, layoutRows: TableRow[]): ItemReader => {
      const readWeight = createWeightReader(rowLayout, layoutRows, table.pointMeaning, weightUnit);
      return new ItemReader(rowLayout, section, safetyReader, readWeight);
    };
    const isListItem = (row: TableRow): boolean => row.kind === 'listItem';
    const cellReader = createReader(layout, rows.filter(isDataRow));
    const lineReader = createReader(LIST_LAYOUT, rows.filter(isListItem));
    return rows.map((row) => {
      const key = `${String(row.rowNumber)}:${String(firstColumnIndex)}`;
      const reader = isListItem(row) ? lineReader : cellReader;
      return reader.readRow(row, key, itemRowKeys?.has(key) ?? false);
    });
  });
}

/** A few rows without a unit are refused one by one. A file without any stops for an answer. */
function findOpenQuestion({ items, invalidRows }: GearSheet): ImportError | undefined {
  const unitlessRow = invalidRows.find(({ missingAnswer }) => missingAnswer === 'weightUnit');
  if (unitlessRow && items.every(({ weightG }) => weightG === 0)) {
    const message = `The list doesn’t say which unit it uses. ${describeRow(unitlessRow)}`;
    return { code: 'weight_unit_required', message };
  }
  const undatedRow = invalidRows.find(({ missingAnswer }) => missingAnswer === 'dateOrder');
  return undatedRow && { code: 'date_order_required', message: describeRow(undatedRow) };
}

function describeRow({ rowNumber, name, reason }: InvalidRow): string {
  return `Row ${String(rowNumber)}, ${name}: ${reason}`;
}
