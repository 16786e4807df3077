import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/services';
import { useTheme } from '@/theme';

import type { PreviewMap } from './PreviewMap';

/** Stands in for Mapbox in the browser, with MapLibre and no network. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const theme = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<PreviewMap | null>(null);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let createdMap: PreviewMap | undefined;
    let isUnmounted = false;
    // MapLibre and the basemap are most of the preview's code, so they load with the first map.
    void import('./PreviewMap').then((module) => {
      if (isUnmounted) return;
      createdMap = new module.PreviewMap(container);
      setMap(createdMap);
    });
    return (): void => {
      isUnmounted = true;
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    map?.update({ ...props, theme });
  });

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.mapLand }]}>
      <div ref={containerRef} style={{ position: 'absolute', inset: 0, overflow: 'hidden' }} />
      <span
        style={{
          position: 'absolute',
          left: 10,
          bottom: (props.insets?.bottom ?? 0) + 6,
          font: '9px DMSans_400Regular',
          color: theme.colors.textSecondary,
          pointerEvents: 'none',
        }}
      >
        Natural Earth · illustrative relief
      </span>
    </View>
  );
}
