import { partialMatchKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isAccessError } from '@/api/errors';

interface FetchListener<Data> {
  onData?: (data: Data) => void;
  onAccessError?: (queryKey: QueryKey) => void;
}

/** Reports each fetch of the queries under `keyPrefix`, so that other copies of a record can follow. */
export function useFetchListener<Data>(keyPrefix: QueryKey, listener: FetchListener<Data>): void {
  const queryClient = useQueryClient();

  const handleOutcome = useEffectEvent((queryKey: QueryKey, data: unknown, error?: unknown) => {
    if (!partialMatchKey(queryKey, keyPrefix)) return;
    if (data !== undefined) listener.onData?.(data as Data);
    if (isAccessError(error)) listener.onAccessError?.(queryKey);
  });

  useEffect(
    () =>
      // Other events fire during a render, where an effect event must not be called.
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated') return;
        const { action } = event;
        const queryKey = event.query.queryKey as QueryKey;
        if (action.type === 'success' && !action.manual) handleOutcome(queryKey, action.data);
        if (action.type === 'error') handleOutcome(queryKey, undefined, action.error);
      }),
    [queryClient],
  );
}
