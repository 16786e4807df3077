import type { GearItem } from '../types';
import { findGearType } from './gearTypes';

type TraitFields = Pick<GearItem, 'gearType' | 'category'>;

/** Reports whether a list should offer to count `item` as worn. */
export function canBeWorn(item: TraitFields & Pick<GearItem, 'isConsumable'>): boolean {
  if (item.isConsumable) return false;
  return (
    findGearType(item.gearType)?.isWearable ??
    (item.category !== 'rope' && item.category !== 'camping')
  );
}

/** Reports whether the form should offer to mark `item` as a consumable. */
export function canBeConsumable({ gearType, category }: TraitFields): boolean {
  return findGearType(gearType)?.isConsumable ?? (category === 'camping' || category === 'other');
}
