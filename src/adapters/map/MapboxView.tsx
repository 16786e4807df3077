import {
  Camera,
  CircleLayer,
  FillLayer,
  Images,
  MapView,
  ShapeSource,
  SymbolLayer,
  type CameraStop,
  type MapState,
} from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { normalizeBounds, wrapLongitude } from '@/lib/geo';
import type { MapViewProps } from '@/services';
import { useTheme } from '@/theme';

import { MAP_IMAGES } from './mapImages';
import {
  CAMERA_DURATION_MS,
  CLUSTER_MAX_ZOOM,
  createShapes,
  createSources,
  removeText,
  type LabelFonts,
  type Layer,
  type Source,
} from './sources';
import { useBasemap } from './useBasemap';

const LABEL_FONTS: LabelFonts = {
  name: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  figure: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
};
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

export function MapboxView({
  hasAccessToken,
  label,
  camera,
  insets,
  isInteractive = true,
  summits,
  guides,
  place,
  userPosition,
  onBoundsChange,
  onPress,
  onSummitPress,
  onGuidePress,
  onBasemapChange,
}: MapViewProps & { hasAccessToken: boolean }): ReactElement {
  const { colors } = useTheme();
  const animationDuration = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  const { isAvailable, viewProps } = useBasemap(hasAccessToken);
  const cameraRef = useRef<Camera>(null);
  const shownCamera = useRef(camera);
  const { top: paddingTop = 0, bottom: paddingBottom = 0 } = insets ?? {};
  const cameraStop = useMemo<CameraStop>(
    () => ({
      centerCoordinate: [camera.lng, camera.lat],
      zoomLevel: camera.zoom,
      padding: { paddingTop, paddingBottom, paddingLeft: 0, paddingRight: 0 },
    }),
    [camera, paddingTop, paddingBottom],
  );
  const sources = useMemo(() => {
    const labelledSources = createSources(colors, LABEL_FONTS);
    // Glyphs come from Mapbox too, and a source that lacks them draws nothing.
    return isAvailable ? labelledSources : labelledSources.map(removeText);
  }, [colors, isAvailable]);
  const shapes = useMemo(
    () => createShapes({ summits, guides, place, userPosition }),
    [summits, guides, place, userPosition],
  );

  useEffect(() => {
    if (shownCamera.current === camera) return;
    shownCamera.current = camera;
    cameraRef.current?.setCamera({ ...cameraStop, animationMode: 'flyTo', animationDuration });
  }, [camera, cameraStop, animationDuration]);

  useEffect(() => onBasemapChange?.(isAvailable), [isAvailable, onBasemapChange]);

  // Mapbox does not become idle while tiles keep failing, so this follows the camera as well.
  // It ignores `gestures`: on iOS, `isGestureActive` is still true in the idle event after a drag.
  function reportBounds({ properties: { bounds } }: MapState): void {
    const [west = 0, south = 0] = bounds.sw;
    const [east = 0, north = 0] = bounds.ne;
    onBoundsChange?.(normalizeBounds({ west, south, east, north }));
  }

  const pinHandlers: Partial<Record<Source['id'], (id: string) => void>> = {
    summits: onSummitPress,
    guides: onGuidePress,
    guideLabels: onGuidePress,
  };
  const ornamentBottom = paddingBottom + ORNAMENT_MARGIN;
  return (
    <MapView
      {...viewProps}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      // A SurfaceView ignores the rounded corners of a mini map on Android.
      surfaceView={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_MARGIN + LOGO_WIDTH, bottom: ornamentBottom }}
      onCameraChanged={reportBounds}
      onMapIdle={reportBounds}
      onPress={({
        geometry: {
          coordinates: [lng = 0, lat = 0],
        },
      }) => {
        onPress?.({ lat, lng: wrapLongitude(lng) });
      }}
      // Lets the map pan inside a scrolling form on Android.
      requestDisallowInterceptTouchEvent={isInteractive}
    >
      <Camera ref={cameraRef} defaultSettings={cameraStop} />
      <Images images={MAP_IMAGES} />
      {sources.map((source) => (
        <MapboxSource
          // Clustering is fixed when a source is created.
          key={`${source.id}-${String(isAvailable)}`}
          source={source}
          shape={shapes[source.id]}
          onPinPress={pinHandlers[source.id]}
          onClusterPress={(centerCoordinate, zoomLevel) => {
            cameraRef.current?.setCamera({
              ...cameraStop,
              centerCoordinate,
              zoomLevel,
              animationDuration,
            });
          }}
        />
      ))}
    </MapView>
  );
}

interface MapboxSourceProps {
  source: Source;
  shape: FeatureCollection;
  onPinPress?: (id: string) => void;
  onClusterPress: (center: number[], zoom: number) => void;
}

function MapboxSource({
  source,
  shape,
  onPinPress,
  onClusterPress,
}: MapboxSourceProps): ReactElement {
  const sourceRef = useRef<ShapeSource>(null);

  async function openFeature(feature: Feature | undefined): Promise<void> {
    if (!feature?.properties) return;
    if (!feature.properties.cluster) {
      onPinPress?.(String(feature.properties.id));
      return;
    }
    // The lookup rejects if new data has replaced the cluster since the tap.
    const zoom = await sourceRef.current?.getClusterExpansionZoom(feature).catch(() => undefined);
    if (zoom !== undefined) onClusterPress((feature.geometry as Point).coordinates, zoom);
  }

  return (
    <ShapeSource
      ref={sourceRef}
      id={source.id}
      shape={shape}
      cluster={source.clusterRadius !== undefined}
      clusterRadius={source.clusterRadius}
      clusterProperties={source.clusterProperties}
      clusterMaxZoomLevel={CLUSTER_MAX_ZOOM}
      onPress={onPinPress && (({ features }): void => void openFeature(features[0]))}
    >
      {source.layers.map(renderLayer)}
    </ShapeSource>
  );
}

function renderLayer({ id, filter, ...layer }: Layer): ReactElement {
  switch (layer.type) {
    case 'circle':
      return <CircleLayer key={id} id={id} filter={filter} style={layer.style} />;
    case 'fill':
      return <FillLayer key={id} id={id} filter={filter} style={layer.style} />;
    case 'symbol':
      return <SymbolLayer key={id} id={id} filter={filter} style={layer.style} />;
  }
}
