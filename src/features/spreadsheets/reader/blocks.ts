import { getFilledCells, MAX_COLUMN_COUNT } from './cells';
import { proposeRolesFromContent, proposeRolesFromTitles } from './columnRoles';
import { findHeader, isHeaderRow, NAME_ROLES, readWeightHeader, type Header } from './header';
import type { ColumnRole } from './headerSynonyms';
import { buildLayout, type Layout } from './layout';
import type { ImportAnswers, SheetColumn, TableRow } from './types';
import { readWeightUnit } from './words';

/** The rows under one header. A sheet can hold several, stacked or side by side. */
export interface Block {
  layout: Layout;
  /** The sheet's column at which the block starts. The cells of `rows` count from there. */
  firstColumnIndex: number;
  firstRowNumber: number;
  rows: TableRow[];
}

interface RowGroup {
  header?: Pick<Header, 'titles' | 'titleUnit'>;
  firstRowNumber: number;
  rows: TableRow[];
}

export function isDataRow(row: TableRow): boolean {
  return row.kind === undefined;
}

/** Splits `rows` into blocks, and marks the titles and headers among them. */
export function splitIntoBlocks(
  rows: TableRow[],
  columnRoles: ImportAnswers['columnRoles'],
): Block[] {
  return groupRowsByHeader(rows).flatMap((group) => {
    const ranges = findColumnRanges(group);
    return ranges.map(([start, end]) => {
      const blockRows = group.rows
        .map((row) => (ranges.length > 1 ? sliceRow(row, start, end) : row))
        .filter(({ cells }) => cells.some((cell) => cell !== ''));
      const titles = group.header?.titles.slice(start, end).slice(0, MAX_COLUMN_COUNT);
      const columns = proposeColumns(titles, blockRows.filter(isDataRow)).map((column) => ({
        ...column,
        key: `${String(group.firstRowNumber)}:${String(start + column.index)}`,
      }));
      return {
        layout: buildLayout(columns, columnRoles, group.header?.titleUnit),
        firstColumnIndex: start,
        firstRowNumber: group.firstRowNumber,
        rows: blockRows,
      };
    });
  });
}

function sliceRow(row: TableRow, start: number, end = Infinity): TableRow {
  return {
    ...row,
    cells: row.cells.slice(start, end),
    mergedCells: row.mergedCells?.slice(start, end),
    marks: row.marks
      ?.filter(({ index }) => index >= start && index < end)
      .map((mark) => ({ ...mark, index: mark.index - start })),
  };
}

function groupRowsByHeader(rows: TableRow[]): RowGroup[] {
  // In Markdown, any number of list lines can precede the first table.
  const startIndex = Math.max(rows.findIndex(isDataRow), 0);
  const header = findHeader(rows.slice(startIndex));
  const headerIndex = startIndex + (header?.index ?? 0);
  const dataIndex = startIndex + (header?.dataIndex ?? 0);
  let group: RowGroup = { header, firstRowNumber: rows[headerIndex]?.rowNumber ?? 1, rows: [] };
  const groups = [group];

  for (const [index, row] of rows.entries()) {
    const titles = group.header?.titles ?? [];
    const isRepeat = isDataRow(row) && isRepeatedHeader(row.cells, titles);
    if (!isDataRow(row)) {
      group.rows.push(row);
    } else if (index < dataIndex) {
      group.rows.push({ ...row, kind: index < headerIndex ? 'title' : 'header' });
    } else if (isRepeat || (isHeaderRow(row.cells) && !hasUnitValue(row.cells, titles))) {
      markLastRowAsHeading(group.rows);
      if (!isRepeat) {
        const nextHeader = { titles: row.cells, titleUnit: header?.titleUnit };
        group = { header: nextHeader, firstRowNumber: row.rowNumber, rows: [] };
        groups.push(group);
      }
      group.rows.push({ ...row, kind: 'header' });
    } else {
      group.rows.push(row);
    }
  }
  return groups;
}

/** A header that is repeated for each section may have the section's name in one cell. */
function isRepeatedHeader(cells: string[], titles: string[]): boolean {
  const otherCellCount = cells.filter((cell, index) => cell !== (titles[index] ?? '')).length;
  if (otherCellCount === 0) return true;
  const hasWeightTitle = (cell: string, index: number): boolean =>
    cell === titles[index] && readWeightHeader(cell) !== undefined;
  return otherCellCount === 1 && cells[0] !== titles[0] && cells.some(hasWeightTitle);
}

/** True for a row such as "Kit,,g" under "Item,Weight,Unit". */
function hasUnitValue(cells: string[], titles: string[]): boolean {
  return cells.some(
    (cell, index) => readWeightUnit(cell) && !readWeightHeader(titles[index] ?? ''),
  );
}

/** A lone cell right above a header is the heading of its table. */
function markLastRowAsHeading(rows: TableRow[]): void {
  const lastRow = rows.at(-1);
  if (lastRow && isDataRow(lastRow) && getFilledCells(lastRow.cells).length === 1) {
    rows[rows.length - 1] = { ...lastRow, kind: 'heading' };
  }
}

/** Tables side by side repeat the title of the name column. */
function findColumnRanges({ header, rows }: RowGroup): [start: number, end?: number][] {
  const titles = header?.titles.slice(0, MAX_COLUMN_COUNT) ?? [];
  const roles = proposeRolesFromTitles(titles, rows.filter(isDataRow));
  const nameRole = NAME_ROLES.find((role) => roles.includes(role));
  const nameTitle = nameRole && titles[roles.indexOf(nameRole)];
  const nameIndexes = titles.flatMap((title, index) => (title && title === nameTitle ? index : []));
  const starts = nameIndexes.map((index) => index - (nameIndexes[0] ?? 0));
  return starts.length < 2 ? [[0]] : starts.map((start, at) => [start, starts[at + 1]]);
}

function proposeColumns(
  titles: string[] | undefined,
  rows: TableRow[],
): Omit<SheetColumn, 'key'>[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const roles: (ColumnRole | null)[] = titles
    ? proposeRolesFromTitles(titles, rows)
    : proposeRolesFromContent(Math.min(columnCount, MAX_COLUMN_COUNT), rows);
  return roles.map((role, index) => ({
    index,
    role,
    title: titles?.[index] ?? '',
    sample: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
  }));
}
