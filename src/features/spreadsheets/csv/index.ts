export { readCategory } from './categories';
export { formatGearCsv, type GearCsvRow } from './formatGearCsv';
export { FILE_TOO_LARGE_ERROR, MAX_FILE_BYTES, parseGearCsv } from './parseGearCsv';
export type * from './types';
