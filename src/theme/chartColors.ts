import { categoryColors } from './palettes';

/** Segment colors of the weight breakdown, which divides the `other` category. */
export const weightGroupColors = {
  ...categoryColors,
  pack: '#5B6F9E',
  foodAndWater: '#D4B13F',
} as const;

/** The daylight bar, which is the same in both schemes. */
export const daylightColors = { day: '#F9DC9C', night: '#2F4F6C', outing: '#1F6378' } as const;
