import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';

import { findHeader } from './header';
import { ItemReader, type RefusedRow } from './ItemReader';
import { getLayoutsFromHeader, inferLayouts } from './layout';
import { readTable, type Table } from './table';
import {
  isCellProblem,
  type GearCsvError,
  type GearCsvItem,
  type GearCsvOptions,
  type GearCsvResult,
} from './types';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;
const MAX_ITEM_ROW_COUNT = API_LIMITS.maxInventoryItemCount;
/** Leaves room for titles, headings and totals, and bounds the work on a larger file. */
const MAX_TABLE_ROW_COUNT = 2 * MAX_ITEM_ROW_COUNT;

export const FILE_TOO_LARGE_ERROR: GearCsvError = {
  code: 'file_too_large',
  message: 'This file is over 2 MB. Save only the sheet with your gear, or split it in two.',
};
const TOO_MANY_ROWS_ERROR: GearCsvError = {
  code: 'too_many_rows',
  message: `This file has over ${formatNumber(MAX_ITEM_ROW_COUNT)} rows, more than an inventory holds.`,
};
const INVALID_ENCODING_ERROR: GearCsvError = {
  code: 'invalid_encoding',
  message: 'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
};
const COLUMNS_NOT_FOUND_ERROR: GearCsvError = {
  code: 'columns_not_found',
  message:
    'It isn’t clear which column is which. Add a first row such as: Name, Weight (g), Quantity.',
};
const NO_ITEMS_ERROR: GearCsvError = { code: 'no_items', message: 'This file has no gear in it.' };

/** Reads a gear list from a CSV or TSV file. docs/spreadsheets.md lists the accepted forms. */
export function parseGearCsv(bytes: Uint8Array, options: GearCsvOptions = {}): GearCsvResult {
  if (bytes.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_ERROR };
  const text = decodeText(bytes);
  if (text === undefined) return { error: INVALID_ENCODING_ERROR };

  const table = readTable(text, MAX_TABLE_ROW_COUNT);
  if (table.rows.length >= MAX_TABLE_ROW_COUNT) return { error: TOO_MANY_ROWS_ERROR };
  if (table.rows.length === 0) return { error: NO_ITEMS_ERROR };
  if (table.malformedRowNumber !== undefined) {
    const message = `Row ${String(table.malformedRowNumber)} has a quotation mark that isn’t closed at the end of its cell.`;
    return { error: { code: 'malformed_csv', message } };
  }

  const rows = readRows(table, options);
  if (!rows) return { error: COLUMNS_NOT_FOUND_ERROR };
  if (rows.length === 0) return { error: NO_ITEMS_ERROR };
  if (rows.length > MAX_ITEM_ROW_COUNT) return { error: TOO_MANY_ROWS_ERROR };

  const items = rows.filter((row): row is GearCsvItem => !isCellProblem(row));
  const refusedRows = rows.filter((row): row is RefusedRow => isCellProblem(row));
  const question = findOpenQuestion(items, refusedRows);
  if (question) return { error: question };
  const invalidRows = refusedRows.map(({ rowNumber, name, problem, missingOption }) => ({
    rowNumber,
    name,
    reason: problem,
    needsWeightUnit: missingOption === 'weightUnit',
  }));
  return { items, invalidRows };
}

function decodeText(bytes: Uint8Array): string | undefined {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    // NUL is valid UTF-8, but the server stores no text that contains it.
    return text.includes('\0') ? undefined : text;
  } catch {
    return undefined;
  }
}

function readRows(table: Table, options: GearCsvOptions): (GearCsvItem | RefusedRow)[] | undefined {
  const header = findHeader(table.rows);
  const dataRows = table.rows.slice(header?.dataIndex ?? 0);
  if (dataRows.length === 0) return [];
  const layouts = header ? getLayoutsFromHeader(header, dataRows) : inferLayouts(dataRows);
  if (layouts.length === 0) return undefined;
  return layouts.flatMap((layout) => {
    const reader = new ItemReader(layout, dataRows, table.delimiter, options);
    return dataRows.flatMap((row) => reader.readRow(row) ?? []);
  });
}

/** A few rows without a unit are refused one by one. A file without any stops for an answer. */
function findOpenQuestion(
  items: GearCsvItem[],
  refusedRows: RefusedRow[],
): GearCsvError | undefined {
  const unitlessRow = refusedRows.find(({ missingOption }) => missingOption === 'weightUnit');
  if (unitlessRow && items.every(({ weightG }) => weightG === 0)) {
    const message = `The file doesn’t say which unit it uses. ${describeRow(unitlessRow)}`;
    return { code: 'weight_unit_required', message };
  }
  const undatedRow = refusedRows.find(({ missingOption }) => missingOption === 'dateOrder');
  return undatedRow && { code: 'date_order_required', message: describeRow(undatedRow) };
}

function describeRow({ rowNumber, name, problem }: RefusedRow): string {
  return `Row ${String(rowNumber)}, ${name}: ${problem}`;
}
