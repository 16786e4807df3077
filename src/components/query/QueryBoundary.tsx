import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, isAccessError } from '@/api/errors';
import { EmptyState, ErrorState, SkeletonList } from '@/components/ui';
import type { QueryView } from '@/sync';
import { spacing } from '@/theme';

import { useStaleDataReport } from './staleData';

interface QueryBoundaryProps<Data> {
  query: QueryView<Data>;
  /** The loading state, in the shape of the content. Defaults to a list. */
  skeleton?: ReactNode;
  /** The leading shape in the rows of the default skeleton. */
  skeletonLeading?: 'tile' | 'avatar';
  /** Set inside a list, sheet or form, which has its own margins and scrolling. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states. Cached data wins, unless access is lost. */
export function QueryBoundary<Data>({
  query,
  isInline = false,
  skeletonLeading,
  skeleton = <SkeletonList leading={skeletonLeading} style={!isInline && styles.skeleton} />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  useStaleDataReport(isInline ? undefined : query);
  const { data, error, isPaused, refetch } = query;
  if (isAccessError(error)) {
    return (
      <EmptyState
        isInline={isInline}
        icon="eye-off-outline"
        iconTone="neutral"
        title="This isn’t available"
        message={getErrorMessage(error)}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (isPaused) return <ErrorState isInline={isInline} isOffline onRetry={refetch} />;
  if (error) {
    return <ErrorState isInline={isInline} message={getErrorMessage(error)} onRetry={refetch} />;
  }
  return skeleton;
}

const styles = StyleSheet.create({ skeleton: { marginHorizontal: spacing.margin } });
