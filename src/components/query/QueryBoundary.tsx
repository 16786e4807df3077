import type { ReactNode } from 'react';

import { getErrorMessage, isNotFoundError } from '@/api/errors';
import { ErrorState, SkeletonList } from '@/components/ui';
import type { QueryView } from '@/sync';

interface QueryBoundaryProps<Data> {
  query: QueryView<Data>;
  /** The loading state, in the shape of the content. Defaults to a list. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states. Cached data wins, except after a 404. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined && !isNotFoundError(error)) return children(data);
  if (isPaused) return <ErrorState isOffline onRetry={refetch} />;
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  return skeleton;
}
