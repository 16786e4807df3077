import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '@/theme';

interface SpinnerProps {
  label?: string;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label = 'Loading', size = 'small', style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      size={size}
      color={colors.accent}
      style={[styles.spinner, style]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
