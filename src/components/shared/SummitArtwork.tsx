import { memo, useId, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { artworkPalettes, artworkScrimColor, type ArtworkPaletteName } from '@/theme';

import {
  createSummitGeometry,
  HORIZON_Y,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  selectArtworkPalette,
} from './summitGeometry';

interface SummitArtworkProps {
  id: string;
  difficulty?: Schemas['Difficulty'] | null;
  altitudeM?: number;
  /** Covers a low summit in snow. A high one always is. */
  hasSnow?: boolean;
  /** Overrides the palette that `id` and `altitudeM` select. */
  palette?: ArtworkPaletteName;
  /** Darkens the lower part, for `onImage` text. */
  hasScrim?: boolean;
  /** The side of a square thumbnail. With neither `size` nor `height` it fills its parent. */
  size?: number;
  /** The height of a full-width banner. */
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** The decorative illustration of a summit. One `id` always gives the same picture. */
export const SummitArtwork = memo(function SummitArtwork({
  id,
  difficulty,
  altitudeM = 4000,
  hasSnow = false,
  palette,
  hasScrim = false,
  size,
  height = size,
  radius = size === undefined ? 0 : size * 0.24,
  style,
}: SummitArtworkProps): ReactElement {
  const instanceId = useId().replace(/\W/g, '');
  const geometry = useMemo(
    () => createSummitGeometry(id, difficulty ?? 'AD', altitudeM),
    [id, difficulty, altitudeM],
  );
  const colors = artworkPalettes[palette ?? selectArtworkPalette(id, altitudeM, hasSnow)];
  const frameStyle = height === undefined ? StyleSheet.absoluteFill : { width: size, height };
  return (
    <View aria-hidden style={[styles.frame, frameStyle, { borderRadius: radius }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={[0, 0, SCENE_WIDTH, SCENE_HEIGHT].join(' ')}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={`sky${instanceId}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.skyTop} />
            <Stop offset={HORIZON_Y / SCENE_HEIGHT} stopColor={colors.skyBottom} />
          </LinearGradient>
          <LinearGradient id={`scrim${instanceId}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.3} stopColor={artworkScrimColor} stopOpacity={0} />
            <Stop offset={0.72} stopColor={artworkScrimColor} stopOpacity={0.5} />
            <Stop offset={1} stopColor={artworkScrimColor} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#sky${instanceId})`} />
        <Path d={geometry.silhouette} fill={colors.shadedFace} />
        <Path d={geometry.litFace} fill={colors.litFace} />
        {geometry.ridges.map((ridge, index) => (
          <Path key={index} d={ridge} fill={colors.ridges[index]} />
        ))}
        {hasScrim && (
          <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#scrim${instanceId})`} />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
