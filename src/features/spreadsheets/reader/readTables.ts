import { readDelimitedTable } from './delimitedText';
import { FILE_TOO_LARGE_ERROR, MAX_FILE_BYTES } from './errors';
import { readListTable } from './listText';
import type { ImportError, TablesResult } from './types';
import { isWorkbook, readWorkbookTables } from './workbook';

const INVALID_ENCODING_ERROR: ImportError = {
  code: 'invalid_encoding',
  message:
    'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” or .xlsx and try again.',
};

const COLOR_CODE_PATTERN = /\u001b\[[\d;]*m/g;

/** Reads an .xlsx workbook or a text file. docs/spreadsheets.md lists the accepted forms. */
export async function readFileTables(bytes: Uint8Array): Promise<TablesResult> {
  if (bytes.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_ERROR };
  if (isWorkbook(bytes)) return readWorkbookTables(bytes);
  const text = decodeText(bytes);
  return text === undefined ? { error: INVALID_ENCODING_ERROR } : readTextTables(text);
}

/** Reads delimited text, Markdown or a plain list as one table. */
export function readTextTables(text: string): TablesResult {
  if (text.length > MAX_FILE_BYTES) return { error: FILE_TOO_LARGE_ERROR };
  // NUL is valid UTF-8, but the server stores no text that contains it.
  if (text.includes('\0')) return { error: INVALID_ENCODING_ERROR };
  const lines = text.replace(/\r\n?/g, '\n').replace(COLOR_CODE_PATTERN, '');
  return readDelimitedTable(lines) ?? { tables: [readListTable(lines)] };
}

function decodeText(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}
