import type { Schemas } from '@/api/types';
import { parseDecimal } from '@/lib/weightUnits';

import type { CellProblem } from './types';
import { createPhraseMap, createPhraseSet, isBlankCell, normalizePhrase } from './words';

const FALSE_WORDS = createPhraseSet(
  'false, f, no, n, 0, nein, falsch, non, faux, falso, unchecked',
);
const TRUE_WORDS = createPhraseSet(
  'true, yes, y, x, 1, ja, j, wahr, oui, vrai, si, vero, verdadero',
);
const CHECK_MARK_PATTERN = /^(x|✓|✔|y|yes|ja|oui|s[iíì]|true|pair|paar|paire|paio|par|set)$/i;
const QUANTITY_PATTERN = /^'?[x×]?\s*([\d.,]*\d(?:e[+-]?\d+)?)\s*(?:[x×]|\p{L}{2,}\.?)?$/iu;
const MEASURE_SUFFIX_PATTERN = /\d\s*(kg|gr|oz|lbs?|ml|cl|cm|mm|ft)\.?$/i;

const USAGE_BY_PHRASE = createPhraseMap<Schemas['UsageFrequency']>({
  rarely: 'rarely',
  monthly: 'monthly',
  several_times_a_month: 'several times a month',
  weekly: 'weekly',
});

/** Reports whether `cell` is a yes or a no, whose meaning depends on its column's title. */
export function isBooleanCell(cell: string): boolean {
  const phrase = normalizePhrase(cell);
  return TRUE_WORDS.has(phrase) || FALSE_WORDS.has(phrase);
}

/** Any mark counts as yes, since lists use "x", "Worn" and "1" alike. */
export function readFlagCell(cell: string): boolean {
  if (cell === '') return false;
  const isUnticked = cell === '☐' || parseDecimal(cell) === 0;
  return !isBlankCell(cell) && !isUnticked && !FALSE_WORDS.has(normalizePhrase(cell));
}

/** Reads "4", "x4" or "2 pairs". A blank cell or a check mark is 1. The result can be fractional. */
export function readQuantityCell(cell: string): number | CellProblem {
  if (isBlankCell(cell) || CHECK_MARK_PATTERN.test(cell)) return 1;
  const digits = MEASURE_SUFFIX_PATTERN.test(cell) ? undefined : QUANTITY_PATTERN.exec(cell)?.[1];
  return parseDecimal(digits ?? '') ?? { problem: `“${cell}” is not a quantity.` };
}

export function readUsageCell(cell: string): Schemas['UsageFrequency'] | null {
  return cell === '' ? null : (USAGE_BY_PHRASE.get(normalizePhrase(cell)) ?? null);
}
