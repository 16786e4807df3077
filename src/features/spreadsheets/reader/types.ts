import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import type { WeightUnit } from '@/lib/weightUnits';

import type { ColumnRole } from './headerSynonyms';

export type DateOrder = 'dmy' | 'mdy';

/** What the point in a gram value such as "1.620" does. */
export type PointMeaning = 'decimal' | 'thousands' | 'unknown';

/** What a condition or status cell says. `failed` is a failed inspection. */
export type Status = Schemas['GearCondition'] | 'inspect' | 'failed';

/** A format or a comment that may stand for a status, such as strikethrough. */
export interface CellMark {
  /** The index in `TableRow.cells`. */
  index: number;
  /** Written for users. */
  text: string;
}

export interface TableRow {
  /** Counts from 1, as in a spreadsheet. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
  /** Set when the row is not a row of cells. A `listItem` has a name, a weight and a quantity. */
  kind?: 'title' | 'header' | 'heading' | 'listItem';
  marks?: CellMark[];
  /** By cell index, the value of a merged range that starts in a row above. */
  mergedCells?: (string | undefined)[];
}

/** A text or one sheet of a workbook. */
export interface Table {
  /** The rows that have content. */
  rows: TableRow[];
  /** Empty for a text. */
  sheetName: string;
  /** What the file's format implies. The weights themselves can overrule it. */
  pointMeaning: PointMeaning;
}

/** The user's answers to what a table leaves open. */
export interface ImportAnswers {
  weightUnit?: WeightUnit;
  dateOrder?: DateOrder;
  /** By `SheetColumn.key`. Null ignores the column. */
  columnRoles?: ReadonlyMap<string, ColumnRole | null>;
  /** By `UnknownStatus.key`. */
  statuses?: ReadonlyMap<string, Status>;
  /** The keys of skipped rows that are items. */
  itemRowKeys?: ReadonlySet<string>;
}

export interface ParseOptions extends ImportAnswers {
  /** A later date of manufacture, first use or inspection is unreadable. */
  today: CalendarDate;
}

export interface SheetRow {
  /** Unique in the sheet, in which tables side by side share row numbers. */
  key: string;
  rowNumber: number;
  name: string;
}

/** What a row says about whether its item is safe to use. Null means not stated. */
export interface SafetyFields {
  condition: Schemas['GearCondition'] | null;
  hasUnknownStatus: boolean;
  hasFailedInspection: boolean;
  /** The row's own request for an inspection, in words for users. */
  inspectionReason: string | null;
  /** The statuses and dates that were not understood, each with its column's title. */
  unreadCells: string[];
  expiresOn: CalendarDate | null;
  manufacturedOn: CalendarDate | null;
  firstUsedOn: CalendarDate | null;
  inspectedOn: CalendarDate | null;
  lentUntil: CalendarDate | null;
}

export interface SheetItem extends SheetRow, SafetyFields {
  /** `name` without the brand. */
  modelName: string;
  /** The weight of one, or 0 when it is unknown. */
  weightG: number;
  /** 0 means owned, but not on this list. */
  quantity: number;
  /** False when `quantity` is the default. */
  hasQuantity: boolean;
  wornQuantity: number;
  isTeam: boolean;
  /** Null without such a column. */
  isConsumable: boolean | null;
  isWeightEstimated: boolean | null;
  notes: string;
  serialNumber: string | null;
  usageFrequency: Schemas['UsageFrequency'] | null;
  lentTo: string | null;
  /** The file's own category or section heading. */
  categoryText: string;
  /** The file's own word for the type of gear. */
  typeText: string;
  /** The type column of a Firnline export, and empty in any other file. */
  exportedType: string;
}

export interface InvalidRow extends SheetRow {
  /** Written for users. */
  reason: string;
  /** The answer that would make the row valid. */
  missingAnswer?: CellProblem['missingAnswer'];
}

export interface SkippedRow extends SheetRow {
  kind: 'title' | 'header' | 'heading' | 'total' | 'unnamed';
}

export interface SheetColumn {
  key: string;
  index: number;
  /** Empty when the header has none. */
  title: string;
  /** The column's first value. */
  sample: string;
  /** Null when the column is ignored. */
  role: ColumnRole | null;
}

/** A distinct condition, status or mark that the reader does not know. */
export interface UnknownStatus {
  key: string;
  text: string;
  rowCount: number;
}

/** Each row with content is in `items`, `invalidRows` or `skippedRows`. */
export interface GearSheet {
  items: SheetItem[];
  invalidRows: InvalidRow[];
  skippedRows: SkippedRow[];
  /** The columns of each table in the sheet. A plain list has none. */
  tables: { firstRowNumber: number; columns: SheetColumn[] }[];
  unknownStatuses: UnknownStatus[];
}

export interface ImportError {
  code:
    | 'file_too_large'
    | 'too_many_rows'
    | 'invalid_encoding'
    | 'malformed_csv'
    | 'invalid_workbook'
    | 'no_items'
    | 'weight_unit_required'
    | 'date_order_required';
  /** Written for users. */
  message: string;
}

export type TablesResult = { tables: Table[] } | { error: ImportError };
export type GearSheetResult = GearSheet | { error: ImportError };

/** Why one cell cannot be read, in words for users. */
export interface CellProblem {
  problem: string;
  missingAnswer?: 'weightUnit' | 'dateOrder';
}

export function isCellProblem(value: unknown): value is CellProblem {
  return typeof value === 'object' && value !== null && 'problem' in value;
}
