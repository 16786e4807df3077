import { useState } from 'react';

import { getIsOnline } from '@/sync';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the refresh props of a list. A background refetch does not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    // Offline, a refetch stays pending until the network returns.
    if (!getIsOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => {
      setRefreshing(false);
    });
  }
  return { refreshing, onRefresh };
}
