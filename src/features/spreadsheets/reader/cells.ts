/** Matches the apostrophe that keeps a cell such as "=1+1" from running as a formula. */
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@\t\n])/;
const FULL_WIDTH_NUMBER_PATTERN = /^[０-９．，]+/;
const RULER_PATTERN = /^[\s\-–—=_*~`:+|,;]*$/;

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
