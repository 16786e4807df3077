import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';

/** The API's limits for gear. */
export const GEAR_LIMITS = {
  itemCount: API_LIMITS.maxInventoryItemCount,
  eventCount: API_LIMITS.maxGearEventCount,
  eventNoteLength: API_LIMITS.GearEvent.note.maxLength,
  borrowerLength: API_LIMITS.GearItemCreate.lentTo.maxLength,
  serialNumberLength: API_LIMITS.GearItemCreate.serialNumber.maxLength,
  nameLength: API_LIMITS.GearItemCreate.name.maxLength,
  notesLength: API_LIMITS.GearItemCreate.notes.maxLength,
  quantity: API_LIMITS.GearItemCreate.quantity.maximum,
  weightG: API_LIMITS.GearItemCreate.weightG.maximum,
} as const;

export const HISTORY_FULL_MESSAGE = `An item’s history can hold up to ${GEAR_LIMITS.eventCount} events. Delete some to add more.`;

export const INVENTORY_FULL_MESSAGE = `Your gear list can hold up to ${formatNumber(GEAR_LIMITS.itemCount)} items. Delete some to add more.`;
