import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { clampNumber } from '@/lib/numbers';
import { motion, useTheme } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. NaN, as from 0 / 0, counts as 0. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  isOnSummary?: boolean;
  /** Centered inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 64,
  strokeWidth = 6,
  isOnSummary = false,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const fraction = clampNumber(progress || 0, 0, 1);
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const animatedFraction = useSharedValue(fraction);

  useEffect(() => {
    // withTiming skips the animation when the system asks for reduced motion.
    animatedFraction.set(
      withTiming(fraction, { duration: motion.progressMs, easing: Easing.out(Easing.quad) }),
    );
  }, [animatedFraction, fraction]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={isOnSummary ? colors.summaryTrack : colors.fill} />
          <AnimatedCircle
            {...circleProps}
            stroke={isOnSummary ? colors.summaryAccent : colors.accent}
            strokeOpacity={fraction === 0 ? 0 : 1}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
