import Papa from 'papaparse';

import type { Schemas } from '@/api/types';
import { getRetirement } from '@/features/gear';

import { formatExportedType } from './exportedType';

export type GearCsvRow = Schemas['ChecklistItem'] &
  Pick<
    Schemas['GearItem'],
    'quantity' | 'notes' | 'isWeightEstimated' | 'serialNumber' | 'lentTo'
  > & { inspectedOn?: string } & Partial<
    Pick<Schemas['ChecklistEntry'], 'wornQuantity' | 'isTeam'>
  >;

/** Also matches text that already starts with apostrophes, so that import can undo the guard. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** LighterPack's ten columns, then Firnline's. */
const COLUMNS: Record<string, (row: GearCsvRow) => string | number> = {
  'Item Name': (row) => row.name,
  Category: (row) => row.category.charAt(0).toUpperCase() + row.category.slice(1),
  desc: (row) => row.notes,
  qty: (row) => row.quantity,
  weight: (row) => row.weightG,
  unit: () => 'gram',
  url: () => '',
  price: () => 0,
  worn: (row) => (row.wornQuantity ? 'Worn' : ''),
  consumable: (row) => (row.isConsumable ? 'Consumable' : ''),
  condition: (row) => row.condition,
  expires: (row) => row.expiresOn ?? '',
  estimated: (row) => (row.isWeightEstimated ? 'Estimated' : ''),
  'worn qty': (row) => row.wornQuantity ?? 0,
  team: (row) => (row.isTeam ? 'Team' : ''),
  'Firnline type': (row) => formatExportedType(row.gearType),
  'serial number': (row) => row.serialNumber ?? '',
  manufactured: (row) => row.manufacturedOn ?? '',
  'first used': (row) => row.firstUsedOn ?? '',
  'usage frequency': (row) => row.usageFrequency?.replaceAll('_', ' ') ?? '',
  'last inspection': (row) => row.inspectedOn ?? '',
  'history warning': (row) => (row.needsInspection ? 'Inspect before use' : ''),
  'lent to': (row) => row.lentTo ?? '',
  'lent until': (row) => row.lentUntil ?? '',
  // Import ignores this column, because the others determine it.
  'calculated last day': (row) => getRetirement(row)?.date ?? '',
};

/** Writes a file that the import reads back unchanged, and in which no cell is a formula. */
export function formatGearCsv(rows: readonly GearCsvRow[]): string {
  const data = rows.map((row) => Object.values(COLUMNS).map((getValue) => getValue(row)));
  // Quoting keeps a spreadsheet that splits on semicolons or tabs from starting a cell mid-text.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  const csv = Papa.unparse(
    { fields: Object.keys(COLUMNS), data },
    { escapeFormulae: FORMULA_PATTERN, quotes },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
