import { GEAR_CONDITION_LABELS } from '@/lib/labels';

import type { ColumnRole, SheetColumn, SkippedRow, Status } from './reader';

/** In the order in which the picker lists them. */
export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  name: 'Name',
  type: 'Type of gear',
  brand: 'Brand',
  model: 'Model',
  weight: 'Weight of one',
  totalWeight: 'Total weight',
  weightPerMeter: 'Weight per meter',
  unit: 'Unit of weight',
  length: 'Length',
  quantity: 'Quantity',
  condition: 'Condition or status',
  retired: 'Retired, yes or no',
  serialNumber: 'Serial number',
  manufacturedOn: 'Date of manufacture',
  purchasedOn: 'Date of purchase',
  firstUsedOn: 'First use',
  inspectedOn: 'Last inspection',
  expiry: 'Retirement date',
  usageFrequency: 'How often used',
  category: 'Category',
  description: 'Description',
  notes: 'Notes',
  worn: 'Wearing',
  wornQuantity: 'Quantity worn',
  consumable: 'Consumable',
  team: 'Team gear',
  estimated: 'Estimated weight',
  lentTo: 'Lent to',
  lentUntil: 'Lent until',
  exportedType: 'Firnline type',
};

export const STATUS_LABELS: Record<Status, string> = {
  ...GEAR_CONDITION_LABELS,
  inspect: 'Inspect before use',
  failed: 'Failed inspection',
};

export const SKIPPED_ROW_LABELS: Record<SkippedRow['kind'], string> = {
  title: 'Above the table',
  header: 'Column titles',
  heading: 'Heading',
  total: 'Total',
  unnamed: 'No name',
};

export function getColumnName({ title, index }: SheetColumn): string {
  return title || `Column ${String(index + 1)}`;
}
