import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

import { GEAR_ICON_PATHS } from './gearIconPaths';

type GearIconName = keyof typeof GEAR_ICON_PATHS;
type IoniconName = keyof typeof Ionicons.glyphMap;
type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A name resolves to a gear icon first, then to Ionicons, then to MaterialCommunityIcons. */
export type IconName = GearIconName | IoniconName | MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A theme color outside the palette, such as a category color. Overrides `color`. */
  tintColor?: string;
}

function isGearIconName(name: IconName): name is GearIconName {
  return name in GEAR_ICON_PATHS;
}

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

function renderGlyph(name: IconName, size: number, color: string): ReactElement {
  if (isGearIconName(name)) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={GEAR_ICON_PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  }
  if (isIoniconName(name)) return <Ionicons name={name} size={size} color={color} />;
  return <MaterialCommunityIcons name={name} size={size} color={color} />;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text', tintColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <View aria-hidden>{renderGlyph(name, size, tintColor ?? colors[color])}</View>;
}
