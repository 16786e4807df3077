import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius, sizes, type ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'text',
  floating: 'accent',
  overlay: 'onImage',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** A count on the corner, hidden at 0. Mention it in `label` too. */
  badge?: number;
  disabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  badge = 0,
  disabled = false,
  isRepeatable,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      disabled={disabled}
      style={[styles.target, style]}
      testID={testID}
    >
      <View style={[styles.circle, styles[variant], disabled && styles.disabled]}>
        <Icon name={icon} size={21} color={color ?? ICON_COLORS[variant]} />
      </View>
      <View style={styles.badge}>
        <CountBadge count={badge} tone="danger" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  plain: {},
  floating: { backgroundColor: colors.surface, boxShadow: `0 2px 8px ${colors.shadow}` },
  overlay: { backgroundColor: colors.imageOverlay },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -1, right: -2 },
}));
