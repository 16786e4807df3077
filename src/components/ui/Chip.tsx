import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { createStyles, radius, sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is set, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Raised, for use over the map. */
  isFloating?: boolean;
  disabled?: boolean;
  /** Applies to a pressable chip's touch target. */
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  icon,
  iconColor = 'text',
  trailingIcon,
  isFloating = false,
  disabled = false,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const textColor = isSelected ? 'onAccent' : 'text';
  const pill = (
    <View
      style={[
        styles.pill,
        isFloating && styles.floating,
        isSelected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={isSelected ? textColor : iconColor} />}
      <Text variant="secondaryMedium" color={textColor} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={disabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.target, style]}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  floating: { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
