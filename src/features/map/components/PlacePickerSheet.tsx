import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { EmptyState, getRowPosition, ListSheet, SearchField } from '@/components/ui';
import { useHomePosition } from '@/features/account';

import type { Place } from '../api';
import { isSearchable, usePlaceSearch } from '../usePlaceSearch';
import { PlaceCredit, PlaceRow } from './PlaceRow';

interface PlacePickerSheetProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  onSelect: (place: Place) => void;
  title?: string;
}

/** A search over towns and villages. It needs a connection. */
export function PlacePickerSheet({
  isOpen,
  onClose,
  onSelect,
  title = 'Choose a place',
}: PlacePickerSheetProps): ReactElement {
  const [text, setText] = useState('');
  const search = usePlaceSearch(text, useHomePosition());
  const places = search.data ?? [];

  function selectPlace(place: Place): void {
    onSelect(place);
    onClose();
  }

  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      onDidClose={() => {
        setText('');
      }}
      title={title}
      header={
        <SearchField placeholder="Search a town or village" value={text} onChangeText={setText} />
      }
      data={places}
      renderItem={({ item, index }) => (
        <PlaceRow
          place={item}
          position={getRowPosition(index, places.length)}
          onPress={selectPlace}
        />
      )}
      ListFooterComponent={places.length > 0 ? <PlaceCredit /> : null}
      ListEmptyComponent={
        !isSearchable(text) ? (
          <EmptyState
            isInline
            icon="location-outline"
            iconTone="accent"
            title="Find a place"
            message="Type a name, such as Chamonix or Zermatt."
          />
        ) : (
          <QueryBoundary isInline query={search}>
            {() => (
              <EmptyState
                isInline
                icon="search"
                title="No place found"
                message="Check the spelling, or try a larger town nearby."
              />
            )}
          </QueryBoundary>
        )
      }
    />
  );
}
