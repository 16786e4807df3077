import type { GearItemFields, NewGearItem } from './types';

/** Returns the fields of `item` that the form edits, with null for those that are unset. */
export function getItemFields(item: NewGearItem): GearItemFields {
  return {
    name: item.name,
    category: item.category,
    weightG: item.weightG,
    quantity: item.quantity,
    condition: item.condition,
    expiresOn: item.expiresOn,
    gearType: item.gearType,
    isConsumable: item.isConsumable,
    isWeightEstimated: item.isWeightEstimated,
    notes: item.notes,
    manufacturedOn: item.manufacturedOn ?? null,
    firstUsedOn: item.firstUsedOn ?? null,
    usageFrequency: item.usageFrequency ?? null,
    serialNumber: item.serialNumber ?? null,
  };
}
