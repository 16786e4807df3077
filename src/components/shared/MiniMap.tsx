import { useMemo, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui';
import { getZoomForSpan, type Coordinates } from '@/lib/geo';
import { useServices, type MapContent } from '@/services';
import { createStyles, radius, sizes, spacing } from '@/theme';

const DEFAULT_ZOOM = 9.5;
/** The share of the height that a radius circle fills. */
const CIRCLE_HEIGHT_SHARE = 0.8;

interface MiniMapProps extends Coordinates {
  /** The accessible name, such as "Map of the Matterhorn". */
  label: string;
  /** Makes the pin a summit in its grade's color, or ungraded if null. Otherwise it is a dot. */
  difficulty?: Schemas['Difficulty'] | null;
  /** Draws a circle around the dot, and zooms to fit it. */
  radiusKm?: number;
  zoom?: number;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A still map of one position. */
export function MiniMap({
  lat,
  lng,
  label,
  difficulty,
  radiusKm,
  zoom = DEFAULT_ZOOM,
  height = 140,
  style,
}: MiniMapProps): ReactElement {
  const { map } = useServices();
  const styles = useStyles();
  const [isBasemapAvailable, setIsBasemapAvailable] = useState(true);
  const camera = useMemo(
    () => ({
      lat,
      lng,
      zoom: radiusKm ? getZoomForSpan(lat, 2 * radiusKm, height * CIRCLE_HEIGHT_SHARE) : zoom,
    }),
    [lat, lng, radiusKm, height, zoom],
  );
  const content = useMemo<MapContent>(
    () =>
      difficulty !== undefined
        ? {
            summits: [
              { id: 'summit', label: '', altitudeLabel: '', altitudeM: 0, difficulty, lat, lng },
            ],
          }
        : { place: { lat, lng, radiusKm } },
    [difficulty, lat, lng, radiusKm],
  );
  return (
    <View style={[styles.frame, { height }, style]}>
      <map.View
        {...content}
        label={label}
        camera={camera}
        isInteractive={false}
        onBasemapChange={setIsBasemapAvailable}
      />
      {!isBasemapAvailable && (
        <Badge label="Map unavailable" icon="map-outline" style={styles.notice} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
  },
  notice: { margin: spacing.sm },
}));
