import { API_LIMITS } from '@/api/limits.gen';
import { NO_GEAR_TYPE } from '@/features/gear';
import { truncateCodePoints } from '@/lib/text';

/** An item with no type. The cell is never empty, because it marks a row as exported. */
const UNTYPED_CELL = 'none';
/** An item whose owner answered that no type fits. */
const UNLISTED_CELL = 'not listed';

export function formatExportedType(gearType: string | null): string {
  if (gearType === null) return UNTYPED_CELL;
  return gearType === NO_GEAR_TYPE ? UNLISTED_CELL : gearType;
}

export function parseExportedType(cell: string): string | null {
  if (cell === UNTYPED_CELL) return null;
  if (cell === UNLISTED_CELL) return NO_GEAR_TYPE;
  return truncateCodePoints(cell, API_LIMITS.GearItemCreate.gearType.maxLength);
}
