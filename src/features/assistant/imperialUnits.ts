import { KILOMETERS_PER_MILE, METERS_PER_ALTITUDE_UNIT } from '@/lib/length';
import { formatNumber } from '@/lib/numbers';
import { GRAMS_PER_UNIT } from '@/lib/weight';

const CENTIMETERS_PER_INCH = 2.54;

/** Millimeters, liters and kilonewtons are absent, because gear is labelled in them everywhere. */
const CONVERSIONS = {
  m: { unit: 'ft', convert: (value: number) => value / METERS_PER_ALTITUDE_UNIT.imperial },
  cm: { unit: 'in', convert: (value: number) => value / CENTIMETERS_PER_INCH },
  km: { unit: 'mi', convert: (value: number) => value / KILOMETERS_PER_MILE },
  'km/h': { unit: 'mph', convert: (value: number) => value / KILOMETERS_PER_MILE },
  g: { unit: 'oz', convert: (value: number) => value / GRAMS_PER_UNIT.oz },
  kg: { unit: 'lb', convert: (value: number) => (value * GRAMS_PER_UNIT.kg) / GRAMS_PER_UNIT.lb },
  '°C': { unit: '°F', convert: (value: number) => (value * 9) / 5 + 32 },
};

const NUMBER = String.raw`-?\d+(?:,\d{3})*(?:\.\d{1,2})?`;
const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
/**
 * Matches a number or range and its unit, unless a conversion in parentheses follows. A summit's
 * description can use other notations, such as "1 200 m", which must not match in part.
 */
const MEASURE_PATTERN = new RegExp(
  String.raw`(^|\D\s|\()(${NUMBER}(?: (?:to|or|by) ${NUMBER})?) (${Object.keys(CONVERSIONS).join('|')})(?![\w/]| \(-?\d)`,
  'g',
);

/** Rewrites each metric measure of `text`: "40 to 50 m" becomes "131 to 164 ft (40 to 50 m)". */
export function addImperialUnits(text: string): string {
  return text.replace(
    MEASURE_PATTERN,
    (_measure, prefix: string, numbers: string, metricUnit: keyof typeof CONVERSIONS) => {
      const { unit, convert } = CONVERSIONS[metricUnit];
      const converted = numbers.replace(NUMBER_PATTERN, (number) => {
        const value = convert(Number(number.replaceAll(',', '')));
        return Math.abs(value) < 10 ? String(Math.round(value * 10) / 10) : formatNumber(value);
      });
      return `${prefix}${converted} ${unit} (${numbers} ${metricUnit})`;
    },
  );
}
