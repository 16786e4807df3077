import type { ComponentType } from 'react';

import type { Schemas } from '@/api/types';
import type { Coordinates, MapBounds } from '@/lib/geo';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface SummitMarker extends Coordinates {
  id: string;
  label: string;
  altitudeLabel: string;
  /** The higher summit keeps its label when two collide. */
  altitudeM: number;
  difficulty: Schemas['Difficulty'] | null;
}

export interface GuideMarker extends Coordinates {
  id: string;
  label: string;
  /** The number of guides at this position. */
  guideCount: number;
}

export interface MapContent {
  summits?: readonly SummitMarker[];
  guides?: readonly GuideMarker[];
  /** A labelled dot, with a circle around it if `radiusKm` is set. */
  place?: Coordinates & { label?: string; radiusKm?: number };
  userPosition?: Coordinates;
}

export interface MapViewProps extends MapContent {
  /** The accessible name. */
  label: string;
  /** The map moves whenever this object is replaced, and is free to pan in between. */
  camera: MapCamera;
  /** The heights that other views cover. The camera, logo and attribution stay clear of them. */
  insets?: { top: number; bottom: number };
  isInteractive?: boolean;
  /** Called when the map has loaded, and after each move. */
  onBoundsChange?: (bounds: MapBounds) => void;
  /** Called for a tap that hits no summit or guide. */
  onPress?: (position: Coordinates) => void;
  onSummitPress?: (summitId: string) => void;
  onGuidePress?: (guideId: string) => void;
  /** Reports whether the tiles under the pins can be shown. */
  onBasemapChange?: (isAvailable: boolean) => void;
}

export interface MapService {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
}
