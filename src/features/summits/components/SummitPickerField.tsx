import { useState, type ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { SummitArtwork } from '@/components/shared';
import {
  EmptyState,
  getRowPosition,
  ListSheet,
  PickerField,
  SearchField,
  Spinner,
  type PickerFieldProps,
} from '@/components/ui';
import { useLengthFormatter } from '@/lib/length';
import { useIsOnline } from '@/sync';

import type { Summit } from '../types';
import { useSummitSearch } from '../useSummits';
import { SummitRow } from './SummitRow';

interface SummitPickerFieldProps extends Pick<
  PickerFieldProps,
  'error' | 'hint' | 'onClear' | 'disabled' | 'style'
> {
  label?: string;
  value: Summit | null | undefined;
  onChange: (summit: Summit) => void;
}

/** A form field that opens a summit search. Offline, it searches the summits loaded last. */
export function SummitPickerField({
  label = 'Summit',
  value,
  onChange,
  ...fieldProps
}: SummitPickerFieldProps): ReactElement {
  const { formatAltitude } = useLengthFormatter();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const search = useSummitSearch(text, { isEnabled: isOpen });
  const summits = search.data ?? [];

  function selectSummit(summit: Summit): void {
    setIsOpen(false);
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
          setIsOpen(true);
        }}
      />
      <ListSheet
        isOpen={isOpen}
        onClose={() => {
          setIsOpen(false);
        }}
        title="Choose a summit"
        subtitle={isOnline ? undefined : 'Offline · summits on this phone'}
        header={<SearchField placeholder="Search summits" value={text} onChangeText={setText} />}
        data={summits}
        keyExtractor={(summit) => summit.id}
        renderItem={({ item, index }) => (
          <SummitRow
            summit={item}
            position={getRowPosition(index, summits.length)}
            onPress={selectSummit}
          />
        )}
        onEndReached={search.loadNextPage}
        ListFooterComponent={search.isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          <QueryBoundary isInline query={search}>
            {() =>
              text.trim() ? (
                <EmptyState
                  isInline
                  icon="search"
                  title="No summit found"
                  message="Check the spelling, or try a part of the name."
                />
              ) : (
                <EmptyState
                  isInline
                  title="No summits yet"
                  message="Summits appear here as moderators add them."
                />
              )
            }
          </QueryBoundary>
        }
      />
    </>
  );
}
