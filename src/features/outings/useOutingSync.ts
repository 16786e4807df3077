import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { pastOutingsQuery, upcomingOutingsQuery } from './api';

/** Loads the user's outings, so that each opens offline whether or not it was visited. */
export function useOutingSync(): void {
  useQuery(upcomingOutingsQuery);
  useInfiniteQuery(pastOutingsQuery);
}
