export const GRAMS_PER_UNIT = { g: 1, kg: 1000, oz: 28.349523125, lb: 453.59237 } as const;

export type WeightUnit = keyof typeof GRAMS_PER_UNIT;

const SPACE_GROUPED_PATTERN = /^\d{1,3}([\s'’]\d{3})+([.,]\d*)?$/;
const COMMA_GROUPED_PATTERN = /^\d{1,3}(,\d{3})+\.\d*$/;
const POINT_GROUPED_PATTERN = /^\d{1,3}(\.\d{3})+,\d*$/;
const GRAM_THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Reads a non-negative number with a decimal point or comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  let digits = text.trim();
  if (SPACE_GROUPED_PATTERN.test(digits)) digits = digits.replace(/[\s'’]/g, '');
  if (COMMA_GROUPED_PATTERN.test(digits)) digits = digits.replaceAll(',', '');
  if (POINT_GROUPED_PATTERN.test(digits)) digits = digits.replaceAll('.', '');
  digits = digits.replace(',', '.');
  return DECIMAL_PATTERN.test(digits) ? Number(digits) : null;
}

/**
 * Reads a number of `unit` as unrounded grams. In grams, a comma before exactly three digits
 * groups thousands ("1,620"); any other lone comma is a decimal mark.
 */
export function parseWeightValue(text: string, unit: WeightUnit): number | null {
  const hasThousandsComma = unit === 'g' && GRAM_THOUSANDS_PATTERN.test(text.trim());
  const value = parseDecimal(hasThousandsComma ? text.replaceAll(',', '') : text);
  return value === null ? null : value * GRAMS_PER_UNIT[unit];
}

/** Rounds half up, ignoring binary error: 0.5005 kg is 500.49999… in floating point. */
export function roundToGrams(weightG: number): number {
  return Math.round(Number(weightG.toPrecision(12)));
}
