import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { EmptyState, getRowPosition, ListSheet, Spinner } from '@/components/ui';
import { OutingRow, usePastOutings, useUpcomingOutings, type Outing } from '@/features/outings';

interface CopySourceSheetProps {
  /** The outing to copy into, which is not offered. */
  outingId: string;
  isOpen: boolean;
  onClose: () => void;
  onPick: (source: Outing) => void;
}

export function CopySourceSheet({
  outingId,
  isOpen,
  onClose,
  onPick,
}: CopySourceSheetProps): ReactElement {
  const upcomingOutings = useUpcomingOutings().data ?? [];
  const past = usePastOutings();
  const outings = [...upcomingOutings, ...(past.data ?? [])].filter(({ id }) => id !== outingId);
  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Copy from another outing"
      data={outings}
      keyExtractor={(outing) => outing.id}
      renderItem={({ item: outing, index }) => (
        <OutingRow
          outing={outing}
          position={getRowPosition(index, outings.length)}
          onPress={() => onPick(outing)}
        />
      )}
      onEndReached={past.fetchNextPage}
      ListFooterComponent={past.isFetchingNextPage ? <Spinner /> : null}
      ListEmptyComponent={
        <QueryBoundary isInline query={past}>
          {() => (
            <EmptyState
              isInline
              icon="copy-outline"
              title="No other outing yet"
              message="Next time, you can start from this list."
            />
          )}
        </QueryBoundary>
      }
    />
  );
}
