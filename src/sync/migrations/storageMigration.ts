import type { QueryKey } from '@tanstack/react-query';

export interface StoredWriteContent {
  type: string;
  payload: unknown;
}

/**
 * One step from a stored format to the next. Each function is pure, is called for every record of
 * its area, and returns its input for a record that it does not change.
 */
export interface StorageMigration {
  /** Returns the query's data. `undefined` drops the query, which is then fetched again. */
  migrateQuery?: (queryKey: QueryKey, data: unknown) => unknown;
  migrateWrite?: (write: StoredWriteContent) => StoredWriteContent;
  /** Returns the value. `undefined` removes it. */
  migrateLocalValue?: (name: string, value: unknown) => unknown;
}
