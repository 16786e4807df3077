export { readCategory } from './categories';
export { FILE_TOO_LARGE_ERROR, MAX_FILE_BYTES } from './errors';
export type { ColumnRole } from './headerSynonyms';
export { parseGearTable } from './parseGearTable';
export { readFileTables, readTextTables } from './readTables';
export type * from './types';
