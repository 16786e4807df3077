import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncNotice } from '@/components/query';
import { Button, IconButton, Notice, Screen } from '@/components/ui';
import { useGuidePins } from '@/features/guides';
import {
  matchesFilter,
  PersonalSummitSheet,
  useViewportSummits,
  type Summit,
} from '@/features/summits';
import { getCenter } from '@/lib/geo';
import { useLengthFormatter } from '@/lib/length';
import { useServices, type SummitMarker } from '@/services';
import { createStyles, sizes, spacing } from '@/theme';

import type { Place } from '../api';
import { FilterChips, type MapLayers } from '../components/FilterChips';
import { FilterSheet } from '../components/FilterSheet';
import { MapSearch, SEARCH_BAR_HEIGHT } from '../components/MapSearch';
import { PersistentSheet } from '../components/PersistentSheet';
import { formatSheetTitle, SummitsInView } from '../components/SummitsInView';
import { EMPTY_FILTER, isFilterActive } from '../filters';
import { groupGuidePins } from '../guidePins';
import { useMapCamera, ZOOM_LEVELS } from '../useMapCamera';
import { isPosition } from '../useMapSearch';
import { useLastKnownPosition } from '../usePosition';
import { useDebouncedBounds } from '../useDebouncedBounds';

const COLLAPSED_SHEET_SHARE = 0.28;

/** Defers the map until its tab is first shown, since a deep link opens on top of it. */
export function MapTabScreen(): ReactElement {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return <Screen isFullBleed>{wasFocused && <MapExplorer />}</Screen>;
}

function MapExplorer(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { map } = useServices();
  const { formatAltitude } = useLengthFormatter();
  const { camera, moveCamera, locateUser, isLocating } = useMapCamera();
  const userPosition = useLastKnownPosition();
  const [bounds, reportBounds] = useDebouncedBounds();
  const [layers, setLayers] = useState<MapLayers>({ summits: true, guides: true });
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [place, setPlace] = useState<Place | null>(null);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  /** The search text that starts a new peak, or null while its sheet is closed. */
  const [newPeakText, setNewPeakText] = useState<string | null>(null);
  const [isBasemapAvailable, setIsBasemapAvailable] = useState(true);
  const { loadedSummits, inView, isTruncated } = useViewportSummits(bounds, filter);
  const guidePins = useGuidePins(layers.guides ? bounds : null);

  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const searchBottom = useSafeAreaInsets().top + SEARCH_BAR_HEIGHT;
  const insets = {
    top: searchBottom + sizes.touchTarget,
    bottom: Math.round(windowHeight * COLLAPSED_SHEET_SHARE),
  };

  const summitMarkers = useMemo(
    () =>
      loadedSummits.map<SummitMarker>(({ id, name, altitudeM, difficulty, lat, lng }) => ({
        id,
        label: name,
        altitudeLabel: formatAltitude(altitudeM),
        altitudeM,
        difficulty,
        lat,
        lng,
      })),
    [loadedSummits, formatAltitude],
  );
  const guideMarkers = useMemo(() => groupGuidePins(guidePins), [guidePins]);
  const searchOrigin = useMemo(() => (bounds ? getCenter(bounds) : camera), [bounds, camera]);
  const placeMarker = useMemo(
    () => (place ? { lat: place.lat, lng: place.lng, label: place.name } : undefined),
    [place],
  );

  function openSummit(summitId: string): void {
    navigation.navigate('Summit', { summitId });
  }

  function openGuides(guideId: string): void {
    const group = guideMarkers.find(({ id }) => id === guideId);
    if (group && group.guideCount > 1) {
      const { lat, lng, areaName } = group;
      navigation.navigate('Guides', { origin: { lat, lng, name: areaName } });
    } else {
      navigation.navigate('Guide', { guideId });
    }
  }

  /** Opens a summit, and leaves the map on it with nothing that hides its pin. */
  function revealSummit(summit: Summit): void {
    if (!matchesFilter(summit, filter)) setFilter(EMPTY_FILTER);
    setLayers({ ...layers, summits: true });
    moveCamera(summit, ZOOM_LEVELS.summit);
    openSummit(summit.id);
  }

  function openFilter(): void {
    setIsFilterOpen(true);
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => {
        setScreenHeight(nativeEvent.layout.height);
      }}
    >
      {camera && (
        <map.View
          label="Map of summits and guides"
          camera={camera}
          insets={insets}
          summits={layers.summits ? summitMarkers : undefined}
          guides={guideMarkers}
          place={placeMarker}
          userPosition={userPosition ?? undefined}
          onBoundsChange={reportBounds}
          onSummitPress={openSummit}
          onGuidePress={openGuides}
          onBasemapChange={setIsBasemapAvailable}
        />
      )}
      <View style={[styles.overlay, { paddingTop: searchBottom }, isSearchOpen && styles.hidden]}>
        <FilterChips
          layers={layers}
          onLayersChange={setLayers}
          filter={filter}
          onFilterChange={setFilter}
          onOpenFilter={openFilter}
        />
        <View style={styles.notices}>
          <SyncNotice />
          {!isBasemapAvailable && (
            <Notice
              tone="warning"
              icon="map-outline"
              message="The map background didn’t load. Pins and search still work."
              style={styles.notice}
            />
          )}
        </View>
        <View style={[styles.buttons, { bottom: insets.bottom + spacing.md }]}>
          <IconButton
            icon="sparkles-outline"
            label="Ask the assistant"
            variant="floating"
            onPress={() => {
              navigation.navigate('Assistant');
            }}
          />
          <IconButton
            icon={userPosition ? 'navigate' : 'navigate-outline'}
            label="Near me"
            variant="floating"
            disabled={isLocating}
            onPress={() => locateUser(place)}
          />
        </View>
        <PersistentSheet
          title={formatSheetTitle(inView.data, isTruncated, isFilterActive(filter))}
          action={
            <Button
              label="Guides nearby"
              variant="text"
              size="small"
              onPress={() => {
                navigation.navigate('Guides', {
                  origin: searchOrigin
                    ? { lat: searchOrigin.lat, lng: searchOrigin.lng, name: 'the map’s center' }
                    : undefined,
                });
              }}
            />
          }
          collapsedHeight={insets.bottom}
          expandedHeight={screenHeight - insets.top - spacing.xs}
        >
          <SummitsInView
            query={inView}
            onResetFilter={
              isFilterActive(filter)
                ? (): void => {
                    setFilter(EMPTY_FILTER);
                  }
                : undefined
            }
            onShowCatalogCenter={(center) => {
              moveCamera(center, ZOOM_LEVELS.range);
            }}
            onAddPeak={() => {
              setNewPeakText('');
            }}
          />
        </PersistentSheet>
      </View>
      <MapSearch
        origin={searchOrigin}
        isOpen={isSearchOpen}
        onOpenChange={setIsSearchOpen}
        onPlaceChange={(nextPlace) => {
          setPlace(nextPlace);
          if (!nextPlace) return;
          moveCamera(nextPlace, isPosition(nextPlace) ? ZOOM_LEVELS.position : ZOOM_LEVELS.place);
        }}
        onSelectSummit={revealSummit}
        onAddPeak={setNewPeakText}
        onOpenFilter={openFilter}
      />
      <PersonalSummitSheet
        isOpen={newPeakText !== null}
        onClose={() => {
          setNewPeakText(null);
        }}
        searchText={newPeakText ?? ''}
        center={bounds ? getCenter(bounds) : undefined}
        onSelect={revealSummit}
      />
      <FilterSheet
        isOpen={isFilterOpen}
        onClose={() => {
          setIsFilterOpen(false);
        }}
        filter={filter}
        onChange={setFilter}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  notices: { marginTop: spacing.xs, pointerEvents: 'box-none' },
  notice: { marginHorizontal: spacing.margin },
  buttons: { position: 'absolute', right: spacing.margin, gap: spacing.sm },
}));
