import {
  findGearType,
  getGearWarning,
  isTypeUnanswered,
  proposeGearType,
  type GearItem,
  type GearType,
} from '@/features/gear';
import { formatCount } from '@/lib/text';

import type { ChecklistPlan } from './plan';
import { compareByPreference } from './suggestions';
import type { ChecklistItem } from './types';

export interface Replacements {
  /** The unlisted items of the same type that have no warning, most used first. */
  items: GearItem[];
  /** Says why `items` is empty. */
  emptyMessage: string;
}

/** An item without a type is taken for what its name denotes. */
function findLikelyType({ gearType, name }: ChecklistItem): GearType | undefined {
  return gearType === null ? proposeGearType(name) : findGearType(gearType);
}

/** Looks in `inventoryItems` for a spare of `listedItem`. */
export function findReplacements(
  listedItem: ChecklistItem,
  plan: ChecklistPlan,
  inventoryItems: readonly GearItem[],
): Replacements {
  const gearType = findLikelyType(listedItem);
  if (!gearType) {
    return {
      items: [],
      emptyMessage: 'It has no type, so look for a spare in your gear yourself.',
    };
  }
  const usableItems = inventoryItems.filter((item) => !getGearWarning(item, plan.warningDates));
  const spares = usableItems.filter((item) => findLikelyType(item) === gearType);
  const listedSpare = spares.find(({ id }) => plan.listedIds.has(id));
  const untypedCount = usableItems.filter(
    (item) => isTypeUnanswered(item) && !findLikelyType(item),
  ).length;
  return {
    items: spares.filter(({ id }) => !plan.listedIds.has(id)).sort(compareByPreference),
    emptyMessage: describeMissingSpare(listedSpare, gearType.isLoadBearing ? untypedCount : 0),
  };
}

function describeMissingSpare(listedSpare: GearItem | undefined, untypedCount: number): string {
  if (listedSpare) return `Your spare, ${listedSpare.name}, is already on this list.`;
  if (untypedCount === 0) return 'Your gear has no spare of this type in good order.';
  return `${formatCount(untypedCount, 'item')} in your gear with no type could be a spare.`;
}
