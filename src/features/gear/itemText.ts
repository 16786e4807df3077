import { formatWeight, markEstimate } from '@/lib/weight';
import type { UnitSystem } from '@/lib/preferences';

import type { GearItem } from './types';

type WeighedItem = Pick<GearItem, 'weightG' | 'quantity' | 'isWeightEstimated'>;

/** Returns the weight of the whole quantity: "360 g", "~360 g" for an estimate, or "–" for none. */
export function formatItemWeight(item: WeighedItem, unitSystem: UnitSystem): string {
  if (item.weightG === 0) return '–';
  const weight = formatWeight(item.weightG * item.quantity, unitSystem);
  return markEstimate(weight, item.isWeightEstimated);
}

/** Returns "×4", or nothing for one. */
export function formatQuantitySuffix(quantity: number): string | undefined {
  return quantity > 1 ? `×${quantity}` : undefined;
}

/** Returns "×4 · 2019". The year of manufacture tells items of the same name apart. */
export function formatItemSuffix(
  { manufacturedOn }: Pick<GearItem, 'manufacturedOn'>,
  quantity: number,
): string | undefined {
  const parts = [formatQuantitySuffix(quantity), manufacturedOn?.slice(0, 4)];
  return parts.filter(Boolean).join(' · ') || undefined;
}

/** Returns the accessible name of an item's row. Empty `details` are skipped. */
export function getItemRowLabel(
  item: WeighedItem & Pick<GearItem, 'name' | 'manufacturedOn'>,
  unitSystem: UnitSystem,
  details: (string | false | undefined)[] = [],
): string {
  const weight = formatItemWeight(item, unitSystem)
    .replace('~', 'about ')
    .replace('–', 'no weight');
  return [item.name, formatItemSuffix(item, item.quantity), ...details, weight]
    .filter(Boolean)
    .join(', ');
}
