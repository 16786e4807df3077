import { useEffect, useRef, useState } from 'react';

import { subscribeToResume } from '@/sync';
import { useTheme } from '@/theme';

const OUTDOOR_STYLE_URL = 'mapbox://styles/mapbox/outdoors-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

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
    isAvailable: hasAccessToken && failure === null,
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
