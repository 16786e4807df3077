import type { GearCategory, GearTypeId } from '@/features/gear';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';

import type { ChecklistItem, Entry } from './types';
import { hasEstimatedEntry, sumEntryWeights } from './weights';

/** The gear categories, with `other` divided in three. */
type WeightGroup = GearCategory | 'pack' | 'foodAndWater';

export interface WeightShare {
  group: WeightGroup;
  weightG: number;
  isEstimated: boolean;
}

export const WEIGHT_GROUP_LABELS: Record<WeightGroup, string> = {
  ...GEAR_CATEGORY_LABELS,
  pack: 'Pack',
  foodAndWater: 'Food and water',
};

const GROUPS_BY_GEAR_TYPE: ReadonlyMap<string | null, WeightGroup> = new Map<
  GearTypeId,
  WeightGroup
>([
  ['backpack', 'pack'],
  ['airbag-pack', 'pack'],
  ['food', 'foodAndWater'],
  ['water', 'foodAndWater'],
  ['bottle', 'foodAndWater'],
  ['thermos', 'foodAndWater'],
]);

function getWeightGroup({ category, gearType }: ChecklistItem): WeightGroup {
  return category === 'other' ? (GROUPS_BY_GEAR_TYPE.get(gearType) ?? 'other') : category;
}

/** Returns the weight of each group that has entries, heaviest first. */
export function listWeightShares(entries: readonly Entry[]): WeightShare[] {
  return [...new Set(entries.map((entry) => getWeightGroup(entry.item)))]
    .map((group) => {
      const members = entries.filter((entry) => getWeightGroup(entry.item) === group);
      return { group, weightG: sumEntryWeights(members), isEstimated: hasEstimatedEntry(members) };
    })
    .sort((first, second) => second.weightG - first.weightG);
}
