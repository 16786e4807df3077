import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. It replaces the text of `children`, so include all that matters. */
  label: string;
  /** `opacity` suits a row of a grouped card, whose edges must stay aligned. */
  feedback?: 'scale' | 'opacity';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control. Never nest one inside another. */
export function Touchable({
  label,
  feedback = 'scale',
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const isScaling = feedback === 'scale' && !isMotionReduced;
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      aria-disabled={disabled ?? undefined}
      disabled={disabled}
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
