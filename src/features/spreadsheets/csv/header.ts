import type { WeightUnit } from '@/lib/weightUnits';

import { HEADER_SYNONYMS, type ColumnRole } from './headerSynonyms';
import type { TableRow } from './types';
import { isTotalWord, isWeightWord, normalizePhrase, readWeightUnit, splitWords } from './words';

/** How many rows with content may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

const RANK_BY_PHRASE = new Map(
  Object.entries(HEADER_SYNONYMS).map(([role, phrases]) => [
    role,
    new Map([...phrases].map((phrase, index) => [phrase, index])),
  ]),
);

/** Words that name a role inside any longer title, such as "Qty packed". */
const KEYWORD_PATTERNS: Partial<Record<ColumnRole, RegExp>> = {
  quantity: /\b(qty|quantity|anzahl|quantite|quantita|cantidad|(#|no|number) of)\b/,
  expiry: /\b(expir|ablauf|peremption|scadenza|caducidad)/,
};

/** Words that mark a weight column as a part of the load, not the weight of one item. */
const AGGREGATE_WORD_PATTERN =
  /^(base|worn|consumable|carried|packed|pack|extended|ext|line|cumulative)$/;
const NON_WEIGHT_WORD_PATTERN =
  /^(price|cost|preis|prix|prezzo|precio|percent|pct|saved|savings|diff|cal|kcal|calories|limit|max|source)$/;

export interface WeightHeader {
  unit?: WeightUnit;
  /** True when the column holds the weight times the quantity. */
  isTotal: boolean;
}

export interface Header {
  /** The index in `rows` of the first row after the header. */
  dataIndex: number;
  titles: string[];
  /** A unit that a title above the header gives for all weights. */
  titleUnit?: WeightUnit;
  score: number;
}

/** Returns how well `title` names `role`, 0 being best, or undefined when it does not. */
export function rankHeaderTitle(title: string, role: ColumnRole): number | undefined {
  const ranks = RANK_BY_PHRASE.get(role);
  // "Qty (pcs)" and "Notes / links" are named by their first part.
  const firstPart = title.split(/[(/[]/)[0] ?? '';
  const phrase = normalizePhrase(title);
  const rank = ranks?.get(phrase) ?? ranks?.get(normalizePhrase(firstPart));
  return rank ?? (KEYWORD_PATTERNS[role]?.test(phrase) ? ranks?.size : undefined);
}

export function readWeightHeader(title: string): WeightHeader | undefined {
  if (/[%$€£]/.test(title) || HEADER_SYNONYMS.unit.has(normalizePhrase(title))) return undefined;
  const words = splitWords(title);
  if (words.some((word) => /\d/.test(word) || NON_WEIGHT_WORD_PATTERN.test(word))) return undefined;
  const units = words.flatMap((word) => readWeightUnit(word) ?? []);
  if (!words.some(isWeightWord) && (units.length === 0 || words.length > 3)) return undefined;
  return {
    unit: new Set(units).size === 1 ? units[0] : undefined,
    isTotal: words.some((word) => isTotalWord(word) || AGGREGATE_WORD_PATTERN.test(word)),
  };
}

export function startsWithNumber(cell: string): boolean {
  return /^[~≈<-]?\s*[.,]?\d/.test(cell);
}

/** Finds the first of the rows that name the most columns. */
export function findHeader(rows: TableRow[]): Header | undefined {
  let best: { index: number; score: number } | undefined;
  let isBelowData = false;
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const score = scoreHeaderRow(mergeUnitRow(cells, rows[index + 1]) ?? cells, isBelowData);
    if (score > (best?.score ?? 0)) best = { index, score };
    isBelowData ||= cells.some(startsWithNumber);
    // A later, wider header belongs to another table, and must not hide the rows of this one.
    if (best && best.score >= 4 && best.index < index && cells.some(startsWithNumber)) break;
  }
  if (!best) return undefined;

  const cells = rows[best.index]?.cells ?? [];
  const mergedTitles = mergeUnitRow(cells, rows[best.index + 1]);
  return {
    dataIndex: best.index + (mergedTitles ? 2 : 1),
    titles: mergedTitles ?? cells,
    titleUnit: findTitleUnit(rows.slice(0, best.index)),
    score: best.score,
  };
}

/** A name and a weight column count 2 each, and any other known column 1. */
function scoreHeaderRow(titles: string[], isBelowData: boolean): number {
  const roles = (Object.keys(HEADER_SYNONYMS) as ColumnRole[]).filter((role) =>
    titles.some((title) => rankHeaderTitle(title, role) !== undefined),
  );
  const hasName = roles.some((role) => ['name', 'product', 'description'].includes(role));
  const hasWeight = titles.length > 1 && titles.some((title) => readWeightHeader(title));
  const isComplete = hasName && hasWeight;
  if (!isComplete && (isBelowData || titles.some(startsWithNumber))) return 0;
  if (!hasName && !hasWeight) return 0;
  const filledCount = titles.filter((title) => title !== '').length;
  // A lone cell in a wide row is a title such as "Gear", not a header.
  if (filledCount === 1 && titles.length > 1 && !hasName) return 0;
  return (hasName ? 1 : 0) + (hasWeight ? 2 : 0) + roles.length;
}

/** Joins a second header row that holds only units, as under a merged "Weight" cell. */
function mergeUnitRow(titles: string[], nextRow: TableRow | undefined): string[] | undefined {
  const subtitles = nextRow?.cells ?? [];
  const filledCells = subtitles.filter((cell) => cell !== '');
  const isUnitRow =
    filledCells.some((cell) => readWeightUnit(cell)) &&
    filledCells.every((cell) => readWeightUnit(cell) ?? /^\W*(\w{0,4})\W*$/.test(cell)) &&
    !filledCells.some(startsWithNumber) &&
    subtitles[titles.findIndex((title) => title !== '' && !readWeightHeader(title))] === '';
  if (!isUnitRow) return undefined;
  return subtitles.map((subtitle, index) =>
    readWeightUnit(subtitle) ? `${titles[index] ?? ''} ${subtitle}`.trim() : (titles[index] ?? ''),
  );
}

/** Reads the unit of a title such as "All weights in grams". */
function findTitleUnit(titleRows: TableRow[]): WeightUnit | undefined {
  for (const title of titleRows.flatMap(({ cells }) => cells)) {
    const words = splitWords(title);
    const prepositionIndex = words.findIndex((word) => word === 'in' || word === 'en');
    const unit = readWeightUnit(words[prepositionIndex + 1] ?? '');
    if (prepositionIndex > 0 && unit && words.some(isWeightWord)) return unit;
  }
  return undefined;
}
