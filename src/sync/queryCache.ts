import {
  QueryCache,
  QueryClient,
  type DataTag,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';

import { isAccessError, NetworkError } from '@/api/errors';

import { syncStates } from './syncState';

/**
 * `always` is kept until sign-out or removal. `recent` shares a bounded, newest-first budget.
 * `observed` is kept while it is on screen, so that the next start can confirm it without a download.
 */
export const RETENTIONS = ['always', 'recent', 'observed'] as const;
export type Retention = (typeof RETENTIONS)[number];

const OBSERVED_GC_TIME_MS = 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { retention?: Retention };
  }
}

interface OfflineOptions {
  meta: { retention: Retention };
  gcTime: number;
}

/** Spread into query options to keep the query's data on the phone. */
export function keepOffline(retention: Retention): OfflineOptions {
  return { meta: { retention }, gcTime: retention === 'observed' ? OBSERVED_GC_TIME_MS : Infinity };
}

/** A query that loses access drops its data, so that no offline start shows it again. */
function createQueryCache(): QueryCache {
  return new QueryCache({
    onError: (error, query): void => {
      if (!isAccessError(error) || query.state.data === undefined) return;
      syncStates.delete(query as Query);
      query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: createQueryCache(),
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof NetworkError && !error.isTimeout,
      },
      // A direct mutation is unsafe to replay, so it fails offline instead of pausing.
      mutations: { networkMode: 'always' },
    },
  });
}

interface CachedQuery<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  meta?: { retention?: Retention };
  gcTime?: number;
}

/**
 * Writes acknowledged server data into a query. `update` receives `undefined` when the query was
 * never loaded, and may return `undefined` to leave it so. A fetch in flight is restarted, because
 * its response may predate the write.
 */
export function updateCachedData<Data>(
  queryClient: QueryClient,
  { queryKey, meta, gcTime }: CachedQuery<Data>,
  update: (data: Data | undefined) => NoInfer<Data> | undefined,
): void {
  const filter = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filter) > 0;
  const state = queryClient.getQueryState<Data>(queryKey as QueryKey);
  const data = update(state?.data);
  if (wasFetching) void queryClient.cancelQueries(filter);
  if (data !== undefined) {
    queryClient.getQueryCache().build(queryClient, { queryKey, meta, gcTime });
    // The rest of the data is as old as before, so its age is kept.
    queryClient.setQueryData(queryKey as QueryKey, data, { updatedAt: state?.dataUpdatedAt });
  }
  if (wasFetching || state?.isInvalidated) {
    void queryClient.invalidateQueries({ ...filter, refetchType: wasFetching ? 'all' : 'active' });
  }
}
