import { categoryColors } from './palettes';

/** Segment colors of the weight breakdown, which divides the `other` category. */
export const weightGroupColors = {
  ...categoryColors,
  pack: '#5B6F9E',
  foodAndWater: '#D4B13F',
} as const;
