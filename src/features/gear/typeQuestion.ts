import { memoizeByIdentity } from '@/lib/memoize';

import { findGearType } from './catalog/gearTypes';
import { mayBeLoadBearing, proposeGearType } from './catalog/proposeGearType';
import type { GearItem } from './types';

/** The `gearType` of an item whose owner answered that no type of the catalog fits. */
export const NO_GEAR_TYPE = 'none';

export type TypeFields = Pick<GearItem, 'name' | 'category' | 'gearType'>;

/** Reports whether `item` has no type although its category or name points to safety gear. */
export const isTypeUnanswered = memoizeByIdentity(
  ({ name, category, gearType }: TypeFields): boolean => {
    if (gearType !== null) return false;
    if (category === 'rope' || category === 'protection') return true;
    // Other is the default. Any other category was chosen, so only a certain name overrules it.
    if (category === 'other') return mayBeLoadBearing(name);
    return proposeGearType(name)?.isLoadBearing ?? false;
  },
);

/** Reports whether a life can depend on `item`. One whose type is unanswered counts. */
export function isLoadBearing(item: TypeFields): boolean {
  return findGearType(item.gearType)?.isLoadBearing ?? isTypeUnanswered(item);
}
