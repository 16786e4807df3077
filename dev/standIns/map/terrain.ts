// An invented height field: ridged noise that rises toward the seeded summits. It gives the
// preview the look of an outdoor map, and says nothing about the real ground.
import peaksJson from './peaks.json';

/** Positions are Web Mercator, in kilometers at the equator. */
export const WORLD_SIZE_KM = 40_075;

const RANGE_RADIUS_KM = 70;
const RANGE_REACH_KM = 6 * RANGE_RADIUS_KM;
const LOWLAND_HEIGHT_M = 900;
const PEAK_SLOPE_M_PER_KM = 210;
const PEAK_BLEND_M = 500;
const RIDGE_WAVELENGTH_KM = 64;
const MAX_OCTAVE_COUNT = 7;

interface Peak {
  x: number;
  y: number;
  heightM: number;
}

const PEAKS = (peaksJson as [number, number, number][]).map<Peak>(([lng, lat, heightM]) => ({
  x: (lng / 360 + 0.5) * WORLD_SIZE_KM,
  y: (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * WORLD_SIZE_KM,
  heightM,
}));

/** Returns the dot product of a lattice point's pseudo-random gradient and an offset from it. */
function getGradientValue(column: number, row: number, x: number, y: number): number {
  let hash = Math.imul(column, 374_761_393) + Math.imul(row, 668_265_263);
  hash = Math.imul(hash ^ (hash >>> 13), 1_274_126_177);
  return (((hash >>> 24) - 127.5) * x + (((hash >>> 16) & 255) - 127.5) * y) / 127.5;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

/** Returns gradient noise from about -0.7 to 0.7. */
function getNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const dx = x - column;
  const dy = y - row;
  return interpolateSmoothly(
    interpolateSmoothly(
      getGradientValue(column, row, dx, dy),
      getGradientValue(column + 1, row, dx - 1, dy),
      dx,
    ),
    interpolateSmoothly(
      getGradientValue(column, row + 1, dx, dy - 1),
      getGradientValue(column + 1, row + 1, dx - 1, dy - 1),
      dx,
    ),
    dy,
  );
}

/** Returns about 0 in a valley and 1 on a ridge, without detail finer than a few `cellKm`. */
function getRidgeValue(x: number, y: number, cellKm: number): number {
  let value = 0.55;
  let amplitude = 0.8;
  let wavelength = RIDGE_WAVELENGTH_KM;
  for (let octave = 0; octave < MAX_OCTAVE_COUNT && wavelength > 3 * cellKm; octave++) {
    // Each octave is rotated, which hides the lattice.
    [x, y] = [0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x];
    const noise = getNoise(x / wavelength, y / wavelength);
    value += amplitude * (Math.sqrt(noise * noise + 0.002) - 0.2) * (octave === 0 ? 1 : -1);
    amplitude *= 0.52;
    wavelength /= 2;
  }
  return value;
}

function getHeightM(x: number, y: number, cellKm: number, peaks: Peak[]): number {
  const ridgeValue = getRidgeValue(x, y, cellKm);
  let rangeHeightM = LOWLAND_HEIGHT_M * (1 + getNoise(x / 900, y / 900));
  let peakHeightM = -Infinity;
  for (const peak of peaks) {
    const distanceKm = Math.sqrt((x - peak.x) ** 2 + (y - peak.y) ** 2);
    rangeHeightM = Math.max(rangeHeightM, peak.heightM / (1 + (distanceKm / RANGE_RADIUS_KM) ** 2));
    peakHeightM = Math.max(
      peakHeightM,
      peak.heightM - PEAK_SLOPE_M_PER_KM * distanceKm * (1.9 - 1.5 * ridgeValue),
    );
  }
  const groundHeightM = rangeHeightM * ridgeValue;
  const overlap = Math.max(PEAK_BLEND_M - Math.abs(groundHeightM - peakHeightM), 0);
  return Math.max(groundHeightM, peakHeightM) + (overlap * overlap) / (4 * PEAK_BLEND_M);
}

/** Returns the heights of a square grid, row by row, whose first sample is at `left`, `top`. */
export function sampleHeights(
  left: number,
  top: number,
  cellKm: number,
  gridSize: number,
): Float32Array {
  const halfSpanKm = (cellKm * gridSize) / 2;
  const peaks = PEAKS.filter(
    ({ x, y }) =>
      Math.max(Math.abs(x - left - halfSpanKm), Math.abs(y - top - halfSpanKm)) <
      halfSpanKm + RANGE_REACH_KM,
  );
  return new Float32Array(gridSize * gridSize).map((_, index) =>
    getHeightM(
      left + (index % gridSize) * cellKm,
      top + Math.floor(index / gridSize) * cellKm,
      cellKm,
      peaks,
    ),
  );
}
