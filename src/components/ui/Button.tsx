import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'accent' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  /** A part of `label` that is shown in a compact layout. The accessible name stays `label`. */
  compactLabel?: string;
  /** May be asynchronous, and then handles its own errors. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** A fuller accessible name, such as "Add Helmet" for a row's "Add". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  compactLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const isCompact = useIsCompact();
  const isSmall = size === 'small';
  const filledTextVariant = (
    { large: 'button', medium: 'bodyStrong', small: 'secondaryStrong' } as const
  )[size];
  const plainTextVariant = isSmall ? 'secondaryMedium' : 'bodyMedium';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.target, style]}
      testID={testID}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          isCompact && size === 'large' && styles.compact,
          variant === 'text' && styles.plain,
          disabled && styles.disabled,
          { backgroundColor: colors[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={isSmall ? 15 : 20} color={foreground} />}
        <Text
          variant={variant === 'text' ? plainTextVariant : filledTextVariant}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {isCompact ? compactLabel : label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  small: { minHeight: 32, paddingHorizontal: 13, gap: spacing.xs },
  compact: { paddingHorizontal: spacing.sm },
  plain: { minHeight: 0, paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
