import { useMemo } from 'react';

import { formatNumber } from './numbers';
import { useUnitSystem, type UnitSystem } from './preferences';

export const METERS_PER_ALTITUDE_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.3048 };
export const KILOMETERS_PER_MILE = 1.609344;

/** Returns "4,478 m" or "14,692 ft". */
export function formatAltitude(altitudeM: number, unitSystem: UnitSystem = 'metric'): string {
  const altitude = formatNumber(altitudeM / METERS_PER_ALTITUDE_UNIT[unitSystem]);
  return `${altitude} ${unitSystem === 'metric' ? 'm' : 'ft'}`;
}

/** Returns "80 km" or "2.5 mi". Only a distance under 10 keeps a decimal. */
export function formatDistance(distanceKm: number, unitSystem: UnitSystem = 'metric'): string {
  const isMetric = unitSystem === 'metric';
  const distance = isMetric ? distanceKm : distanceKm / KILOMETERS_PER_MILE;
  const rounded = Math.round(distance * 10) / 10;
  const value = rounded < 10 ? String(rounded) : formatNumber(distance);
  return `${value} ${isMetric ? 'km' : 'mi'}`;
}

interface LengthFormatter {
  formatAltitude: (altitudeM: number) => string;
  formatDistance: (distanceKm: number) => string;
}

/** Returns the altitude and distance formatters, bound to the preferred unit system. */
export function useLengthFormatter(): LengthFormatter {
  const unitSystem = useUnitSystem();
  return useMemo<LengthFormatter>(
    () => ({
      formatAltitude: (altitudeM) => formatAltitude(altitudeM, unitSystem),
      formatDistance: (distanceKm) => formatDistance(distanceKm, unitSystem),
    }),
    [unitSystem],
  );
}
