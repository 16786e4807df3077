import { getFilledCells, MAX_VALUE_LENGTH, startsWithNumber } from './cells';
import { NAME_ROLES, rankTitleRoles, readWeightHeader } from './header';
import { HEADER_SYNONYMS, type ColumnRole, type TitledRole } from './headerSynonyms';
import { findRetiredPhrase, readStatusCell } from './statusCell';
import type { TableRow } from './types';
import { isBooleanCell } from './valueCells';
import { PER_METER_PATTERN } from './weightCell';
import { isBlankCell, normalizePhrase, readWeightUnit } from './words';

const SAMPLE_ROW_COUNT = 200;
/** A longer cell is a remark or a link. */
const MAX_STATUS_LENGTH = 30;
const LIGHTERPACK_ROLES: (ColumnRole | null)[] = [
  'name',
  'category',
  'description',
  'quantity',
  'weight',
  'unit',
  null,
  null,
  'worn',
  'consumable',
];

/** Roles that several columns can have at once. */
export const REPEATABLE_ROLES: ReadonlySet<ColumnRole> = new Set([
  'weight',
  'totalWeight',
  'notes',
  'condition',
  'expiry',
  'manufacturedOn',
  'inspectedOn',
]);

type ColumnKind = 'empty' | 'unit' | 'number' | 'text';

/** Titles with two meanings, such as "nombre" and "units", which the content settles. */
const AMBIGUOUS_TITLE_PATTERN = /^(nombre|item|units?|number|amount|kit)$/;
/** Titles that ask for a verdict on the item, such as "Safe to use?" and "Pass/Fail". */
const VERDICT_TITLE_PATTERN =
  /^(ok|i o)$|\b(safe|usable|serviceable|fit for|passed|fail(ed)?|damaged?|defects?|quarantined?|einsatzbereit|verwendbar|bestanden|defekt|beschadigt|mangel|gesperrt|utilisable|endommage|defauts?|utilizzabile|danneggiato|difetti|utilizable|danado|defectos?)\b/;
const KINDS_BY_ROLE: Partial<Record<ColumnRole, ColumnKind[]>> = {
  name: ['text'],
  quantity: ['number', 'empty'],
  unit: ['unit'],
};

/** Proposes a role for each of `titles`. Null ignores the column. */
export function proposeRolesFromTitles(titles: string[], rows: TableRow[]): (ColumnRole | null)[] {
  const kinds = titles.map((_title, index) => getColumnKind(rows, index));
  const ranks = titles.map(rankTitleRoles);
  const roles = titles.map((title, index): ColumnRole | null => {
    const isFlag = ranks[index]?.has('worn') === true || ranks[index]?.has('consumable') === true;
    return isFlag || kinds[index] === 'unit' ? null : (readWeightHeader(title)?.role ?? null);
  });

  function matchesContent(role: TitledRole, index: number): boolean {
    const phrase = normalizePhrase(titles[index] ?? '');
    // In the first column, "Number" numbers the rows and "Retired" heads a section.
    if (index === 0 && (phrase === 'number' || role === 'retired')) return false;
    if (role !== 'unit' && !AMBIGUOUS_TITLE_PATTERN.test(phrase)) return true;
    return KINDS_BY_ROLE[role]?.includes(kinds[index] ?? 'empty') ?? true;
  }

  for (const role of Object.keys(HEADER_SYNONYMS) as TitledRole[]) {
    const candidates = ranks
      .flatMap((rankByRole, index) => {
        const rank = roles[index] ? undefined : rankByRole.get(role);
        return rank !== undefined && matchesContent(role, index) ? { index, rank } : [];
      })
      .sort((first, second) => first.rank - second.rank);
    const chosen = REPEATABLE_ROLES.has(role) ? candidates : candidates.slice(0, 1);
    for (const { index } of chosen) roles[index] = role;
  }

  function assignUnusedColumn(role: ColumnRole, kind: ColumnKind): void {
    const index = kinds.findIndex((other, at) => other === kind && !roles[at]);
    if (index >= 0 && !roles.includes(role)) roles[index] = role;
  }
  assignUnusedColumn('unit', 'unit');
  const hasName = NAME_ROLES.some((role) => role !== 'type' && roles.includes(role));
  if (!hasName && !(roles.includes('type') && roles.includes('brand'))) {
    assignUnusedColumn('name', 'text');
  }
  return roles.map((role, index) =>
    holdsStatuses(role, titles[index] ?? '', rows, index) ? 'condition' : role,
  );
}

/**
 * True for an ignored column that gives a verdict or condemns an item, and for a date column that
 * has verdicts, such as "Inspection: pass" or "In service: no".
 */
function holdsStatuses(
  role: ColumnRole | null,
  title: string,
  rows: TableRow[],
  index: number,
): boolean {
  if (role === 'inspectedOn' || role === 'firstUsedOn') {
    return isMostly(
      getSampleCells(rows, index),
      (cell) => readStatusCell(cell) ?? isBooleanCell(cell),
    );
  }
  if (role !== null) return false;
  if (VERDICT_TITLE_PATTERN.test(normalizePhrase(title))) return true;
  // A lone cell is a heading.
  const itemRows = rows.filter(({ cells }) => getFilledCells(cells).length > 1);
  const values = new Set(itemRows.map(({ cells }) => cells[index] ?? ''));
  return [...values].some(
    (cell) =>
      cell.length <= MAX_STATUS_LENGTH &&
      (findRetiredPhrase(cell) !== undefined || readStatusCell(cell) === 'failed'),
  );
}

/** Proposes roles for a table with no header. A number column of unclear meaning is ignored. */
export function proposeRolesFromContent(
  columnCount: number,
  rows: TableRow[],
): (ColumnRole | null)[] {
  const kinds = Array.from({ length: columnCount }, (_, index) => getColumnKind(rows, index));
  if (kinds[3] === 'number' && kinds[5] === 'unit') {
    return kinds.map((_kind, index) => LIGHTERPACK_ROLES[index] ?? null);
  }
  const numberIndexes = kinds.flatMap((kind, index) => (kind === 'number' ? index : []));
  const weightIndex =
    numberIndexes.find((index) => kinds[index + 1] === 'unit' || hasUnitsInCells(rows, index)) ??
    (numberIndexes.length === 1 ? numberIndexes[0] : undefined);
  return kinds.map((kind, index) => {
    if (index === kinds.indexOf('text')) return 'name';
    if (holdsStatuses(null, '', rows, index)) return 'condition';
    if (index === kinds.indexOf('unit')) return 'unit';
    if (index === weightIndex) return 'weight';
    const isOtherNumber = kind === 'number' && weightIndex !== undefined;
    return isOtherNumber && numberIndexes.length === 2 ? 'quantity' : null;
  });
}

function getSampleCells(rows: TableRow[], index: number): string[] {
  return rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[index]?.slice(0, MAX_VALUE_LENGTH) ?? '')
    .filter((cell) => !isBlankCell(cell));
}

function hasUnitsInCells(rows: TableRow[], index: number): boolean {
  return getSampleCells(rows, index).some((cell) =>
    readWeightUnit(/[a-z.]+$/i.exec(cell)?.[0] ?? ''),
  );
}

function isMostly(cells: string[], predicate: (cell: string) => unknown): boolean {
  return cells.length > 0 && cells.filter(predicate).length * 2 >= cells.length;
}

function getColumnKind(rows: TableRow[], index: number): ColumnKind {
  const cells = getSampleCells(rows, index);
  if (cells.length === 0) return 'empty';
  if (isMostly(cells, (cell) => readWeightUnit(cell.replace(PER_METER_PATTERN, '')))) return 'unit';
  return isMostly(cells, isNumericCell) ? 'number' : 'text';
}

/** True for "2", "2 lb 3 oz" and "4 pcs", but not for the name "60 m rope". */
function isNumericCell(cell: string): boolean {
  const words = cell.match(/\p{L}+/gu) ?? [];
  const hasShortSuffix = words.join('').length <= 3;
  return startsWithNumber(cell) && (hasShortSuffix || words.every(readWeightUnit));
}
