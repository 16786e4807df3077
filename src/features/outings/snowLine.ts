import type { CalendarDate } from '@/lib/calendarDate';

// Rough figures for a packing list, set low so that a doubtful case counts as snow.
// prettier-ignore
const SNOW_LINES = [
  { latitude: 0, winterM: 4600, summerM: 4600 },
  { latitude: 15, winterM: 4400, summerM: 4900 },
  { latitude: 23, winterM: 3400, summerM: 5200 },
  { latitude: 28, winterM: 2200, summerM: 5200 },
  { latitude: 31, winterM: 1700, summerM: 4900 },
  { latitude: 35, winterM: 900, summerM: 4400 },
  { latitude: 40, winterM: 700, summerM: 3600 },
  { latitude: 46, winterM: 400, summerM: 2900 },
  { latitude: 52, winterM: 100, summerM: 2200 },
  { latitude: 57, winterM: 0, summerM: 1600 },
  { latitude: 62, winterM: 0, summerM: 1400 },
  { latitude: 70, winterM: 0, summerM: 700 },
  { latitude: 78, winterM: 0, summerM: 0 },
] as const;

/** From January to December in the northern hemisphere. */
const SUMMER_FRACTIONS = [0, 0, 0.05, 0.2, 0.4, 0.65, 0.95, 1, 0.85, 0.5, 0.2, 0.05];

/** New Zealand and Patagonia have the snow of a northern latitude this many times as high. */
const SOUTHERN_LATITUDE_FACTOR = 1.1;

export interface SnowLine {
  winterM: number;
  /** The snow line of late summer, above which glaciers form. */
  summerM: number;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the lowest and highest snow line of the year at the latitude `lat`. */
export function getSnowLine(lat: number): SnowLine {
  const latitude = lat < 0 ? -lat * SOUTHERN_LATITUDE_FACTOR : lat;
  const upperIndex = SNOW_LINES.findIndex((row) => row.latitude > latitude);
  const [lower, upper] = [SNOW_LINES[upperIndex - 1], SNOW_LINES[upperIndex]];
  if (!lower || !upper) return { winterM: 0, summerM: 0 };
  const fraction = (latitude - lower.latitude) / (upper.latitude - lower.latitude);
  return {
    winterM: interpolate(lower.winterM, upper.winterM, fraction),
    summerM: interpolate(lower.summerM, upper.summerM, fraction),
  };
}

/** Returns the number of months from January of year 0 to `date`. */
export function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns 0 for midwinter to 1 for late summer, in the snowiest month from `firstDay` to `lastDay`. */
export function getSummerFraction(
  lat: number,
  firstDay: CalendarDate,
  lastDay: CalendarDate,
): number {
  const firstIndex = getMonthIndex(firstDay) + (lat < 0 ? 6 : 0);
  const monthCount = Math.max(getMonthIndex(lastDay) - getMonthIndex(firstDay), 0) + 1;
  const fractions = Array.from(
    { length: Math.min(monthCount, 12) },
    (_, offset) => SUMMER_FRACTIONS[(firstIndex + offset) % 12] ?? 0,
  );
  return Math.min(...fractions);
}
