import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, IconButton, SearchField, useIsCompact } from '@/components/ui';
import { AccountButton } from '@/features/notifications';
import type { Summit } from '@/features/summits';
import type { Coordinates } from '@/lib/geo';
import { createStyles, spacing } from '@/theme';

import type { Place } from '../api';
import { useMapSearch } from '../useMapSearch';
import { isSearchable } from '../usePlaceSearch';
import { SearchResults } from './SearchResults';

export const SEARCH_BAR_HEIGHT = 60;

const SEARCH_LABEL = 'Search a summit or place';

interface MapSearchProps {
  /** The position that results should be near. */
  origin: Coordinates | null;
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
  origin,
  isOpen,
  onOpenChange,
  onPlaceChange,
  onSelectSummit,
  onAddPeak,
  onOpenFilter,
}: MapSearchProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  /** The text whose answers the Search key waits for. Typing, choosing or closing resets it. */
  const submittedTextRef = useRef<string | null>(null);
  const results = useMapSearch(isOpen ? text : '', origin);

  useEffect(() => {
    submittedTextRef.current = null;
  }, [text, isOpen]);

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

  async function submitSearch(): Promise<void> {
    submittedTextRef.current = text;
    // The results list reports a failure.
    const destination = await results.findDestination().catch(() => null);
    if (!destination || submittedTextRef.current !== text) return;
    if ('summit' in destination) selectSummit(destination.summit);
    else selectPlace(destination.place);
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top }, isOpen && styles.open]}>
      <View style={styles.bar}>
        <SearchField
          ref={inputRef}
          isFloating
          label={SEARCH_LABEL}
          placeholder={isCompact ? 'Search' : SEARCH_LABEL}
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
              text={text}
              results={results}
              onSelectSummit={selectSummit}
              onSelectPlace={selectPlace}
            />
          ) : (
            <EmptyState
              isInline
              title="Where to next?"
              message="Find a summit or a town by name, or paste coordinates."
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
}));
