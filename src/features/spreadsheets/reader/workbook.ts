import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { hasContent, normalizeCell } from './cells';
import { NO_ITEMS_ERROR } from './errors';
import type { ImportError, Table, TablesResult } from './types';
import { WorkbookAnnotations } from './workbookAnnotations';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Matches a filled cell past column CZ or row 99,999. The parser allocates every cell before it. */
const DISTANT_CELL_PATTERN =
  /<(?:\w+:)?c [^<>]*\br="(?:[A-Z]{3}\d+|[D-Z][A-Z]\d+|[A-Z]+\d{6,})"[^<>]*(?<!\/)>/;
/** Excel's own precision, which hides binary rounding errors. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const WORKBOOK_TOO_LARGE_ERROR: ImportError = {
  code: 'file_too_large',
  message: 'This workbook is too large. Copy the rows with your gear into a new one.',
};
const INVALID_WORKBOOK_ERROR: ImportError = {
  code: 'invalid_workbook',
  message: 'This file isn’t a readable Excel workbook. Save it as .xlsx or “CSV UTF-8”.',
};

export function isWorkbook(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Reads the sheets of an .xlsx file that have content. */
export async function readWorkbookTables(bytes: Uint8Array): Promise<TablesResult> {
  try {
    const parts = unpackXmlParts(bytes);
    if (!parts) return { error: WORKBOOK_TOO_LARGE_ERROR };
    for (const [name, part] of Object.entries(parts)) {
      if (!name.includes('worksheets/')) continue;
      // Latin-1 keeps every byte as it is.
      const xml = strFromU8(part, true);
      if (DISTANT_CELL_PATTERN.test(xml)) return { error: WORKBOOK_TOO_LARGE_ERROR };
      // The parser would read a formula error, such as #REF! in a date column, as an empty cell.
      parts[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'), true);
    }
    // The parser would inflate a large part in a Worker, which Hermes lacks.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    const tables = sheets
      .map(({ sheet, data }) => buildTable(sheet, data))
      .filter(({ rows }) => rows.length > 0);
    const annotations = new WorkbookAnnotations(parts);
    for (const { sheetName, rows } of tables) annotations.annotateRows(sheetName, rows);
    return tables.length > 0 ? { tables } : { error: NO_ITEMS_ERROR };
  } catch {
    return { error: INVALID_WORKBOOK_ERROR };
  }
}

/** Returns undefined past `MAX_UNPACKED_BYTES`. No part inflates beyond the size that it declares. */
function unpackXmlParts(bytes: Uint8Array): Unzipped | undefined {
  let unpackedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedByteCount += Math.max(size, originalSize);
      return unpackedByteCount <= MAX_UNPACKED_BYTES;
    },
  });
  return unpackedByteCount <= MAX_UNPACKED_BYTES ? parts : undefined;
}

function buildTable(sheetName: string, data: unknown[][]): Table {
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
    .filter(({ cells }) => hasContent(cells));
  const hasFraction = data.some((values) =>
    values.some((value) => typeof value === 'number' && !Number.isInteger(value)),
  );
  return { rows, sheetName, pointMeaning: hasFraction ? 'decimal' : 'unknown' };
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return normalizeCell(value);
  if (typeof value === 'number') return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  if (typeof value === 'boolean') return String(value);
  // The parser gives a date cell as midnight UTC.
  return value instanceof Date ? value.toISOString().slice(0, 10) : '';
}
