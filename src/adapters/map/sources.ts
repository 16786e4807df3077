import type { CircleLayerStyle, FillLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { Feature, FeatureCollection } from 'geojson';

import { createCircleRing, type Coordinates } from '@/lib/geo';
import type { MapContent } from '@/services';
import { gradeColors, ungradedColor, type Palette } from '@/theme';

import { MAX_IMAGE_COUNT } from './mapImages';

type Filter = ['has', string] | ['>', ['get', string], number] | ['!', ['has', string]];

export type Layer = { id: string; filter?: Filter } & (
  | { type: 'circle'; style: CircleLayerStyle }
  | { type: 'fill'; style: FillLayerStyle }
  | { type: 'symbol'; style: SymbolLayerStyle }
);

export type SourceId = 'area' | 'place' | 'position' | 'guideLabels' | 'guides' | 'summits';

export interface Source {
  id: SourceId;
  /** Set on a source whose points merge into clusters. */
  clusterRadius?: number;
  /** The properties that a cluster aggregates from its points. */
  clusterProperties?: Record<string, unknown[]>;
  layers: Layer[];
}

/** The font stacks of labels. */
export interface LabelFonts {
  name: string[];
  figure: string[];
}

export const CLUSTER_MAX_ZOOM = 12;
export const CAMERA_DURATION_MS = 700;

/** The images have three pixels a point. */
const ICON_SCALE = 1 / 3;
const GUIDE_LABEL_MIN_ZOOM = 9;
/** In the image's pixels, before ICON_SCALE applies. */
const GUIDE_COUNT_OFFSET_PX = 39;
const GUIDE_CLUSTERING = {
  clusterRadius: 32,
  clusterProperties: {
    guideCount: [
      ['+', ['accumulated'], ['get', 'guideCount']],
      ['get', 'guideCount'],
    ],
  },
};
const IS_CLUSTER: Filter = ['has', 'point_count'];
const HAS_SEVERAL_GUIDES: Filter = ['>', ['get', 'guideCount'], 1];
const IS_PIN: Filter = ['!', ['has', 'point_count']];

function createPoints(points: readonly Coordinates[] = []): FeatureCollection {
  const features = points.map<Feature>(({ lat, lng, ...properties }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  }));
  return { type: 'FeatureCollection', features };
}

function createArea(place: MapContent['place']): FeatureCollection {
  if (!place?.radiusKm) return createPoints();
  const coordinates = [createCircleRing(place, place.radiusKm)];
  return {
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry: { type: 'Polygon', coordinates }, properties: {} }],
  };
}

export function createShapes(content: MapContent): Record<SourceId, FeatureCollection> {
  return {
    area: createArea(content.place),
    place: createPoints(content.place && [content.place]),
    position: createPoints(content.userPosition && [content.userPosition]),
    guideLabels: createPoints(content.guides),
    guides: createPoints(content.guides),
    summits: createPoints(content.summits),
  };
}

function createDotStyle(
  colors: Palette,
  circleColor: CircleLayerStyle['circleColor'],
  circleRadius: CircleLayerStyle['circleRadius'],
): CircleLayerStyle {
  return { circleColor, circleRadius, circleStrokeColor: colors.onImage, circleStrokeWidth: 2 };
}

function createIconStyle(iconImage: SymbolLayerStyle['iconImage']): SymbolLayerStyle {
  return { iconImage, iconSize: ICON_SCALE, iconAllowOverlap: true };
}

function createLabelStyle(colors: Palette, fonts: LabelFonts, offset: number): SymbolLayerStyle {
  return {
    textField: ['get', 'label'],
    textFont: fonts.name,
    textSize: 12,
    textColor: colors.mapLabel,
    textHaloColor: colors.mapLabelHalo,
    textHaloWidth: 1.4,
    textVariableAnchor: ['top', 'bottom'],
    textRadialOffset: offset,
    textJustify: 'auto',
    textPadding: 1,
  };
}

function createGuideLabelLayer(colors: Palette, fonts: LabelFonts): Layer {
  const style: SymbolLayerStyle = {
    ...createLabelStyle(colors, fonts, 2.1),
    // Below GUIDE_LABEL_MIN_ZOOM names would crowd the map. A cluster has only its count.
    textField: ['step', ['zoom'], '', GUIDE_LABEL_MIN_ZOOM, ['coalesce', ['get', 'label'], '']],
  };
  return { id: 'guide-label', type: 'symbol', style };
}

function createGuidePinLayers(): Layer[] {
  // The count is an image, so that it also shows on a map that cannot load glyphs.
  const countStyle: SymbolLayerStyle = {
    ...createIconStyle([
      'case',
      ['>', ['get', 'guideCount'], MAX_IMAGE_COUNT],
      'count-many',
      ['concat', 'count-', ['to-string', ['get', 'guideCount']]],
    ]),
    iconOffset: ['literal', [GUIDE_COUNT_OFFSET_PX, -GUIDE_COUNT_OFFSET_PX]],
  };
  return [
    { id: 'guide-icon', type: 'symbol', style: createIconStyle('guide') },
    { id: 'guide-count', type: 'symbol', filter: HAS_SEVERAL_GUIDES, style: countStyle },
  ];
}

function createSummitLayers(colors: Palette, fonts: LabelFonts): Layer[] {
  const gradeColor: CircleLayerStyle['circleColor'] = [
    'match',
    ['to-string', ['get', 'difficulty']],
    ...Object.entries(gradeColors).flat(),
    ungradedColor,
  ];
  const labelStyle: SymbolLayerStyle = {
    ...createLabelStyle(colors, fonts, 1.6),
    textField: [
      'format',
      ['get', 'label'],
      {},
      '\n',
      {},
      ['get', 'altitudeLabel'],
      { 'font-scale': 0.9, 'text-font': ['literal', fonts.figure] },
    ],
    symbolSortKey: ['-', 0, ['get', 'altitudeM']],
  };
  const countStyle: SymbolLayerStyle = {
    textField: ['to-string', ['get', 'point_count']],
    textFont: fonts.figure,
    textSize: 13,
    textColor: colors.onImage,
    textAllowOverlap: true,
    textPadding: 8,
  };
  // An upper layer is placed first, so labels keep clear of icons and counts.
  return [
    { id: 'summit-label', type: 'symbol', filter: IS_PIN, style: labelStyle },
    {
      id: 'summit-dot',
      type: 'circle',
      filter: IS_PIN,
      style: createDotStyle(colors, gradeColor, 13),
    },
    { id: 'summit-icon', type: 'symbol', filter: IS_PIN, style: createIconStyle('summit') },
    {
      id: 'summit-cluster',
      type: 'circle',
      filter: IS_CLUSTER,
      style: createDotStyle(colors, colors.mapCluster, [
        'step',
        ['get', 'point_count'],
        14,
        10,
        17,
        50,
        20,
      ]),
    },
    {
      id: 'summit-count',
      type: 'symbol',
      filter: IS_CLUSTER,
      style: countStyle,
    },
  ];
}

/** Returns the sources that draw `MapContent`, from bottom to top. */
export function createSources(colors: Palette, fonts: LabelFonts): Source[] {
  return [
    {
      id: 'area',
      layers: [
        {
          id: 'area-fill',
          type: 'fill',
          style: { fillColor: colors.mapArea, fillOutlineColor: colors.accent },
        },
      ],
    },
    {
      id: 'position',
      layers: [
        {
          id: 'position-halo',
          type: 'circle',
          style: { circleColor: colors.mapArea, circleRadius: 20 },
        },
        { id: 'position-dot', type: 'circle', style: createDotStyle(colors, colors.accent, 7) },
      ],
    },
    {
      id: 'place',
      layers: [
        { id: 'place-dot', type: 'circle', style: createDotStyle(colors, colors.accent, 6) },
        {
          id: 'place-label',
          type: 'symbol',
          filter: ['has', 'label'],
          style: createLabelStyle(colors, fonts, 1),
        },
      ],
    },
    // An upper source is placed first, so a guide's label yields to summit pins and clusters.
    { id: 'guideLabels', ...GUIDE_CLUSTERING, layers: [createGuideLabelLayer(colors, fonts)] },
    { id: 'summits', clusterRadius: 30, layers: createSummitLayers(colors, fonts) },
    // The top source wins a tap, and a town's pin often lies under a summit's label.
    { id: 'guides', ...GUIDE_CLUSTERING, layers: createGuidePinLayers() },
  ];
}

/** Returns `source` without text, and so without clusters, for a map that cannot load glyphs. */
export function removeText({ id, layers }: Source): Source {
  return { id, layers: layers.filter((layer) => !('textField' in layer.style)) };
}
