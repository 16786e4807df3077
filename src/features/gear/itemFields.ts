import type { GearItem, GearItemFields } from './types';

/** Returns the editable fields of `item`. */
export function getItemFields(item: GearItem): GearItemFields {
  const { id, completedOutingCount, needsInspection, events, ...fields } = item;
  return fields;
}
