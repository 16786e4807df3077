import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

import { createRepeatedTapDetector } from './repeatedTap';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const isRepeatedTap = createRepeatedTapDetector();

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. It replaces the text of `children`, so include all that matters. */
  label: string;
  onPress?: () => unknown;
  /** Counts each tap of a double tap, as a stepper must. Otherwise the second is ignored. */
  isRepeatable?: boolean;
  /** `opacity` suits a row of a grouped card, whose edges must stay aligned. */
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control. Never nest one inside another. */
export function Touchable({
  label,
  onPress,
  isRepeatable = false,
  feedback = 'scale',
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const isScaling = feedback === 'scale' && !isMotionReduced;
  const Container = feedback === 'scale' ? AnimatedPressable : Pressable;

  function handlePress(event?: GestureResponderEvent): void {
    const { pageX = 0, pageY = 0, timestamp } = event?.nativeEvent ?? {};
    // The touch's own time is unaffected by a slow render between two taps.
    const timeMs = timestamp ?? event?.timeStamp ?? 0;
    if (!isRepeatedTap({ pageX, pageY, timeMs, isRepeatable })) onPress?.();
  }

  return (
    <Container
      role={role}
      aria-label={label}
      aria-disabled={disabled ?? undefined}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => {
        setIsPressed(true);
      }}
      onPressOut={() => {
        setIsPressed(false);
      }}
      style={[
        style,
        isScaling
          ? {
              transform: [{ scale: isPressed ? motion.pressScale : 1 }],
              transitionProperty: 'transform',
              transitionDuration: isPressed ? motion.pressInMs : motion.pressOutMs,
            }
          : isPressed && { opacity: 0.6 },
      ]}
      {...props}
    />
  );
}
