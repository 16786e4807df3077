// An invented height field: ridged noise that rises toward the seeded summits. It gives the
// preview the look of an outdoor map, and says nothing about the real ground.
import peaksJson from './peaks.json';

/** Positions are Web Mercator, in kilometers at the equator. */
export const WORLD_SIZE_KM = 40_075;

const RANGE_RADIUS_KM = 90;
const RANGE_REACH_KM = 4 * RANGE_RADIUS_KM;
const LOWLAND_HEIGHT_M = 1000;
const PEAK_RADIUS_KM = 14;
const PEAK_BLEND_M = 400;
const VALLEY_WAVELENGTH_KM = 70;
const RIDGE_WAVELENGTH_KM = 19;
const RIDGE_STRENGTH = 1.25;
const MAX_OCTAVE_COUNT = 5;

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

/** Returns a sum of ridged octaves around 0, without detail finer than a few `cellKm`. */
function getRidgeValue(x: number, y: number, cellKm: number): number {
  let value = 0;
  let amplitude = 1;
  let wavelength = RIDGE_WAVELENGTH_KM;
  for (let octave = 0; octave < MAX_OCTAVE_COUNT && wavelength > 3 * cellKm; octave++) {
    // Each octave is rotated, which hides the lattice.
    [x, y] = [0.8 * x + 0.6 * y, 0.8 * y - 0.6 * x];
    const noise = getNoise(x / wavelength, y / wavelength);
    value += amplitude * (0.17 - Math.sqrt(noise * noise + 0.003));
    amplitude *= 0.5;
    wavelength /= 2.1;
  }
  return value;
}

function getHeightM(x: number, y: number, cellKm: number, peaks: Peak[]): number {
  let rangeHeightM = LOWLAND_HEIGHT_M * (1 + getNoise(x / 900, y / 900));
  let peakHeightM = 0;
  let peakDistanceKm = Infinity;
  for (const peak of peaks) {
    const distanceKm = Math.sqrt((x - peak.x) ** 2 + (y - peak.y) ** 2);
    rangeHeightM = Math.max(rangeHeightM, peak.heightM / (1 + (distanceKm / RANGE_RADIUS_KM) ** 2));
    if (distanceKm > 3 * PEAK_RADIUS_KM) continue;
    peakHeightM = Math.max(peakHeightM, peak.heightM * Math.exp(-distanceKm / PEAK_RADIUS_KM));
    peakDistanceKm = Math.min(peakDistanceKm, distanceKm);
  }
  const valleyNoise = getNoise(x / VALLEY_WAVELENGTH_KM, y / VALLEY_WAVELENGTH_KM);
  const groundHeightM = rangeHeightM * (0.4 + 0.85 * Math.sqrt(valleyNoise ** 2 + 0.002));
  const overlap = Math.max(PEAK_BLEND_M - Math.abs(groundHeightM - peakHeightM), 0);
  const baseHeightM = Math.max(groundHeightM, peakHeightM) + overlap ** 2 / (4 * PEAK_BLEND_M);
  // Ridges fade toward a peak, so that it stays the highest point.
  return (
    baseHeightM *
    (1 + RIDGE_STRENGTH * getRidgeValue(x, y, cellKm) * Math.min(peakDistanceKm / 4.5, 1))
  );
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
