import { API_LIMITS } from '@/api/limits.gen';
import { createTextSchema } from '@/lib/forms';
import { formatNumber } from '@/lib/numbers';

/** The API's limits for kits. */
export const KIT_LIMITS = {
  kitCount: API_LIMITS.maxKitCount,
  entryCount: API_LIMITS.maxKitEntryCount,
  nameLength: API_LIMITS.KitCreate.name.maxLength,
} as const;

export const kitNameSchema = createTextSchema(KIT_LIMITS.nameLength, 'Enter a name.');

/** Returns the limit that a save would break, in words for users. Both counts are after the save. */
export function getKitLimitError(kitCount: number, entryCount: number): string | undefined {
  if (kitCount > KIT_LIMITS.kitCount) {
    return `You can have up to ${KIT_LIMITS.kitCount} kits. Delete one to add another.`;
  }
  if (entryCount > KIT_LIMITS.entryCount) {
    return `A kit can hold up to ${formatNumber(KIT_LIMITS.entryCount)} items.`;
  }
  return undefined;
}
