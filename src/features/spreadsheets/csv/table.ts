import Papa from 'papaparse';

import { findHeader, HEADER_SEARCH_ROW_COUNT } from './header';
import type { TableRow } from './types';

const DELIMITERS = [',', ';', '\t', '|'];

/** Matches the apostrophe that keeps a cell such as "=1+1" from running as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@\t\n])/;

/** A row without it is empty or a ruler line. */
const CONTENT_PATTERN = /[\p{L}\d]/u;
const FULL_WIDTH_NUMBER_PATTERN = /^[０-９．，]+/;

export interface Table {
  /** The rows that have content. */
  rows: TableRow[];
  delimiter: string;
  /** The row at which reading stopped on an unbalanced quotation mark. */
  malformedRowNumber?: number;
}

/** Splits `text` into at most `maxRowCount` rows, with the delimiter that gives the best header. */
export function readTable(text: string, maxRowCount: number): Table {
  const lines = text.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(lines);
  return splitRows(removePaddingBeforeQuotes(lines, delimiter), delimiter, maxRowCount);
}

function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    const splitRowCount = rows.filter(({ cells }) => cells.length > 1).length;
    return { delimiter, headerScore: findHeader(rows)?.score ?? 0, splitRowCount };
  });
  // On a tie a later delimiter wins, because commas also occur in names and numbers.
  return candidates.reduce((best, candidate) =>
    (candidate.headerScore - best.headerScore || candidate.splitRowCount - best.splitRowCount) >=
      0 && candidate.splitRowCount > 0
      ? candidate
      : best,
  ).delimiter;
}

/** In a typed line such as `Rope, "60 m, dry"`, the space would hide the quotes from the parser. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  const fieldPattern = new RegExp(
    `(^|[\\n${delimiter}]) *("(?:[^"]|"")*") *(?=$|[\\n${delimiter}])`,
    'g',
  );
  return text.replace(fieldPattern, '$1$2');
}

function normalizeCell(cell: string): string {
  return cell
    .trim()
    .replace(FORMULA_GUARD_PATTERN, '')
    .replace(FULL_WIDTH_NUMBER_PATTERN, (digits) => digits.normalize('NFKC'));
}

function splitRows(text: string, delimiter: string, maxRowCount: number): Table {
  const table: Table = { rows: [], delimiter };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) table.malformedRowNumber = rowNumber;
      const cells = data.map(normalizeCell);
      if (cells.some((cell) => CONTENT_PATTERN.test(cell))) table.rows.push({ rowNumber, cells });
      if (errors.length > 0 || table.rows.length >= maxRowCount) parser.abort();
    },
  });
  return table;
}
