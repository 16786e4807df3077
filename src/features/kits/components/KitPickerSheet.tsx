import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { EmptyState, ListSheet } from '@/components/ui';
import type { WarningDates } from '@/features/gear';
import { getRowId } from '@/sync';

import type { KitSummary } from '../kitSummaries';
import { useKits } from '../useKits';
import { KitCard } from './KitCard';

interface KitPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  warningDates: WarningDates;
  /** The sheet closes after it. */
  onPick: (kit: KitSummary) => unknown;
}

export function KitPickerSheet({
  isOpen,
  onClose,
  warningDates,
  onPick,
}: KitPickerSheetProps): ReactElement {
  const kits = useKits();
  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Add a kit"
      subtitle="Items that are on the list already stay as they are."
      data={kits.data}
      keyExtractor={getRowId}
      ListEmptyComponent={
        <QueryBoundary isInline query={kits}>
          {() => (
            <EmptyState
              isInline
              title="No kits yet"
              message="Save a checklist as a kit, or make one under Kits in the Gear tab."
            />
          )}
        </QueryBoundary>
      }
      renderItem={({ item: kit }) => (
        <KitCard
          kit={kit}
          warningDates={warningDates}
          onPress={() => {
            onPick(kit);
            onClose();
          }}
        />
      )}
    />
  );
}
