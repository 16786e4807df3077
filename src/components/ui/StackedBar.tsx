import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion, spacing, useTheme } from '@/theme';

interface StackedBarProps {
  segments: readonly { key: string; value: number; color: string }[];
  /** States the shares in words, since color alone does not. */
  label: string;
  isOnSummary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shares of a total as colored segments. With no positive value it shows an empty track. */
export function StackedBar({
  segments,
  label,
  isOnSummary = false,
  style,
}: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  const trackColor = isOnSummary ? colors.summaryTrack : colors.fill;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: trackColor }, style]}
    >
      {visibleSegments.map(({ key, value, color }) => (
        <Animated.View
          key={key}
          style={{
            flexGrow: value,
            minWidth: 4,
            borderRadius: 3,
            backgroundColor: color,
            transitionProperty: 'flexGrow',
            transitionDuration: isMotionReduced ? 0 : motion.progressMs,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: 8, borderRadius: 3 },
});
