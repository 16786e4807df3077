import { formatNumber } from '@/lib/numbers';

/** The API's limits for gear. */
export const GEAR_LIMITS = {
  itemCount: 5_000,
  nameLength: 120,
  notesLength: 1_000,
  quantity: 999,
  weightG: 50_000,
} as const;

export const INVENTORY_FULL_MESSAGE = `Your gear list can hold up to ${formatNumber(GEAR_LIMITS.itemCount)} items. Delete some to add more.`;
