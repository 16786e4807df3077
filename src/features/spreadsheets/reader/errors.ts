import { API_LIMITS } from '@/api/limits.gen';
import { formatNumber } from '@/lib/numbers';

import type { ImportError } from './types';

export const MAX_FILE_BYTES = 2 * 1024 * 1024;
export const MAX_ITEM_ROW_COUNT = API_LIMITS.maxInventoryItemCount;
/** Leaves room for titles, headings and totals, and bounds the work on a larger file. */
export const MAX_TABLE_ROW_COUNT = 2 * MAX_ITEM_ROW_COUNT;

export const FILE_TOO_LARGE_ERROR: ImportError = {
  code: 'file_too_large',
  message: 'This list is over 2 MB. Save only the sheet with your gear, or split it in two.',
};
export const TOO_MANY_ROWS_ERROR: ImportError = {
  code: 'too_many_rows',
  message: `This list has over ${formatNumber(MAX_ITEM_ROW_COUNT)} rows, more than an inventory holds.`,
};
export const NO_ITEMS_ERROR: ImportError = {
  code: 'no_items',
  message: 'This list has no gear in it.',
};
