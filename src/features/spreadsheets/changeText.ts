import { findGearType, GEAR_EVENT_LABELS } from '@/features/gear';
import { formatDate } from '@/lib/calendarDate';
import { GEAR_CATEGORY_LABELS, GEAR_CONDITION_LABELS } from '@/lib/labels';
import type { UnitSystem } from '@/lib/preferences';
import { formatWeight } from '@/lib/weight';

import type { FieldName, ItemChange } from './itemChanges';
import type { ItemFields } from './proposeItem';

type FormatValue = (item: ItemFields, unitSystem: UnitSystem) => string | null | undefined;

const formatOptionalDate = (date?: string | null): string | null =>
  date ? formatDate(date) : null;
const formatFlag = (isSet: boolean): string => (isSet ? 'yes' : 'no');

const FIELD_FORMATS: Record<FieldName, [label: string, format: FormatValue]> = {
  name: ['Name', (item) => item.name],
  gearType: ['Type', (item) => findGearType(item.gearType)?.name],
  category: ['Category', (item) => GEAR_CATEGORY_LABELS[item.category]],
  weightG: [
    'Weight',
    (item, unitSystem) => (item.weightG > 0 ? formatWeight(item.weightG, unitSystem) : null),
  ],
  isWeightEstimated: ['Estimated', (item) => formatFlag(item.isWeightEstimated)],
  quantity: ['Quantity', (item) => String(item.quantity)],
  condition: ['Condition', (item) => GEAR_CONDITION_LABELS[item.condition]],
  isConsumable: ['Consumable', (item) => formatFlag(item.isConsumable)],
  notes: ['Notes', (item) => item.notes || null],
  serialNumber: ['Serial number', (item) => item.serialNumber],
  manufacturedOn: ['Made', (item) => formatOptionalDate(item.manufacturedOn)],
  firstUsedOn: ['First used', (item) => formatOptionalDate(item.firstUsedOn)],
  usageFrequency: ['Used', (item) => item.usageFrequency?.replaceAll('_', ' ')],
  expiresOn: ['Expires', (item) => formatOptionalDate(item.expiresOn)],
  lentTo: ['Lent to', (item) => item.lentTo],
  lentUntil: ['Lent until', (item) => formatOptionalDate(item.lentUntil)],
};

/** Returns a line for each difference, such as "Weight: 420 g → 410 g". */
export function formatDifferences(
  { item, fields, events }: ItemChange,
  unitSystem: UnitSystem,
): string[] {
  const changedItem = { ...item, ...fields };
  const fieldLines = (Object.keys(fields) as FieldName[]).map((name) => {
    const [label, format] = FIELD_FORMATS[name];
    const oldValue = format(item, unitSystem);
    const newValue = format(changedItem, unitSystem) ?? 'none';
    return oldValue ? `${label}: ${oldValue} → ${newValue}` : `${label}: ${newValue}`;
  });
  const eventLines = events.map(
    ({ kind, occurredOn, note }) => `${GEAR_EVENT_LABELS[kind]}: ${note ?? formatDate(occurredOn)}`,
  );
  return [...fieldLines, ...eventLines];
}
