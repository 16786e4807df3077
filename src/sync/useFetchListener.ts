import {
  partialMatchKey,
  useQueryClient,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { isAccessError } from '@/api/errors';

interface FetchListener<Data> {
  onData?: (data: Data) => void;
  onAccessError?: (queryKey: QueryKey) => void;
}

/** Reports each fetch of the queries under `keyPrefix`, so that other copies of a record can follow. */
export function useFetchListener<Data>(keyPrefix: QueryKey, listener: FetchListener<Data>): void {
  const queryClient = useQueryClient();

  const handleEvent = useEffectEvent((event: QueryCacheNotifyEvent) => {
    if (event.type !== 'updated') return;
    const queryKey = event.query.queryKey as QueryKey;
    const { action } = event;
    if (!partialMatchKey(queryKey, keyPrefix)) return;
    if (action.type === 'success' && !action.manual) listener.onData?.(action.data as Data);
    if (action.type === 'error' && isAccessError(action.error)) listener.onAccessError?.(queryKey);
  });

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        handleEvent(event);
      }),
    [queryClient],
  );
}
