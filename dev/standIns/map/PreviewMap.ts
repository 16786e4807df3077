import { Asset } from 'expo-asset';
import type { Point } from 'geojson';
import { Map as MapLibreMap, type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';

import { MAP_IMAGES } from '@/adapters/map/mapImages';
import { CAMERA_DURATION_MS, createShapes } from '@/adapters/map/sources';
import { normalizeBounds } from '@/lib/geo';
import type { MapViewProps } from '@/services';
import type { Theme } from '@/theme';

import { createStyle } from './style';

type PreviewMapProps = MapViewProps & { theme: Theme };

const CONTENT_PROPS = ['summits', 'guides', 'place', 'userPosition'] as const;
const PIN_LAYER_IDS = ['summit-dot', 'summit-cluster', 'summit-label', 'guide-icon', 'guide-label'];
const HIT_MARGIN_PX = 8;
const MAP_OPTIONS = {
  attributionControl: false,
  dragRotate: false,
  touchPitch: false,
  fadeDuration: 0,
  maxZoom: 14,
} as const;

/**
 * Applies the map's props to MapLibre. The container's `data-center` ("lat,lng") and `data-idle`
 * attributes expose the canvas's state to end-to-end tests.
 */
export class PreviewMap {
  private map: MapLibreMap | undefined;
  private props: PreviewMapProps | undefined;
  private hasStyle = false;

  constructor(private readonly container: HTMLElement) {}

  update(props: PreviewMapProps): void {
    const previous = this.props;
    this.props = props;
    if (!previous) this.map = this.createMap(props);
    const { map } = this;
    if (!map) {
      if (props.camera !== previous?.camera) this.reportBoundsWithoutMap(props);
      return;
    }
    if (props.camera !== previous?.camera) {
      const { lat, lng, zoom } = props.camera;
      const padding = props.insets ?? { top: 0, bottom: 0 };
      // MapLibre skips the animation when the browser asks for reduced motion.
      if (previous) map.flyTo({ center: [lng, lat], zoom, padding, duration: CAMERA_DURATION_MS });
      else map.jumpTo({ center: [lng, lat], zoom, padding });
    }
    if (props.theme !== previous?.theme) {
      this.hasStyle = false;
      this.container.dataset.idle = 'false';
      map.setStyle(createStyle(props.theme), { diff: false, validate: false });
    } else if (CONTENT_PROPS.some((name) => props[name] !== previous[name])) {
      this.drawContent(map);
    }
  }

  remove(): void {
    this.map?.remove();
  }

  /** Returns undefined in a browser that has no WebGL. */
  private createMap({
    label,
    isInteractive = true,
    onBasemapChange,
  }: PreviewMapProps): MapLibreMap | undefined {
    let map: MapLibreMap;
    try {
      map = new MapLibreMap({
        ...MAP_OPTIONS,
        container: this.container,
        interactive: isInteractive,
        locale: { 'Map.Title': label },
      });
    } catch {
      onBasemapChange?.(false);
      return undefined;
    }
    this.container.dataset.idle = 'false';
    map.touchZoomRotate.disableRotation();
    Object.assign(map.getCanvas().style, { position: 'absolute', outline: 'none' });
    map.getCanvasContainer().style.touchAction = isInteractive ? 'none' : 'auto';
    map.on('style.load', () => void this.finishStyle(map));
    map.on('moveend', () => {
      this.reportBounds(map);
    });
    map.on('click', (event) => void this.openFeature(event));
    map.on('render', () => {
      this.container.dataset.idle = String(this.hasStyle && map.loaded());
    });
    return map;
  }

  private async finishStyle(map: MapLibreMap): Promise<void> {
    const { style } = map;
    const images = await Promise.all(
      Object.entries(MAP_IMAGES).map(async ([name, asset]) => {
        const image = new Image();
        image.src = Asset.fromModule(asset).uri;
        await image.decode();
        return { name, image };
      }),
    ).catch(() => []);
    // The style may have been replaced, or the map removed, in the meantime.
    if (map.style !== style) return;
    for (const { name, image } of images) if (!map.hasImage(name)) map.addImage(name, image);
    this.hasStyle = true;
    this.drawContent(map);
  }

  private drawContent(map: MapLibreMap): void {
    if (!this.hasStyle || !this.props) return;
    for (const [sourceId, shape] of Object.entries(createShapes(this.props))) {
      void map.getSource<GeoJSONSource>(sourceId)?.setData(shape);
    }
  }

  private reportBounds(map: MapLibreMap): void {
    const { clientWidth, clientHeight } = this.container;
    // A covered screen has no size.
    if (clientHeight === 0) return;
    const { top = 0, bottom = 0 } = this.props?.insets ?? {};
    const { lng: west, lat: north } = map.unproject([0, top]);
    const { lng: east, lat: south } = map.unproject([clientWidth, clientHeight - bottom]);
    const { lat, lng } = map.getCenter();
    this.container.dataset.center = `${lat.toFixed(2)},${lng.toFixed(2)}`;
    this.props?.onBoundsChange?.(normalizeBounds({ west, south, east, north }));
  }

  /** Reports a square around the camera, so that the list under the map still works. */
  private reportBoundsWithoutMap({
    camera: { lat, lng, zoom },
    onBoundsChange,
  }: PreviewMapProps): void {
    const margin = 180 / 2 ** zoom;
    onBoundsChange?.(
      normalizeBounds({
        west: lng - margin,
        south: lat - margin,
        east: lng + margin,
        north: lat + margin,
      }),
    );
  }

  private async openFeature({
    target: map,
    point: { x, y },
    lngLat,
  }: MapMouseEvent): Promise<void> {
    if (!this.hasStyle) return;
    const [feature] = map.queryRenderedFeatures(
      [
        [x - HIT_MARGIN_PX, y - HIT_MARGIN_PX],
        [x + HIT_MARGIN_PX, y + HIT_MARGIN_PX],
      ],
      { layers: PIN_LAYER_IDS },
    );
    if (!feature) {
      const { lat, lng } = lngLat.wrap();
      this.props?.onPress?.({ lat, lng });
      return;
    }
    const { id, cluster_id: clusterId } = feature.properties as { id: string; cluster_id?: number };
    if (clusterId === undefined) {
      if (feature.source === 'summits') this.props?.onSummitPress?.(id);
      else this.props?.onGuidePress?.(id);
      return;
    }
    const zoom = await map
      .getSource<GeoJSONSource>(feature.source)
      ?.getClusterExpansionZoom(clusterId);
    map.easeTo({ center: (feature.geometry as Point).coordinates as [number, number], zoom });
  }
}
