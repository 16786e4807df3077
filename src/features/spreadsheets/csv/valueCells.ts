import type { Schemas } from '@/api/types';
import { parseDecimal } from '@/lib/weightUnits';

import type { CellProblem } from './types';
import { createPhraseMap, createPhraseSet, isBlankCell, normalizePhrase } from './words';

const FALSE_WORDS = createPhraseSet(
  'false, f, no, n, 0, nein, falsch, non, faux, falso, unchecked',
);
const CHECK_MARK_PATTERN = /^(x|✓|✔|y|yes|ja|oui|s[iíì]|true|pair|paar|paire|paio|par|set)$/i;
const QUANTITY_PATTERN = /^'?[x×]?\s*([\d.,]*\d(?:e[+-]?\d+)?)\s*(?:[x×]|\p{L}{2,}\.?)?$/iu;
const MEASURE_SUFFIX_PATTERN = /\d\s*(kg|gr|oz|lbs?|ml|cl|cm|mm|ft)\.?$/i;

const CONDITION_BY_PHRASE = createPhraseMap<Schemas['GearCondition']>({
  new: 'new, like new, neu, neuwertig, neuf, neuve, nuovo, nuova, nuevo, nueva',
  good: `good, very good, excellent, great, ok, okay, fine, used, gut, sehr gut, gebraucht, bon, bonne,
    bon etat, tres bon, buono, buona, ottimo, usato, bueno, buena, bien, usado`,
  worn: `worn, fair, poor, old, abgenutzt, verschlissen, alt, use, usee, usurato, consumato, gastado,
    desgastado`,
  retire: `retire, retired, replace, broken, damaged, unsafe, worn out, aussortieren, ausmustern,
    ausgemustert, ersetzen, kaputt, defekt, beschadigt, a remplacer, reforme, hors service, hs,
    da sostituire, rotto, dismesso, retirar, retirado, roto`,
});

/** Any mark counts as yes, since lists use "x", "Worn" and "1" alike. */
export function readFlagCell(cell: string): boolean {
  const isUnticked = cell === '☐' || parseDecimal(cell) === 0;
  return !isBlankCell(cell) && !isUnticked && !FALSE_WORDS.has(normalizePhrase(cell));
}

/** Reads "4", "x4" or "2 pairs". A blank cell or a check mark is 1. The result can be fractional. */
export function readQuantityCell(cell: string): number | CellProblem {
  if (isBlankCell(cell) || CHECK_MARK_PATTERN.test(cell)) return 1;
  const digits = MEASURE_SUFFIX_PATTERN.test(cell) ? undefined : QUANTITY_PATTERN.exec(cell)?.[1];
  return parseDecimal(digits ?? '') ?? { problem: `“${cell}” is not a quantity.` };
}

/** Returns undefined for wording that is not known. */
export function readConditionCell(cell: string): Schemas['GearCondition'] | undefined {
  return isBlankCell(cell) ? 'good' : CONDITION_BY_PHRASE.get(normalizePhrase(cell));
}
