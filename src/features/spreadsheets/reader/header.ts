import type { WeightUnit } from '@/lib/weightUnits';

import { getFilledCells, startsWithNumber } from './cells';
import {
  HEADER_KEYWORDS,
  HEADER_SYNONYMS,
  type TitledRole,
  type WeightRole,
} from './headerSynonyms';
import type { TableRow } from './types';
import { PER_METER_PATTERN } from './weightCell';
import { isTotalWord, isWeightWord, normalizePhrase, readWeightUnit, splitWords } from './words';

/** How many rows with content may precede the header. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** The score of a header with a name and a weight column. */
const COMPLETE_HEADER_SCORE = 4;
/** A longer cell is a sentence. */
const MAX_TITLE_LENGTH = 60;
const KEYWORD_RANK = 1_000;

/** The roles that each title can have, with how well it names each, 0 being best. */
const RANKS_BY_PHRASE = new Map<string, Map<TitledRole, number>>();
for (const [role, phrases] of Object.entries(HEADER_SYNONYMS)) {
  for (const [rank, phrase] of [...phrases].entries()) {
    const ranks = RANKS_BY_PHRASE.get(phrase) ?? new Map<TitledRole, number>();
    RANKS_BY_PHRASE.set(phrase, ranks.set(role as TitledRole, rank));
  }
}

export const NAME_ROLES = ['name', 'model', 'description', 'type'] as const;
/** Titles that rows also use as values, as in "Worn" and "Retired". */
const FLAG_ROLES: TitledRole[] = ['worn', 'consumable', 'team', 'estimated', 'retired'];

/** Words that mark a weight column as a part of the load, not the weight of one item. */
const AGGREGATE_WORD_PATTERN =
  /^(base|worn|consumable|carried|packed|pack|extended|ext|line|cumulative)$/;
const NON_WEIGHT_WORD_PATTERN =
  /^(price|cost|preis|prix|prezzo|precio|percent|pct|saved|savings|diff|cal|kcal|calories|limit|max|source|no|not|tbd|unknown)$/;

export interface WeightHeader {
  unit?: WeightUnit;
  role: WeightRole;
}

export interface Header {
  /** The index in `rows` of the header. */
  index: number;
  /** The index in `rows` of the first row after the header. */
  dataIndex: number;
  titles: string[];
  /** A unit that a title above the header gives for all weights. */
  titleUnit?: WeightUnit;
  score: number;
}

/** Returns the roles that `title` can name, each with its rank, 0 being best. */
export function rankTitleRoles(title: string): ReadonlyMap<TitledRole, number> {
  if (title === '' || title.length > MAX_TITLE_LENGTH) return new Map();
  const phrase = normalizePhrase(title);
  // "Qty (pcs)" and "Notes / links" are named by their first part.
  const firstPart = normalizePhrase(title.split(/[(/[]/)[0] ?? '');
  const ranks = RANKS_BY_PHRASE.get(phrase) ?? RANKS_BY_PHRASE.get(firstPart);
  if (ranks) return ranks;
  const keywordRole = HEADER_KEYWORDS.find(([, pattern]) => pattern.test(phrase))?.[0];
  return new Map(keywordRole ? [[keywordRole, KEYWORD_RANK]] : []);
}

export function readWeightHeader(title: string): WeightHeader | undefined {
  if (title.length > MAX_TITLE_LENGTH) return undefined;
  if (/[%$€£?]/.test(title) || HEADER_SYNONYMS.unit.has(normalizePhrase(title))) return undefined;
  const words = splitWords(title);
  if (words.some((word) => /\d/.test(word) || NON_WEIGHT_WORD_PATTERN.test(word))) return undefined;
  const units = words.flatMap((word) => readWeightUnit(word) ?? []);
  if (!words.some(isWeightWord) && (units.length === 0 || words.length > 3)) return undefined;
  const unit = new Set(units).size === 1 ? units[0] : undefined;
  if (PER_METER_PATTERN.test(title) || words.includes('metergewicht'))
    return { unit, role: 'weightPerMeter' };
  const isTotal = words.some((word) => isTotalWord(word) || AGGREGATE_WORD_PATTERN.test(word));
  return { unit, role: isTotal ? 'totalWeight' : 'weight' };
}

/** Finds the first complete header, else the first of the rows that name the most columns. */
export function findHeader(rows: TableRow[]): Header | undefined {
  let best: Header | undefined;
  let isBelowData = false;
  for (const [index, { cells, kind }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    if (kind !== undefined) continue;
    const mergedTitles = mergeUnitRow(cells, rows[index + 1]);
    const titles = mergedTitles ?? cells;
    const score = scoreHeaderRow(titles, isBelowData);
    if (score > (best?.score ?? 0)) {
      best = { index, dataIndex: index + (mergedTitles ? 2 : 1), titles, score };
    }
    if (score >= COMPLETE_HEADER_SCORE) break;
    isBelowData ||= cells.some(startsWithNumber);
  }
  return best && { ...best, titleUnit: findTitleUnit(rows.slice(0, best.index)) };
}

/** A name and a weight column count 2 each, and any other known column 1. */
function scoreHeaderRow(titles: string[], isBelowData: boolean): number {
  const roles = new Set(titles.flatMap((title) => [...rankTitleRoles(title).keys()].slice(0, 1)));
  const hasName = NAME_ROLES.some((role) => roles.has(role));
  const hasWeight = titles.length > 1 && titles.some((title) => readWeightHeader(title));
  const isCertain = (hasName && hasWeight) || isHeaderRow(titles);
  if (!isCertain && (!(hasName || hasWeight) || isBelowData || titles.some(startsWithNumber))) {
    return 0;
  }
  // A lone cell in a wide row is a title such as "Gear", not a header.
  if (getFilledCells(titles).length === 1 && titles.length > 1 && !hasName) return 0;
  return (hasName ? 1 : 0) + (hasWeight ? 2 : 0) + roles.size;
}

/** Reports whether `cells` are column titles, even among rows of data. */
export function isHeaderRow(cells: string[]): boolean {
  const titles = getFilledCells(cells);
  // A title can start with an ordinal, as in "1st use".
  if (titles.length < 2 || titles.some((title) => /\d/.test(title) && !/\p{L}/u.test(title)))
    return false;
  const knownTitles = titles.filter((title) => {
    const roles = rankTitleRoles(title);
    if (FLAG_ROLES.some((role) => roles.has(role))) return false;
    return roles.size > 0 || readWeightHeader(title);
  });
  // A keyword or a bare unit also occurs in values, so one title must be more than that.
  const hasExactTitle = knownTitles.some(
    (title) =>
      splitWords(title).some(isWeightWord) ||
      [...rankTitleRoles(title).values()].some((rank) => rank < KEYWORD_RANK),
  );
  return hasExactTitle && knownTitles.length >= 2 && knownTitles.length * 2 > titles.length;
}

/** Joins a second header row that holds only units, as under a merged "Weight" cell. */
function mergeUnitRow(titles: string[], nextRow: TableRow | undefined): string[] | undefined {
  const subtitles = nextRow?.cells ?? [];
  const filledCells = getFilledCells(subtitles);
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
