import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, categoryColors, categoryIconColors, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  /** Tints the tile by gear category. Overrides `tone`. */
  category?: keyof typeof categoryColors;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted square, for the leading edge of a row. */
export function IconTile({
  icon,
  category,
  tone = 'accent',
  size = 38,
}: IconTileProps): ReactElement {
  const { colors, isDark } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const iconColors = isDark ? categoryColors : categoryIconColors;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.29,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: category
          ? applyOpacity(categoryColors[category], 0.15)
          : colors[background],
      }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.56)}
        tintColor={category ? iconColors[category] : colors[foreground]}
      />
    </View>
  );
}
