import { createId } from '@/lib/id';

import type { NewGearItem } from '../types';
import type { GearType } from './gearTypes';

/** Returns a new item with the type's typical values, whose weight is marked as an estimate. */
export function createItemFromType(gearType: GearType, quantity = gearType.quantity): NewGearItem {
  return {
    id: createId(),
    name: gearType.name,
    category: gearType.category,
    weightG: gearType.weightG,
    quantity,
    condition: 'good',
    expiresOn: null,
    gearType: gearType.id,
    isConsumable: gearType.isConsumable,
    isWeightEstimated: true,
    notes: '',
  };
}
