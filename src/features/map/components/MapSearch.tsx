import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api/errors';
import {
  Button,
  EmptyState,
  GroupLabel,
  IconButton,
  ListGroup,
  Notice,
  SearchField,
  SkeletonList,
} from '@/components/ui';
import { AccountButton } from '@/features/notifications';
import { SummitRow, useSummitSearch, type Summit } from '@/features/summits';
import { normalizeSearchText } from '@/lib/text';
import type { QueryView } from '@/sync';
import { createStyles, spacing } from '@/theme';

import { createPlaceSearchQuery, type Place } from '../api';
import { isSearchable, usePlaceSearch } from '../usePlaceSearch';
import { PlaceCredit, PlaceRow } from './PlaceRow';

export const SEARCH_BAR_HEIGHT = 60;
const MAX_SUMMIT_RESULT_COUNT = 6;

interface MapSearchProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Receives null when the box is cleared. */
  onPlaceChange: (place: Place | null) => void;
  onSelectSummit: (summit: Summit) => void;
  /** Receives the search text. */
  onAddPeak: (text: string) => void;
  onOpenFilter: () => void;
}

/** The box above the map. While it is open, its results cover the screen. */
export function MapSearch({
  isOpen,
  onOpenChange,
  onPlaceChange,
  onSelectSummit,
  onAddPeak,
  onOpenFilter,
}: MapSearchProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const summits = useSummitSearch(text, { isEnabled: isOpen && isSearchable(text) });
  const places = usePlaceSearch(isOpen ? text : '');

  useEffect(() => {
    if (!isOpen) inputRef.current?.blur();
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onOpenChange(false);
      return true;
    });
    return (): void => {
      subscription.remove();
    };
  }, [isOpen, onOpenChange]);

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') onPlaceChange(null);
  }

  function selectPlace(place: Place): void {
    setText(place.name);
    onOpenChange(false);
    onPlaceChange(place);
  }

  function selectSummit(summit: Summit): void {
    changeText('');
    onOpenChange(false);
    onSelectSummit(summit);
  }

  function addPeak(): void {
    changeText('');
    onOpenChange(false);
    onAddPeak(text);
  }

  /** Goes to the best place, unless a summit's name starts with the text and no place has that name. */
  async function submitSearch(): Promise<void> {
    if (!isSearchable(text)) return;
    // The results list reports a failure.
    const [place] = await queryClient
      .fetchQuery({ ...createPlaceSearchQuery(text), networkMode: 'always' })
      .catch(() => []);
    const key = normalizeSearchText(text);
    const hasSummitMatch = summits.data?.some(({ name }) =>
      normalizeSearchText(name).startsWith(key),
    );
    if (place && (!hasSummitMatch || normalizeSearchText(place.name) === key)) selectPlace(place);
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top }, isOpen && styles.open]}>
      <View style={styles.bar}>
        <SearchField
          ref={inputRef}
          isFloating
          placeholder="Search a summit or place"
          value={text}
          onChangeText={changeText}
          onFocus={() => {
            onOpenChange(true);
          }}
          onSubmitEditing={() => void submitSearch()}
          trailing={
            !isOpen && (
              <IconButton
                icon="options-outline"
                label="Filter summits"
                variant="plain"
                onPress={onOpenFilter}
              />
            )
          }
          style={styles.field}
        />
        {isOpen ? (
          <Button
            label="Cancel"
            variant="text"
            size="small"
            onPress={() => {
              changeText('');
              onOpenChange(false);
            }}
          />
        ) : (
          <AccountButton />
        )}
      </View>
      {isOpen && (
        <KeyboardAwareScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
        >
          {isSearchable(text) ? (
            <SearchResults
              summits={summits}
              places={places}
              onSelectSummit={selectSummit}
              onSelectPlace={selectPlace}
            />
          ) : (
            <EmptyState
              isInline
              title="Where to next?"
              message="Find a summit by name, or a town to see the summits around it."
            />
          )}
          <Button
            label="Add your own peak"
            icon="add"
            variant="secondary"
            size="medium"
            onPress={addPeak}
            style={styles.addPeak}
          />
        </KeyboardAwareScrollView>
      )}
    </View>
  );
}

interface SearchResultsProps {
  summits: QueryView<Summit[]>;
  places: QueryView<Place[]>;
  onSelectSummit: (summit: Summit) => void;
  onSelectPlace: (place: Place) => void;
}

function SearchResults({
  summits,
  places,
  onSelectSummit,
  onSelectPlace,
}: SearchResultsProps): ReactElement {
  const styles = useStyles();
  const failedQuery = [places, summits].find(({ error }) => error);
  if (summits.data?.length === 0 && places.data?.length === 0) {
    return (
      <EmptyState
        isInline
        icon="search"
        title="Nothing found"
        message="Check the spelling, or try a larger town nearby."
      />
    );
  }
  return (
    <>
      {places.isPaused ? (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message="Offline · only the summits on this phone can be found"
          style={styles.notice}
        />
      ) : (
        failedQuery && (
          <Notice
            tone="danger"
            message={getErrorMessage(failedQuery.error)}
            actionLabel="Retry"
            onAction={failedQuery.refetch}
            style={styles.notice}
          />
        )
      )}
      {summits.data && summits.data.length > 0 && (
        <>
          <GroupLabel label="Summits" />
          <ListGroup>
            {summits.data.slice(0, MAX_SUMMIT_RESULT_COUNT).map((summit) => (
              <SummitRow key={summit.id} summit={summit} onPress={onSelectSummit} />
            ))}
          </ListGroup>
        </>
      )}
      {!places.data && !places.isPaused && !places.error && (
        <>
          <GroupLabel label="Places" />
          <SkeletonList rowCount={3} />
        </>
      )}
      {places.data && places.data.length > 0 && (
        <>
          <GroupLabel label="Places" />
          <ListGroup>
            {places.data.map((place, index) => (
              <PlaceRow key={index} place={place} onPress={onSelectPlace} />
            ))}
          </ListGroup>
          <PlaceCredit />
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  open: { bottom: 0, backgroundColor: colors.background, pointerEvents: 'auto' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: SEARCH_BAR_HEIGHT,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.margin,
  },
  field: { flex: 1 },
  results: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  addPeak: { marginTop: spacing.lg },
  notice: { marginTop: spacing.lg },
}));
