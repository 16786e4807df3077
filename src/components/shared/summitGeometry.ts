import type { Schemas } from '@/api/types';
import { hashText } from '@/lib/hash';
import type { ArtworkPaletteName } from '@/theme';

/** The scene is a panorama. A narrower frame crops its sides, and the peak stays in the center. */
export const SCENE_WIDTH = 1200;
export const SCENE_HEIGHT = 300;
export const HORIZON_Y = 205;

const LOW_SUMMIT_MAX_ALTITUDE_M = 2500;
const LOW_PALETTES = ['meadow', 'forest'] as const;
const HIGH_PALETTES = ['dawn', 'day', 'dusk', 'twilight'] as const;
const FLANK_SLOPES = { F: 0.52, PD: 0.62, AD: 0.74, D: 0.86, TD: 1, ED: 1.16 };

type Point = readonly [x: number, y: number];
/** Returns the next number of a fixed sequence, from `minimum` to `maximum`. */
type RandomSource = (minimum: number, maximum: number) => number;

/** SVG path data, in drawing order. */
export interface SummitGeometry {
  silhouette: string;
  litFace: string;
  ridges: readonly [string, string, string];
}

/** A linear congruential generator, so that one `seed` always draws the same scene. */
function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return (minimum, maximum) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

function formatPolygon(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

/** Descends from `apex` in uneven steps, with one shoulder, and flattens toward the base. */
function createFlank(
  apex: Point,
  direction: 1 | -1,
  slope: number,
  getRandom: RandomSource,
): Point[] {
  const points: Point[] = [];
  const shoulderIndex = Math.floor(getRandom(3, 8));
  let [x, y] = apex;
  while (y < SCENE_HEIGHT) {
    const stepX = getRandom(8, 20);
    const steepness = points.length < 2 ? getRandom(1, 1.45) : getRandom(0.45, 1.55);
    const flattening = y > 165 ? 0.75 : 1;
    const isShoulder = points.length === shoulderIndex;
    x += direction * stepX;
    y += stepX * (isShoulder ? getRandom(-0.25, 0.15) : slope * steepness * flattening);
    points.push([x, y]);
  }
  return points;
}

/** The edge between the lit and the shaded face. Its first step stays inside the steepest flank. */
function createSpine(apex: Point, getRandom: RandomSource): Point[] {
  const drift = getRandom(-3, 3);
  let [x, y] = [apex[0] + getRandom(-5, 5), apex[1] + 13];
  const points: Point[] = [[x, y]];
  while (y < SCENE_HEIGHT) {
    const stepY = getRandom(9, 19);
    x += drift + stepY * getRandom(-0.6, 0.6);
    y += stepY;
    points.push([x, y]);
  }
  return points;
}

function createRidge(baseY: number, amplitude: number, getRandom: RandomSource): string {
  const longPhase = getRandom(0, 2 * Math.PI);
  const shortPhase = getRandom(0, 2 * Math.PI);
  const points: Point[] = [[-20, SCENE_HEIGHT + 10]];
  for (let x = -20; x < SCENE_WIDTH + 40; x += getRandom(9, 19)) {
    const wave = Math.sin(x / 68 + longPhase) + 0.5 * Math.sin(x / 23 + shortPhase);
    points.push([x, baseY + amplitude * wave + getRandom(-3.2, 3.2)]);
  }
  return formatPolygon([...points, [SCENE_WIDTH + 40, SCENE_HEIGHT + 10]]);
}

/** Draws the scene for `id`. A harder grade is steeper, and a low summit stands lower. */
export function createSummitGeometry(
  id: string,
  difficulty: Schemas['Difficulty'],
  altitudeM: number,
): SummitGeometry {
  const getRandom = createRandomSource(hashText(id));
  const slope = FLANK_SLOPES[difficulty];
  const apexY = (altitudeM < LOW_SUMMIT_MAX_ALTITUDE_M ? 118 : 96) - 36 * slope;
  const apex: Point = [SCENE_WIDTH / 2 + getRandom(-8, 26), apexY];
  const leftFlank = createFlank(apex, -1, slope, getRandom).reverse();
  const rightFlank = createFlank(apex, 1, slope, getRandom);
  return {
    silhouette: formatPolygon([...leftFlank, apex, ...rightFlank]),
    litFace: formatPolygon([...leftFlank, apex, ...createSpine(apex, getRandom)]),
    ridges: [
      createRidge(HORIZON_Y + 3, 9, getRandom),
      createRidge(238, 11, getRandom),
      createRidge(271, 11, getRandom),
    ],
  };
}

/** Chooses the palette for `id`: green for a low summit without snow, white for the others. */
export function selectArtworkPalette(
  id: string,
  altitudeM: number,
  hasSnow: boolean,
): ArtworkPaletteName {
  const names = altitudeM < LOW_SUMMIT_MAX_ALTITUDE_M && !hasSnow ? LOW_PALETTES : HIGH_PALETTES;
  return names[(hashText(id) >>> 8) % names.length] ?? names[0];
}
