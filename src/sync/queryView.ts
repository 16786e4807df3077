import type { UseQueryResult } from '@tanstack/react-query';

/** What a screen needs from a query. A TanStack Query result satisfies it as is. */
export interface QueryView<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True when there is no network to fetch with. */
  isPaused: boolean;
  /** When `data` was loaded, in epoch milliseconds. A view has it only while it cannot refresh. */
  dataUpdatedAt?: number;
  refetch: () => Promise<unknown>;
}

/** Returns the state of `query` with `data` in place of the server's data. */
export function withPendingData<Data>(
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'dataUpdatedAt' | 'refetch'>,
  data: Data | undefined,
): QueryView<Data> {
  const { error, isPaused, refetch } = query;
  // Reading `dataUpdatedAt` makes the caller render after every refetch.
  const dataUpdatedAt = error || isPaused ? query.dataUpdatedAt : undefined;
  return { data, error, isPaused, dataUpdatedAt, refetch };
}
