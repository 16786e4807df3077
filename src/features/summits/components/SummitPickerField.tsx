import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { SummitArtwork } from '@/components/shared';
import {
  Button,
  EmptyState,
  getRowPosition,
  ListSheet,
  PickerField,
  SearchField,
  Spinner,
  type PickerFieldProps,
} from '@/components/ui';
import { useHomePosition } from '@/features/account';
import { useLengthFormatter } from '@/lib/length';
import { useIsOnline } from '@/sync';

import type { Summit } from '../types';
import { useSummitSearch } from '../useSummitSearch';
import { PersonalSummitSheet } from './PersonalSummitSheet';
import { SummitRow } from './SummitRow';

interface SummitPickerFieldProps extends Pick<
  PickerFieldProps,
  'error' | 'hint' | 'onClear' | 'disabled' | 'style'
> {
  label?: string;
  /** Leaves out personal summits, and the offer to add one. */
  isCatalogOnly?: boolean;
  value: Summit | null | undefined;
  onChange: (summit: Summit) => void;
}

/** A form field that opens a summit search, from which the user can add a peak. It works offline. */
export function SummitPickerField({
  label = 'Summit',
  isCatalogOnly = false,
  value,
  onChange,
  ...fieldProps
}: SummitPickerFieldProps): ReactElement {
  const { formatAltitude } = useLengthFormatter();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'search' | 'add' | null>(null);
  const [text, setText] = useState('');
  const origin = useHomePosition();
  const search = useSummitSearch(text, {
    isEnabled: openSheet === 'search',
    isCatalogOnly,
    origin,
  });
  const summits = search.data ?? [];
  const addHint = isCatalogOnly ? '' : ' You can add any peak or place yourself.';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectSummit(summit: Summit): void {
    closeSheet();
    onChange(summit);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        placeholder="Choose a summit"
        value={value && `${value.name} · ${formatAltitude(value.altitudeM)}`}
        leading={
          value && (
            <SummitArtwork
              id={value.id}
              difficulty={value.difficulty}
              altitudeM={value.altitudeM}
              size={30}
            />
          )
        }
        onPress={() => {
          setText('');
          setOpenSheet('search');
        }}
      />
      <ListSheet
        isOpen={openSheet === 'search'}
        onClose={closeSheet}
        title="Choose a summit"
        subtitle={isOnline ? undefined : 'Offline · summits on this phone'}
        header={<SearchField placeholder="Search summits" value={text} onChangeText={setText} />}
        footer={
          !isCatalogOnly && (
            <Button
              label="Add your own peak"
              icon="add"
              variant="secondary"
              onPress={() => {
                setOpenSheet('add');
              }}
            />
          )
        }
        data={summits}
        keyExtractor={(summit) => summit.id}
        renderItem={({ item, index }) => (
          <SummitRow
            summit={item}
            searchText={text}
            position={getRowPosition(index, summits.length)}
            onPress={selectSummit}
          />
        )}
        onEndReached={search.loadNextPage}
        ListFooterComponent={search.isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          search.isPaused ? (
            <EmptyState
              isInline
              icon="cloud-offline-outline"
              title="Not on this phone"
              message={`The catalog needs a connection.${addHint}`}
            />
          ) : (
            <QueryBoundary isInline query={search}>
              {() =>
                text.trim() ? (
                  <EmptyState
                    isInline
                    icon="search"
                    title="No summit found"
                    message={`Check the spelling, or try a part of the name.${addHint}`}
                  />
                ) : (
                  <EmptyState
                    isInline
                    title="No summits yet"
                    message={`The catalog is empty.${addHint}`}
                  />
                )
              }
            </QueryBoundary>
          )
        }
      />
      <PersonalSummitSheet
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        searchText={text}
        onSelect={onChange}
      />
    </>
  );
}
