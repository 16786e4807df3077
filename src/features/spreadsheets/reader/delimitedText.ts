import Papa from 'papaparse';

import { hasContent, normalizeRow } from './cells';
import { MAX_TABLE_ROW_COUNT } from './errors';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import { hasListMarker, isMarkdownTable } from './listText';
import type { TableRow, TablesResult } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
/** The score of a header that names at least two columns. */
const MIN_HEADER_SCORE = 3;

interface SplitText {
  rows: TableRow[];
  /** The row at which reading stopped on an unbalanced quotation mark. */
  malformedRowNumber?: number;
}

interface DelimiterCandidate {
  delimiter: string;
  sampleRows: TableRow[];
  headerScore: number;
  splitRowCount: number;
}

/** Reads CSV or TSV whose lines end in "\n". Returns undefined for a list or Markdown. */
export function readDelimitedTable(text: string): TablesResult | undefined {
  const candidate = chooseDelimiter(text);
  const { delimiter } = candidate;
  if (!isDelimited(candidate) || (delimiter === '|' && isMarkdownTable(text))) return undefined;

  const unpaddedText = removePaddingBeforeQuotes(text, delimiter);
  const { rows, malformedRowNumber } = splitRows(unpaddedText, delimiter, MAX_TABLE_ROW_COUNT);
  if (malformedRowNumber !== undefined) {
    const message = `Row ${String(malformedRowNumber)} has a quotation mark that isn’t closed at the end of its cell.`;
    return { error: { code: 'malformed_csv', message } };
  }
  // Spreadsheets separate with semicolons where the comma is the decimal mark.
  const pointMeaning = delimiter === ';' ? 'thousands' : 'unknown';
  return { tables: [{ rows, sheetName: '', pointMeaning }] };
}

function chooseDelimiter(text: string): DelimiterCandidate {
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
    const headerScore = findHeader(rows)?.score ?? 0;
    return { delimiter, sampleRows: rows, headerScore, splitRowCount };
  });
  // On a tie a later delimiter wins, because commas also occur in names and numbers.
  return candidates.reduce((best, candidate) =>
    (candidate.headerScore - best.headerScore || candidate.splitRowCount - best.splitRowCount) >=
      0 && candidate.splitRowCount > 0
      ? candidate
      : best,
  );
}

/** Without a header, most rows must have cells that are not just a sentence's commas. */
function isDelimited({ delimiter, sampleRows, headerScore }: DelimiterCandidate): boolean {
  if (headerScore >= MIN_HEADER_SCORE) return true;
  const cellRows = sampleRows.filter(({ cells }) => {
    if (cells.length < 2 || hasListMarker(cells.join(delimiter))) return false;
    // In "Rope 3,2 kg" the comma is a decimal mark.
    const isSplitNumber = /\s\d+$/.test(cells[0] ?? '') && /^\d+\s*\p{L}/u.test(cells[1] ?? '');
    const hasNumber = cells.some((cell) => /^[\d.]+$/.test(cell));
    return delimiter !== ',' || (!isSplitNumber && (hasNumber || cells.length > 2));
  });
  return cellRows.length * 2 >= Math.max(sampleRows.length, 1);
}

/** In a typed line such as `Rope, "60 m, dry"`, the space would hide the quotes from the parser. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  const fieldPattern = new RegExp(
    `(^|[\\n${delimiter}]) *("(?:[^"]|"")*") *(?=$|[\\n${delimiter}])`,
    'g',
  );
  return text.replace(fieldPattern, '$1$2');
}

function splitRows(text: string, delimiter: string, maxRowCount: number): SplitText {
  const result: SplitText = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) result.malformedRowNumber = rowNumber;
      const cells = normalizeRow(data);
      if (hasContent(cells)) result.rows.push({ rowNumber, cells });
      if (errors.length > 0 || result.rows.length >= maxRowCount) parser.abort();
    },
  });
  return result;
}
