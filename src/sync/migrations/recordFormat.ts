import type { QueryKey } from '@tanstack/react-query';

import type { RecordFormat } from '../RecordStore';
import type { StorageArea } from '../storageKeys';
import type { StorageMigration, StoredWriteContent } from './storageMigration';

type ApplyMigration = (migration: StorageMigration, name: string, record: unknown) => unknown;

const APPLY_MIGRATION_BY_AREA: Record<StorageArea, ApplyMigration> = {
  cache: ({ migrateQuery }, _name, record) => {
    if (!migrateQuery) return record;
    try {
      const query = record as { queryKey: QueryKey; data: unknown };
      const data = migrateQuery(query.queryKey, query.data);
      // Without its sync state, the query loads in full, which replaces the step's defaults.
      return data === undefined ? undefined : { ...query, data, syncState: undefined };
    } catch {
      // Malformed cached data is dropped, because the server has it. A write has no other copy.
      return undefined;
    }
  },
  queue: ({ migrateWrite }, _name, record) => {
    if (!migrateWrite) return record;
    const write = record as StoredWriteContent;
    return { ...write, ...migrateWrite({ type: write.type, payload: write.payload }) };
  },
  local: ({ migrateLocalValue }, name, record) =>
    migrateLocalValue ? migrateLocalValue(name, record) : record,
};

/** Returns the format that the records of `area` have after all of `migrations`. */
export function createRecordFormat(
  area: StorageArea,
  migrations: readonly StorageMigration[],
): RecordFormat {
  const applyMigration = APPLY_MIGRATION_BY_AREA[area];
  return {
    version: migrations.length + 1,
    migrateRecord: (name, storedRecord, storedVersion) =>
      migrations
        .slice(storedVersion - 1)
        .reduce(
          (record, migration) =>
            record === undefined ? undefined : applyMigration(migration, name, record),
          storedRecord,
        ),
  };
}
