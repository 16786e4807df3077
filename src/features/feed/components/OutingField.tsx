import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { EmptyState, getRowPosition, ListSheet, PickerField } from '@/components/ui';
import { formatStart, OutingRow, usePastOutings, type Outing } from '@/features/outings';
import { getRowId } from '@/sync';

import type { PostDraft } from '../types';

export function toDraftOuting(outing: Outing): PostDraft['outing'] {
  return { id: outing.id, label: `${outing.summit.name} · ${formatStart(outing)}` };
}

interface OutingFieldProps {
  value: PostDraft['outing'];
  onSelect: (outing: Outing) => void;
  onClear: () => void;
}

/** Links a post to one of the user's past outings. */
export function OutingField({ value, onSelect, onClear }: OutingFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const pastOutings = usePastOutings();
  const outings = pastOutings.data?.filter(({ status }) => status !== 'cancelled') ?? [];

  return (
    <>
      <PickerField
        label="Outing (optional)"
        placeholder="Link a past outing"
        hint={
          value
            ? 'The summit’s page lists it. A private outing shows only your name and the date.'
            : undefined
        }
        icon="calendar-outline"
        value={value?.label}
        onPress={() => setIsOpen(true)}
        onClear={onClear}
      />
      <ListSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Link an outing"
        data={outings}
        keyExtractor={getRowId}
        renderItem={({ item, index }) => (
          <OutingRow
            outing={item}
            position={getRowPosition(index, outings.length)}
            onPress={() => {
              setIsOpen(false);
              onSelect(item);
            }}
          />
        )}
        onEndReached={pastOutings.fetchNextPage}
        ListEmptyComponent={
          <QueryBoundary isInline query={pastOutings}>
            {() => (
              <EmptyState
                isInline
                title="No past outings yet"
                message="You can share a climb without one."
              />
            )}
          </QueryBoundary>
        }
      />
    </>
  );
}
