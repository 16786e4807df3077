/** Matches the apostrophe that keeps a cell such as "=1+1" from running as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@\t\n])/;
const FULL_WIDTH_NUMBER_PATTERN = /^[０-９．，]+/;
const RULER_PATTERN = /^[\s\-–—=_*~`:+|,;]*$/;

/** A longer cell is no weight or date, and would make their patterns slow. */
export const MAX_VALUE_LENGTH = 100;

/** Bounds the work on a very long row. */
export const MAX_COLUMN_COUNT = 200;

/** Normalizes the cells of a row. Those past `MAX_COLUMN_COUNT` become one, beyond any header. */
export function normalizeRow(cells: string[]): string[] {
  const overflow = cells.length > MAX_COLUMN_COUNT ? [cells.slice(MAX_COLUMN_COUNT).join(' ')] : [];
  return [...cells.slice(0, MAX_COLUMN_COUNT), ...overflow].map(normalizeCell);
}

export function normalizeCell(cell: string): string {
  return cell
    .trim()
    .replace(FORMULA_GUARD_PATTERN, '')
    .replace(FULL_WIDTH_NUMBER_PATTERN, (digits) => digits.normalize('NFKC'));
}

/** False for an empty row and for a ruler line. */
export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => !RULER_PATTERN.test(cell));
}

export function getFilledCells(cells: string[]): string[] {
  return cells.filter((cell) => cell !== '');
}

export function startsWithNumber(cell: string): boolean {
  return /^[~≈<-]?\s*[.,]?\d/.test(cell);
}
