import { formatDate, isCalendarDate } from './calendarDate';
import type { UnitSystem } from './preferences';
import { formatWeight } from './weight';

/** The fields whose name, split into words, is not what the forms call them. */
const FIELD_LABELS: Record<string, string> = {
  weightG: 'Weight',
  isWeightEstimated: 'Estimated weight',
  gearType: 'Type',
  wornQuantity: 'Worn',
  isTeam: 'Team gear',
  endsOn: 'Last day',
  displayName: 'Name',
  homeName: 'Home area',
  altitudeM: 'Altitude (m)',
  lat: 'Latitude',
  lng: 'Longitude',
  difficulty: 'Grade',
};
const HIDDEN_FIELDS = new Set(['id', 'homeLat', 'homeLng']);
const MAX_VALUE_LENGTH = 60;
const MAX_NAME_COUNT = 3;

/** Lists the fields of a request for users, as in "Weight: 700 g". */
export function listChangeDetails(changes: object, unitSystem: UnitSystem): string[] {
  return Object.entries(changes)
    .filter(([field, value]) => value !== undefined && !HIDDEN_FIELDS.has(field))
    .map(([field, value]) => `${getFieldLabel(field)}: ${formatValue(field, value, unitSystem)}`);
}

function getFieldLabel(field: string): string {
  const words = field
    .replace(/^(is|has)(?=[A-Z])|Id$/g, '')
    .replace(/(?<=.)[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return FIELD_LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(field: string, value: unknown, unitSystem: UnitSystem): string {
  if (value === null || value === '') return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') {
    return field === 'weightG' ? formatWeight(value, unitSystem) : String(value);
  }
  if (typeof value !== 'string' || field.endsWith('Id')) return 'changed';
  if (isCalendarDate(value)) return formatDate(value);
  const codePoints = Array.from(/^[a-z_]+$/.test(value) ? value.replaceAll('_', ' ') : value);
  const ellipsis = codePoints.length > MAX_VALUE_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_VALUE_LENGTH).join('') + ellipsis;
}

/** Returns the first few of `names`, and then "and 12 more". */
export function listFirstNames(names: readonly string[]): string[] {
  const otherCount = names.length - MAX_NAME_COUNT;
  return otherCount > 0
    ? [...names.slice(0, MAX_NAME_COUNT), `and ${otherCount} more`]
    : [...names];
}
