import type { GearItem, GearItemFields } from './types';

/** Returns the editable fields of `item`. */
export function getItemFields({ id, completedOutingCount, ...fields }: GearItem): GearItemFields {
  return fields;
}
