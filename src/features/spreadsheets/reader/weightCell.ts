import { GRAMS_PER_UNIT, parseWeightValue, type WeightUnit } from '@/lib/weightUnits';

import { isCellProblem, type CellProblem, type PointMeaning } from './types';
import { createPhraseSet, isBlankCell, normalizePhrase, readWeightUnit } from './words';

/** The "per meter" of "52 g/m" and "Gewicht pro Meter". */
export const PER_METER_PATTERN =
  /\s?\(?(?:\/\s?|\b(?:per|pro|je|par|au|al|por)\s)(?:m|met(?:er|re|ro)|mètre)(?![\w²])\)?/i;

const UNWEIGHED_PHRASES = createPhraseSet(`no weight, not weighed, unweighed, to weigh, weigh,
  kein gewicht, nicht gewogen, wiegen, a peser, non pese, da pesare, non pesato, sin peso, sin pesar`);
const AMBIGUOUS_GRAMS_PATTERN = /^([1-4]\d|[1-9])\.\d{3}$/;
const QUALIFIER_PATTERN =
  /^(['~≈<]|(ca|circa|approx|about|env|aprox)\b\.?)\s*|\s*([*?]|\b(each|ea)\.?)$/gi;
/** A conversion after the weight, as in "450 g (15.9 oz)" and "450 g / 1 lb". */
const CONVERSION_PATTERN =
  /\s*\(.*\)$|(?<=[a-z.])\s*\/\s*(?:[\d.,]+\s*(?:k?g|oz|lb).*|pa[ia]re?|pc|piece|st[küu].*|ea|each)$/i;
const PART_PATTERN = /([\d.,][\d.,'’\s/]*(?:e[+-]?\d+)?)\s*([a-z]+\.?)?[\s,]*/giy;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\/([1-9]\d*)$/;

/** Judges the point in "1.620" from the other weights, and else from the file's format. */
export function detectPointMeaning(
  weightCells: string[],
  formatMeaning: PointMeaning,
): PointMeaning {
  const numbers = weightCells.flatMap((cell) => /[\d.,]*\d/.exec(cell) ?? []);
  const hasDecimalPoint = numbers.some(
    (number) => /\.\d+$/.test(number) && !AMBIGUOUS_GRAMS_PATTERN.test(number),
  );
  if (hasDecimalPoint) return 'decimal';
  const hasDecimalComma = numbers.some((number) => /^0,|,\d{1,2}$/.test(number));
  return hasDecimalComma ? 'thousands' : formatMeaning;
}

/** True for "", "n/a", "? g" and "not weighed". */
function isUnknownWeight(cell: string): boolean {
  if (/\d/.test(cell)) return false;
  const withoutUnit = cell.replace(/[a-z]+\.?$/i, (word) => (readWeightUnit(word) ? '' : word));
  return isBlankCell(withoutUnit.trim()) || UNWEIGHED_PHRASES.has(normalizePhrase(cell));
}

/**
 * Reads "450", "3,4 kg" or "2 lb 3 oz" as unrounded grams, and an unknown weight as 0. `defaultUnit`
 * applies to a number that has none of its own.
 */
export function readWeightCell(
  cell: string,
  defaultUnit: WeightUnit | undefined,
  pointMeaning: PointMeaning,
): number | CellProblem {
  if (isUnknownWeight(cell)) return 0;
  const notAWeight: CellProblem = { problem: `“${cell}” is not a weight.` };
  const text = cell
    .replace(/[¼½¾]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(CONVERSION_PATTERN, '')
    .replace(QUALIFIER_PATTERN, '')
    .trim();
  const parts = [...text.matchAll(PART_PATTERN)];
  if (parts.length === 0 || parts.map(([part]) => part).join('') !== text) return notAWeight;

  let weightG = 0;
  let previousUnit: WeightUnit | undefined;
  for (const [, digits = '', unitText] of parts) {
    const unit = unitText === undefined ? defaultUnit : readWeightUnit(unitText);
    if (unitText !== undefined && !unit) return notAWeight;
    // Only "2 lb 3 oz" and "1 kg 200 g" add up.
    const isRemainder = unitText !== undefined && unit === (previousUnit === 'lb' ? 'oz' : 'g');
    if (previousUnit && (!isRemainder || previousUnit === 'g' || previousUnit === 'oz'))
      return notAWeight;
    if (!unit) return readUnitlessNumber(digits.trim()) ?? notAWeight;
    const partG = readNumber(digits.trim(), unit, pointMeaning) ?? notAWeight;
    if (isCellProblem(partG)) return partG;
    weightG += partG;
    previousUnit = unit;
  }
  return weightG;
}

function readUnitlessNumber(digits: string): 0 | CellProblem | null {
  const value = readNumber(digits, 'oz', 'decimal');
  if (value === null || value === 0) return value;
  return { problem: `The weight ${digits} has no unit.`, missingAnswer: 'weightUnit' };
}

function readNumber(
  digits: string,
  unit: WeightUnit,
  pointMeaning: PointMeaning,
): number | CellProblem | null {
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(digits) ?? [];
  if (numerator)
    return (Number(whole) + Number(numerator) / Number(denominator)) * GRAMS_PER_UNIT[unit];
  if (unit !== 'g' || pointMeaning === 'decimal' || !AMBIGUOUS_GRAMS_PATTERN.test(digits)) {
    return parseWeightValue(digits, unit);
  }
  const withoutPoint = digits.replace('.', '');
  if (pointMeaning === 'thousands') return Number(withoutPoint);
  const rounded = Number(digits).toFixed(0);
  return {
    problem: `${digits} g could mean ${withoutPoint} g or ${rounded} g. Write one of those.`,
  };
}
