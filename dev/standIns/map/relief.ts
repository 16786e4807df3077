import { addProtocol, type RasterSourceSpecification } from 'maplibre-gl';

import { darkPalette, lightPalette, type Theme } from '@/theme';

import { sampleHeights, WORLD_SIZE_KM } from './terrain';

const TILE_SIZE = 256;
const CELL_COUNT = 96;
/** One more sample on each side gives the slope at a tile's edge. */
const GRID_SIZE = CELL_COUNT + 3;
const MAX_HEIGHT_M = 9000;
const RAMP_STEP_M = 10;
const MIN_CONTOUR_ZOOM = 8;

/** Returns RGBA values by height, at RAMP_STEP_M a pixel. */
function createColorRamp(isDark: boolean): Uint8ClampedArray {
  const { mapForest, mapLand, mapGlacier } = isDark ? darkPalette : lightPalette;
  const width = MAX_HEIGHT_M / RAMP_STEP_M;
  const context = new OffscreenCanvas(width, 1).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const gradient = context.createLinearGradient(0, 0, width, 0);
  const stops: [number, string][] = [
    [250, mapLand],
    [700, mapForest],
    [1500, mapForest],
    [2100, mapLand],
    [2700, mapLand],
    [2780, mapGlacier],
  ];
  for (const [heightM, color] of stops) gradient.addColorStop(heightM / MAX_HEIGHT_M, color);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, 1);
  return context.getImageData(0, 0, width, 1).data;
}

function interpolateGrid(grid: Float32Array, index: number, dx: number, dy: number): number {
  const upper = (grid[index] ?? 0) * (1 - dx) + (grid[index + 1] ?? 0) * dx;
  const lower = (grid[index + GRID_SIZE] ?? 0) * (1 - dx) + (grid[index + GRID_SIZE + 1] ?? 0) * dx;
  return upper * (1 - dy) + lower * dy;
}

/** Returns the rise over one cell, along the axis whose neighbors are `stride` samples apart. */
function computeSlopes(heights: Float32Array, stride: number): Float32Array {
  return heights.map(
    (height, index) =>
      ((heights[index + stride] ?? height) - (heights[index - stride] ?? height)) / 2,
  );
}

/** Draws a tile tinted by height, lit from the north-west, with contour lines. */
function drawTile(isDark: boolean, zoom: number, tileX: number, tileY: number): ImageData {
  const tileKm = WORLD_SIZE_KM / 2 ** zoom;
  const cellKm = tileKm / CELL_COUNT;
  const heights = sampleHeights(
    tileX * tileKm - cellKm,
    tileY * tileKm - cellKm,
    cellKm,
    GRID_SIZE,
  );
  const eastSlopes = computeSlopes(heights, 1);
  const southSlopes = computeSlopes(heights, GRID_SIZE);
  const ramp = isDark ? DARK_RAMP : LIGHT_RAMP;
  const size = devicePixelRatio > 1 ? 2 * TILE_SIZE : TILE_SIZE;
  const cellsPerPixel = CELL_COUNT / size;
  const contourIntervalM = zoom < 10 ? 400 : zoom < 12 ? 200 : 100;
  const contourContrast = zoom < MIN_CONTOUR_ZOOM ? 0 : isDark ? 13 : -20;
  const shadeScale = (isDark ? 0.05 : 0.085) / cellKm ** 0.8;
  const image = new ImageData(size, size);
  const { data } = image;

  for (let pixel = 0; pixel < size * size; pixel++) {
    const x = ((pixel % size) + 0.5) * cellsPerPixel + 1;
    const y = (Math.floor(pixel / size) + 0.5) * cellsPerPixel + 1;
    const index = Math.floor(y) * GRID_SIZE + Math.floor(x);
    const dx = x - Math.floor(x);
    const dy = y - Math.floor(y);
    const heightM = Math.max(interpolateGrid(heights, index, dx, dy), 0);
    const eastSlope = interpolateGrid(eastSlopes, index, dx, dy);
    const southSlope = interpolateGrid(southSlopes, index, dx, dy);

    const risePerPixelM = Math.sqrt(eastSlope ** 2 + southSlope ** 2) * cellsPerPixel;
    const contourOffsetM = Math.abs(
      heightM - Math.round(heightM / contourIntervalM) * contourIntervalM,
    );
    const contour = contourContrast * Math.max(1 - contourOffsetM / (risePerPixelM + 0.01), 0);
    const light = (eastSlope + southSlope) * shadeScale;
    const shade = light > 0 ? light * 0.5 : light;

    const rampOffset = 4 * Math.floor(Math.min(heightM, MAX_HEIGHT_M - 1) / RAMP_STEP_M);
    // Shadows keep more blue than red, as on snow.
    data[4 * pixel] = (ramp[rampOffset] ?? 0) + contour + shade * 1.2;
    data[4 * pixel + 1] = (ramp[rampOffset + 1] ?? 0) + contour + shade;
    data[4 * pixel + 2] = (ramp[rampOffset + 2] ?? 0) + contour + shade * 0.8;
    data[4 * pixel + 3] = 255;
  }
  return image;
}

const LIGHT_RAMP = createColorRamp(false);
const DARK_RAMP = createColorRamp(true);

addProtocol('relief', async ({ url }, { signal }) => {
  // A task a tile lets input through in between, and skips the tiles that a pan has left behind.
  await new Promise((resolve) => setTimeout(resolve));
  signal.throwIfAborted();
  const [scheme, zoom, x, y] = url.replace('relief://', '').split('/');
  return {
    data: await createImageBitmap(drawTile(scheme === 'dark', Number(zoom), Number(x), Number(y))),
  };
});

export function getReliefSource({ isDark }: Theme): RasterSourceSpecification {
  return {
    type: 'raster',
    tileSize: TILE_SIZE,
    tiles: [`relief://${isDark ? 'dark' : 'light'}/{z}/{x}/{y}`],
  };
}
