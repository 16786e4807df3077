import { GRAMS_PER_UNIT, type WeightUnit } from '@/lib/weight';

/** The fewest decimals with which every whole gram survives formatting and parsing. */
const FRACTION_DIGIT_COUNTS: Record<WeightUnit, number> = { g: 0, kg: 3, oz: 2, lb: 3 };

const GROUPED_GRAMS = /^[1-9]\d{0,2}[.,'’ ]\d{3}$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns the text of the weight field. A weight of 0 is an empty field. */
export function formatWeightInput(weightG: number, unit: WeightUnit): string {
  if (weightG === 0) return '';
  return String(Number((weightG / GRAMS_PER_UNIT[unit]).toFixed(FRACTION_DIGIT_COUNTS[unit])));
}

/**
 * Returns whole grams, or null when `text` is not a number. A comma or point is the decimal mark,
 * except before exactly three digits in grams, where it groups thousands.
 */
export function parseWeightInput(text: string, unit: WeightUnit): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 0;
  if (unit === 'g' && GROUPED_GRAMS.test(trimmedText)) return Number(trimmedText.replace(/\D/, ''));
  if (!DECIMAL_NUMBER.test(trimmedText)) return null;
  return Math.round(Number(trimmedText.replace(',', '.')) * GRAMS_PER_UNIT[unit]);
}
