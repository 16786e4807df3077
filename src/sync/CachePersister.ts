import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod/v3';

import { keepOffline, RETENTIONS } from './queryCache';
import type { RecordStore } from './RecordStore';
import { syncStates, syncStateSchema } from './syncState';

export const MAX_RECENT_QUERY_COUNT = 150;
const MAX_STORED_PAGE_COUNT = 2;

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  retention: z.enum(RETENTIONS),
  updatedAt: z.number(),
  data: z.unknown().refine((data) => data !== undefined),
  syncState: syncStateSchema.optional(),
});

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** Mirrors the queries marked with `keepOffline` to storage, one record a query. */
export class CachePersister {
  private readonly dirtyHashes = new Set<string>();
  private lastFlush: Promise<void> = Promise.resolve();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: RecordStore,
    private readonly onStorageError: (error: unknown) => void,
  ) {}

  /** Loads the stored queries as stale data, dropping corrupt ones, and starts mirroring. */
  async start(): Promise<void> {
    const queryCache = this.queryClient.getQueryCache();
    for (const [name, record] of await this.store.readAll()) {
      const { data: stored } = storedQuerySchema.safeParse(record);
      if (!stored || hashKey(stored.queryKey) !== name) {
        this.store.remove(name).catch(this.onStorageError);
        continue;
      }
      const { queryKey, retention, data, updatedAt, syncState } = stored;
      const query = queryCache.build(this.queryClient, { queryKey, ...keepOffline(retention) });
      query.setData(data, { updatedAt, manual: true });
      query.invalidate();
      if (syncState) syncStates.set(query, syncState);
    }
    this.unsubscribe = queryCache.subscribe((event) => {
      const query = event.query as Query;
      const action = event.type === 'updated' ? event.action.type : event.type;
      const hasLostData = action === 'setState' && query.state.data === undefined;
      const hasChanged = action === 'success' || action === 'removed' || hasLostData;
      if (!query.meta?.retention || !hasChanged) return;
      this.dirtyHashes.add(query.queryHash);
      this.flush().catch(this.onStorageError);
    });
  }

  /** Resolves once every change so far is stored. Rejects with StorageError. */
  flush(): Promise<void> {
    const writeDirtyQueries = (): Promise<void> => this.writeDirtyQueries();
    this.lastFlush = this.lastFlush.then(writeDirtyQueries, writeDirtyQueries);
    return this.lastFlush;
  }

  async close(): Promise<void> {
    this.unsubscribe?.();
    await this.lastFlush.catch(() => undefined);
    await this.store.close();
  }

  private async writeDirtyQueries(): Promise<void> {
    if (this.dirtyHashes.size === 0) return;
    this.evictOldestRecentQueries();
    for (const queryHash of [...this.dirtyHashes]) {
      this.dirtyHashes.delete(queryHash);
      try {
        await this.writeQuery(queryHash);
      } catch (error) {
        this.dirtyHashes.add(queryHash);
        throw error;
      }
    }
  }

  private writeQuery(queryHash: string): Promise<void> {
    const query = this.queryClient.getQueryCache().get(queryHash);
    if (query?.state.data === undefined) return this.store.remove(queryHash);
    return this.store.write(queryHash, {
      queryKey: query.queryKey,
      retention: query.meta?.retention,
      updatedAt: query.state.dataUpdatedAt,
      data: limitPageCount(query.state.data),
      syncState: syncStates.get(query),
    });
  }

  private evictOldestRecentQueries(): void {
    const queryCache = this.queryClient.getQueryCache();
    const evictedQueries = queryCache
      .findAll({ predicate: (query) => query.meta?.retention === 'recent' })
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_RECENT_QUERY_COUNT)
      .filter((query) => query.getObserversCount() === 0);
    for (const query of evictedQueries) {
      this.dirtyHashes.add(query.queryHash);
      queryCache.remove(query);
    }
  }
}

function limitPageCount(data: unknown): unknown {
  const { data: pagedData } = pagedDataSchema.safeParse(data);
  if (!pagedData) return data;
  return {
    pages: pagedData.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}
