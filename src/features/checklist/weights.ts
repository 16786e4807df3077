import { GEAR_CATEGORIES, type GearCategory } from '@/features/gear';
import { compareNames } from '@/lib/text';

import type { Entry } from './types';

/** `baseG`, `wornG` and `consumableG` add up to `totalG`. */
export interface WeightSummary {
  totalG: number;
  baseG: number;
  wornG: number;
  consumableG: number;
  /** Entries whose item weighs 0 g, which the total cannot include. */
  unweighedCount: number;
  isEstimated: boolean;
}

export interface CategoryGroup<Row extends Entry> {
  category: GearCategory;
  weightG: number;
  isEstimated: boolean;
  entries: Row[];
}

export function getEntryWeight({ item, quantity }: Pick<Entry, 'item' | 'quantity'>): number {
  return item.weightG * quantity;
}

export function sumEntryWeights(entries: readonly Pick<Entry, 'item' | 'quantity'>[]): number {
  return entries.reduce((sumG, entry) => sumG + getEntryWeight(entry), 0);
}

export function hasEstimatedEntry(entries: readonly Pick<Entry, 'item'>[]): boolean {
  return entries.some((entry) => entry.item.isWeightEstimated);
}

/** A consumable counts as consumable only, whatever its `wornQuantity`. */
export function getWornQuantity({ item, wornQuantity }: Entry): number {
  return item.isConsumable ? 0 : wornQuantity;
}

export function summarizeWeights(entries: readonly Entry[]): WeightSummary {
  const totalG = sumEntryWeights(entries);
  const consumableG = sumEntryWeights(entries.filter((entry) => entry.item.isConsumable));
  const wornG = sumEntryWeights(
    entries.map((entry) => ({ item: entry.item, quantity: getWornQuantity(entry) })),
  );
  return {
    totalG,
    baseG: totalG - wornG - consumableG,
    wornG,
    consumableG,
    unweighedCount: entries.filter((entry) => entry.item.weightG === 0).length,
    isEstimated: hasEstimatedEntry(entries),
  };
}

/** Returns the categories that have entries, each sorted by name. */
export function groupEntriesByCategory<Row extends Entry>(
  entries: readonly Row[],
): CategoryGroup<Row>[] {
  return GEAR_CATEGORIES.flatMap((category) => {
    const members = entries
      .filter((entry) => entry.item.category === category)
      .sort((first, second) => compareNames(first.item.name, second.item.name));
    return members.length > 0
      ? [
          {
            category,
            weightG: sumEntryWeights(members),
            isEstimated: hasEstimatedEntry(members),
            entries: members,
          },
        ]
      : [];
  });
}

export function getHeaviestEntries<Row extends Entry>(
  entries: readonly Row[],
  count: number,
): Row[] {
  return entries
    .filter((entry) => entry.item.weightG > 0)
    .sort((first, second) => getEntryWeight(second) - getEntryWeight(first))
    .slice(0, count);
}
