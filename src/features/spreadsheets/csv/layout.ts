import {
  rankHeaderTitle,
  readWeightHeader,
  startsWithNumber,
  type Header,
  type WeightHeader,
} from './header';
import { HEADER_SYNONYMS, type ColumnRole } from './headerSynonyms';
import type { TableRow } from './types';
import { isBlankCell, normalizePhrase, readWeightUnit } from './words';

const SAMPLE_ROW_COUNT = 200;
const LIGHTERPACK_TITLES = 'name,category,desc,qty,weight,unit,url,price,worn,consumable'.split(
  ',',
);

export interface WeightColumn extends WeightHeader {
  index: number;
}

/** Where one table's values are. A sheet can hold several tables side by side. */
export interface Layout {
  titles: string[];
  columns: Partial<Record<ColumnRole, number>>;
  /** In order of preference. */
  weightColumns: WeightColumn[];
}

type ColumnKind = 'empty' | 'unit' | 'number' | 'text';

/** Roles whose titles have other meanings too, such as "nombre" and "item", settled by content. */
const KINDS_BY_ROLE: Partial<Record<ColumnRole, ColumnKind[]>> = {
  name: ['text'],
  quantity: ['number', 'empty'],
  unit: ['unit'],
};

export function getLayoutsFromHeader(header: Header, dataRows: TableRow[]): Layout[] {
  const { titles } = header;
  const firstLayout = buildLayout(titles, dataRows);
  const nameTitle = titles[firstLayout.columns.name ?? -1];
  const nameIndexes = titles.flatMap((title, index) => (title && title === nameTitle ? index : []));
  const nameOffset = nameIndexes[0] ?? 0;
  const layouts =
    nameIndexes.length < 2
      ? [firstLayout]
      : nameIndexes.map((nameIndex, position) => {
          const end = (nameIndexes[position + 1] ?? Infinity) - nameOffset;
          const isInTable = (index: number): boolean =>
            index >= nameIndex - nameOffset && index < end;
          return buildLayout(
            titles.map((title, index) => (isInTable(index) ? title : '')),
            dataRows,
          );
        });
  return layouts.filter(hasNameColumn).map((layout) => ({
    ...layout,
    titles,
    weightColumns: layout.weightColumns.map((column) => ({
      ...column,
      unit: column.unit ?? header.titleUnit,
    })),
  }));
}

/** Names the columns of a file with no header by their content. Returns none when that is unclear. */
export function inferLayouts(rows: TableRow[]): Layout[] {
  const columnCount = Math.max(...rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells.length));
  const kinds = Array.from({ length: columnCount }, (_, index) => getColumnKind(rows, index));
  if (kinds[3] === 'number' && kinds[5] === 'unit') return [buildLayout(LIGHTERPACK_TITLES, rows)];

  const numberIndexes = kinds.flatMap((kind, index) => (kind === 'number' ? index : []));
  const weightIndex =
    numberIndexes.find((index) => kinds[index + 1] === 'unit' || hasUnitsInCells(rows, index)) ??
    (numberIndexes.length === 1 ? numberIndexes[0] : undefined);
  const otherIndexes = numberIndexes.filter((index) => index !== weightIndex);
  const isNameList = kinds.filter((kind) => kind !== 'empty').length === 1;
  if (weightIndex === undefined ? !isNameList : otherIndexes.length > 1) return [];

  const titles = kinds.map((_kind, index) => {
    if (index === kinds.indexOf('text')) return 'name';
    if (index === weightIndex) return 'weight';
    return index === otherIndexes[0] ? 'qty' : '';
  });
  return [buildLayout(titles, rows)].filter(hasNameColumn);
}

function hasNameColumn({ columns }: Layout): boolean {
  return (columns.name ?? columns.product ?? columns.description) !== undefined;
}

function buildLayout(titles: string[], dataRows: TableRow[]): Layout {
  const kinds = titles.map((_title, index) => getColumnKind(dataRows, index));
  const weightColumns = titles
    .flatMap((title, index) => {
      const weightHeader = kinds[index] === 'unit' ? undefined : readWeightHeader(title);
      const isOtherRole = rankHeaderTitle(title, 'worn') ?? rankHeaderTitle(title, 'consumable');
      return weightHeader && isOtherRole === undefined ? { ...weightHeader, index } : [];
    })
    .sort((first, second) => rankWeightColumn(first) - rankWeightColumn(second));

  const usedIndexes = new Set(weightColumns.map(({ index }) => index));
  const columns: Layout['columns'] = {};
  for (const role of Object.keys(HEADER_SYNONYMS) as ColumnRole[]) {
    const [best] = titles
      .flatMap((title, index) => {
        const rank = usedIndexes.has(index) ? undefined : rankHeaderTitle(title, role);
        return rank !== undefined && matchesColumnRole(role, title, dataRows, index)
          ? { index, rank }
          : [];
      })
      .sort((first, second) => first.rank - second.rank);
    if (!best) continue;
    columns[role] = best.index;
    usedIndexes.add(best.index);
  }

  const findUnusedColumn = (kind: ColumnKind, start: number): number | undefined => {
    const index = kinds.findIndex(
      (other, at) => at >= start && other === kind && !usedIndexes.has(at),
    );
    return index < 0 ? undefined : index;
  };
  const tableStart = titles.findIndex((title) => title !== '');
  columns.unit ??= findUnusedColumn('unit', weightColumns[0]?.index ?? 0);
  const layout = { titles, columns, weightColumns };
  if (!hasNameColumn(layout)) columns.name = findUnusedColumn('text', Math.max(tableStart - 1, 0));
  return layout;
}

/** Prefers the weight of one to a total, and the unit that was rounded least. */
function rankWeightColumn({ isTotal, unit }: WeightHeader): number {
  return (isTotal ? 10 : 0) + ['g', 'oz', 'kg', 'lb', undefined].indexOf(unit);
}

function matchesColumnRole(
  role: ColumnRole,
  title: string,
  rows: TableRow[],
  index: number,
): boolean {
  const phrase = normalizePhrase(title);
  const isAmbiguousTitle = /^(nombre|item|units?|number|num|numero|no|nr|n|#|amount|kit)$/.test(
    phrase,
  );
  if (!isAmbiguousTitle && role !== 'unit') return true;
  if (role === 'quantity' && isRowCounter(rows, index)) return false;
  return KINDS_BY_ROLE[role]?.includes(getColumnKind(rows, index)) ?? true;
}

/** Reports whether a column counts 1, 2, 3, as "No." does when it numbers the rows. */
function isRowCounter(rows: TableRow[], index: number): boolean {
  const numbers = getSampleCells(rows, index).filter(startsWithNumber).map(parseFloat);
  const minimumCount = index === 0 ? 2 : 4;
  return numbers.length >= minimumCount && numbers.every((value, at) => value === at + 1);
}

function getSampleCells(rows: TableRow[], index: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[index] ?? '')
    .filter((cell) => !isBlankCell(cell));
}

function hasUnitsInCells(rows: TableRow[], index: number): boolean {
  return getSampleCells(rows, index).some((cell) =>
    readWeightUnit(/[a-z.]+$/i.exec(cell)?.[0] ?? ''),
  );
}

function getColumnKind(rows: TableRow[], index: number): ColumnKind {
  const cells = getSampleCells(rows, index);
  if (cells.length === 0) return 'empty';
  const isMostly = (predicate: (cell: string) => unknown): boolean =>
    cells.filter(predicate).length * 2 >= cells.length;
  if (isMostly(readWeightUnit)) return 'unit';
  return isMostly(isNumericCell) ? 'number' : 'text';
}

/** True for "2", "2 lb 3 oz" and "4 pcs", but not for the name "60 m rope". */
function isNumericCell(cell: string): boolean {
  const words = cell.match(/\p{L}+/gu) ?? [];
  const hasShortSuffix = words.join('').length <= 3;
  return startsWithNumber(cell) && (hasShortSuffix || words.every(readWeightUnit));
}
