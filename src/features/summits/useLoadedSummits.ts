import { useQuery } from '@tanstack/react-query';

import { loadedSummitsQuery } from './api';
import type { Summit } from './types';

/** Returns the summits that this phone has cached. It sends no request. */
export function useLoadedSummits(): Summit[] {
  return useQuery(loadedSummitsQuery).data ?? [];
}
