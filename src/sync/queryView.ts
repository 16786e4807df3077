import type { UseQueryResult } from '@tanstack/react-query';

/** What a screen needs from a query. A TanStack Query result satisfies it as is. */
export interface QueryView<Data> {
  data: Data | undefined;
  error: Error | null;
  /** True when there is no network to fetch with. */
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns the state of `query` with `data` in place of the server's data. */
export function withPendingData<Data>(
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'refetch'>,
  data: Data | undefined,
): QueryView<Data> {
  return { data, error: query.error, isPaused: query.isPaused, refetch: query.refetch };
}
