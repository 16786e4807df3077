import { useInfiniteQuery } from '@tanstack/react-query';

import { reportCasesQuery } from './api';

/** Returns the number of loaded open cases, with `hasMore` if the queue continues after them. */
export function useOpenReportCount(): { count: number; hasMore: boolean } | undefined {
  const { data, hasNextPage } = useInfiniteQuery(reportCasesQuery);
  return data && { count: data.pages.flatMap((page) => page.items).length, hasMore: hasNextPage };
}
