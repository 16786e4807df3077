import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { subscribeToResume, useIsOnline } from '@/sync';
import { useTheme } from '@/theme';

const OUTDOOR_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const STYLE_TIMEOUT_MS = { online: 10_000, offline: 2_000 };

interface Basemap {
  isAvailable: boolean;
  /** Spread into the map view. */
  viewProps: {
    styleURL?: string;
    styleJSON?: string;
    onDidFinishLoadingStyle: () => void;
    onMapLoadingError: () => void;
  };
}

/**
 * Selects the map style. A style that fails to load is replaced by a blank one; one whose tiles
 * fail is kept for the tiles in its cache. Both are retried on reconnect and on foreground.
 */
export function useBasemap(hasAccessToken: boolean): Basemap {
  const { colors, isDark } = useTheme();
  const [failure, setFailure] = useState<'style' | 'tiles' | null>(null);
  const loadedStyleUrl = useRef<string | null>(null);
  const styleURL = isDark ? DARK_STYLE_URL : OUTDOOR_STYLE_URL;
  const isBlank = !hasAccessToken || failure === 'style';
  const isOnline = useIsOnline();
  // @rnmapbox/maps never calls onMapLoadingError on Android. There, a timeout detects a failed
  // style, and tiles and glyphs count as failed while the phone is offline.
  const hasErrorEvents = Platform.OS !== 'android';

  useEffect(() => {
    if (hasErrorEvents || isBlank) return undefined;
    const timeoutMs = isOnline ? STYLE_TIMEOUT_MS.online : STYLE_TIMEOUT_MS.offline;
    const timer = setTimeout(() => {
      if (loadedStyleUrl.current !== styleURL) setFailure('style');
    }, timeoutMs);
    return (): void => {
      clearTimeout(timer);
    };
  }, [hasErrorEvents, isBlank, isOnline, styleURL]);

  useEffect(
    () =>
      subscribeToResume(() => {
        setFailure(null);
      }),
    [],
  );

  const blankStyle = {
    version: 8,
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } }],
  };
  return {
    isAvailable: hasAccessToken && failure === null && (hasErrorEvents || isOnline),
    viewProps: {
      ...(isBlank ? { styleJSON: JSON.stringify(blankStyle) } : { styleURL }),
      onDidFinishLoadingStyle(): void {
        loadedStyleUrl.current = isBlank ? null : styleURL;
      },
      onMapLoadingError(): void {
        setFailure(loadedStyleUrl.current === styleURL ? 'tiles' : 'style');
      },
    },
  };
}
