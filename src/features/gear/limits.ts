import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';

/** The API's limits for gear. */
export const GEAR_LIMITS = {
  itemCount: API_LIMITS.maxInventoryItemCount,
  nameLength: API_LIMITS.GearItemCreate.name.maxLength,
  notesLength: API_LIMITS.GearItemCreate.notes.maxLength,
  quantity: API_LIMITS.GearItemCreate.quantity.maximum,
  weightG: API_LIMITS.GearItemCreate.weightG.maximum,
} as const;

export const INVENTORY_FULL_MESSAGE = `Your gear list can hold up to ${formatNumber(GEAR_LIMITS.itemCount)} items. Delete some to add more.`;
