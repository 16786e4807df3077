import type { Position } from '@/services';

/** Returns a precise position that was measured now, 300 m north of the summit of Ben Nevis. */
export function buildPosition(overrides: Partial<Position> = {}): Position & { status: 'granted' } {
  return {
    status: 'granted',
    lat: 56.79955,
    lng: -5.0036,
    accuracyM: 8,
    timestamp: Date.now(),
    isApproximate: false,
    ...overrides,
  };
}
