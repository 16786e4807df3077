import type { QueryFunctionContext } from '@tanstack/react-query';

import { getRowId, upsertRows } from './PendingView';
import { syncStates } from './syncState';

interface VersionedRow {
  id: string;
  revision?: number;
}

/** The shape of `GearChanges`, for any kind of row. */
interface ListChanges<Row> {
  version: string;
  isReset: boolean;
  items: Row[];
  deletedIds: string[];
  hasMore: boolean;
  checksum: number;
}

type FetchChanges<Row> = (since: string | undefined) => Promise<ListChanges<Row>>;

const pulledVersions = new WeakMap<AbortSignal, string>();

/** Returns the version that `pullList` reached in the fetch that has `signal`. */
export function getPulledVersion(signal: AbortSignal): string | undefined {
  return pulledVersions.get(signal);
}

/** The query function of a list that loads as changes since the cached version. */
export async function pullList<Row extends VersionedRow>(
  { client, queryKey, signal }: Pick<QueryFunctionContext, 'client' | 'queryKey' | 'signal'>,
  fetchChanges: FetchChanges<Row>,
): Promise<Row[]> {
  const query = client.getQueryCache().find({ queryKey });
  const since = query && syncStates.get(query)?.listVersion;
  let list = await pullPages(client.getQueryData<Row[]>(queryKey) ?? [], since, fetchChanges);
  // The cache holds an acknowledged write that the server has lost or undone since.
  if (since !== undefined && sumRevisions(list.rows) !== list.checksum) {
    list = await pullPages([], undefined, fetchChanges);
  }
  pulledVersions.set(signal, list.version);
  return list.rows;
}

async function pullPages<Row extends VersionedRow>(
  cachedRows: Row[],
  since: string | undefined,
  fetchChanges: FetchChanges<Row>,
): Promise<{ rows: Row[]; version: string; checksum: number }> {
  const changes = await fetchChanges(since);
  const rows = applyChanges(changes.isReset ? [] : cachedRows, changes);
  if (changes.hasMore) return pullPages(rows, changes.version, fetchChanges);
  return { rows, version: changes.version, checksum: changes.checksum };
}

function applyChanges<Row extends VersionedRow>(rows: Row[], changes: ListChanges<Row>): Row[] {
  if (changes.items.length === 0 && changes.deletedIds.length === 0) return rows;
  const deletedIds = new Set(changes.deletedIds);
  const keptRows = rows.filter((row) => !deletedIds.has(row.id));
  return upsertRows(keptRows, changes.items, getRowId);
}

/** Returns NaN, which equals no checksum, when a row has not come from the server. */
function sumRevisions(rows: readonly VersionedRow[]): number {
  return rows.reduce((sum, row) => sum + (row.revision ?? NaN), 0);
}
