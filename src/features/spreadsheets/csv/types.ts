import type { Schemas } from '@/api/types';
import type { WeightUnit } from '@/lib/weightUnits';

export type DateOrder = 'dmy' | 'mdy';

/** The user's answers to what a file leaves open. What the file states always wins. */
export interface GearCsvOptions {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
}

export interface GearCsvItem {
  /** Counts from 1, as in a spreadsheet. */
  rowNumber: number;
  name: string;
  /** The weight of one. */
  weightG: number;
  /** 0 means owned, but not on this list. */
  quantity: number;
  wornQuantity: number;
  isConsumable: boolean;
  isTeam: boolean;
  isWeightEstimated: boolean;
  notes: string;
  condition: Schemas['GearCondition'];
  expiresOn: string | null;
  /** The file's own category or section heading. */
  categoryText: string;
  /** Set only by a Firnline export, where null means that the item has no type. */
  gearType?: string | null;
}

export interface InvalidRow {
  rowNumber: number;
  name: string;
  /** Written for users. */
  reason: string;
  /** True when the `weightUnit` option would make the row valid. */
  needsWeightUnit: boolean;
}

export interface GearCsvError {
  code:
    | 'file_too_large'
    | 'too_many_rows'
    | 'invalid_encoding'
    | 'malformed_csv'
    | 'columns_not_found'
    | 'no_items'
    | 'weight_unit_required'
    | 'date_order_required';
  /** Written for users. */
  message: string;
}

export type GearCsvResult =
  { items: GearCsvItem[]; invalidRows: InvalidRow[] } | { error: GearCsvError };

export interface TableRow {
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

/** Why one cell cannot be read, in words for users. */
export interface CellProblem {
  problem: string;
  missingOption?: keyof GearCsvOptions;
}

export function isCellProblem(value: unknown): value is CellProblem {
  return typeof value === 'object' && value !== null && 'problem' in value;
}
