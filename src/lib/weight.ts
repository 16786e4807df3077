import { useMemo } from 'react';

import { formatNumber } from './numbers';
import { useUnitSystem, type UnitSystem } from './preferences';
import { GRAMS_PER_UNIT, type WeightUnit } from './weightUnits';

export { GRAMS_PER_UNIT, type WeightUnit };

export interface WeightParts {
  value: string;
  unit: WeightUnit;
}

/** Splits a weight for display: kilograms from 1,000 g, pounds from 16 oz. */
export function formatWeightParts(weightG: number, unitSystem: UnitSystem = 'metric'): WeightParts {
  if (unitSystem === 'metric') {
    const roundedG = Math.round(weightG);
    // Rounds in whole decagrams, because 1.005 has no exact binary form and would round down.
    return roundedG < GRAMS_PER_UNIT.kg
      ? { value: formatNumber(roundedG), unit: 'g' }
      : { value: formatNumber(Math.round(weightG / 10) / 100, 2), unit: 'kg' };
  }
  const ounces = Math.round((weightG / GRAMS_PER_UNIT.oz) * 10) / 10;
  return ounces < 16
    ? { value: formatNumber(ounces, weightG === 0 ? 0 : 1), unit: 'oz' }
    : { value: formatNumber(weightG / GRAMS_PER_UNIT.lb, 2), unit: 'lb' };
}

/** Returns "840 g", "9.84 kg", "2.1 oz" or "1.85 lb". */
export function formatWeight(weightG: number, unitSystem: UnitSystem = 'metric'): string {
  const { value, unit } = formatWeightParts(weightG, unitSystem);
  return `${value} ${unit}`;
}

/** Returns `weight` as "~840 g" if it is or includes an estimate. */
export function markEstimate(weight: string, isEstimated = false): string {
  return isEstimated ? `~${weight}` : weight;
}

interface WeightFormatter {
  unitSystem: UnitSystem;
  formatWeight: (weightG: number, isEstimated?: boolean) => string;
  formatWeightParts: (weightG: number) => WeightParts;
}

/** Returns the weight formatters, bound to the preferred unit system. */
export function useWeightFormatter(): WeightFormatter {
  const unitSystem = useUnitSystem();
  return useMemo<WeightFormatter>(
    () => ({
      unitSystem,
      formatWeight: (weightG, isEstimated) =>
        markEstimate(formatWeight(weightG, unitSystem), isEstimated),
      formatWeightParts: (weightG) => formatWeightParts(weightG, unitSystem),
    }),
    [unitSystem],
  );
}
