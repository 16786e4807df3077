import { createCircleRing, formatCoordinates, isInBounds, normalizeBounds } from './geo';

const LATITUDES = { south: -20, north: -10 };

test('wraps bounds that run past the antimeridian', () => {
  expect(normalizeBounds({ west: 170, east: 190, ...LATITUDES })).toMatchObject({
    west: 170,
    east: -170,
  });
  expect(normalizeBounds({ west: -190, east: -170, ...LATITUDES })).toMatchObject({
    west: 170,
    east: -170,
  });
});

test('limits bounds wider than the world to the world', () => {
  expect(normalizeBounds({ west: -250, east: 200, ...LATITUDES })).toMatchObject({
    west: -180,
    east: 180,
  });
});

test('finds positions on both sides of the antimeridian, and none opposite it', () => {
  const bounds = { west: 170, east: -170, ...LATITUDES };
  expect([178, -179, 0].map((lng) => isInBounds({ lat: -17, lng }, bounds))).toEqual([
    true,
    true,
    false,
  ]);
});

test('formats coordinates with their hemispheres', () => {
  expect(formatCoordinates({ lat: 45.9764, lng: 7.6583 })).toBe('45.976 N 7.658 E');
  expect(formatCoordinates({ lat: -49.2714, lng: -73.0431 })).toBe('49.271 S 73.043 W');
});

test('closes a circle, which spans twice the longitude at 60 degrees north', () => {
  const ring = createCircleRing({ lat: 60, lng: 0 }, 111.19);
  expect(ring.at(-1)).toEqual(ring[0]);
  expect(ring[0]?.[0]).toBeCloseTo(2);
});
