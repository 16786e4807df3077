import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { clampNumber } from '@/lib/numbers';
import { motion, radius, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. NaN, as from 0 / 0, counts as 0. */
  progress: number;
  label: string;
  color?: ColorName;
  isOnSummary?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  isOnSummary = false,
  color = isOnSummary ? 'summaryAccent' : 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fraction = clampNumber(progress || 0, 0, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[
        styles.track,
        { backgroundColor: isOnSummary ? colors.summaryTrack : colors.fill },
        style,
      ]}
    >
      <Animated.View
        style={{
          flexGrow: fraction,
          borderRadius: radius.pill,
          backgroundColor: colors[color],
          transitionProperty: 'flexGrow',
          transitionDuration: isMotionReduced ? 0 : motion.progressMs,
        }}
      />
      <View style={{ flexGrow: 1 - fraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 5, borderRadius: radius.pill, overflow: 'hidden' },
});
