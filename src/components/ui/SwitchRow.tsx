import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { playHaptic } from '@/lib/haptics';
import { createStyles, motion, radius } from '@/theme';

import { ListRow } from './ListRow';
import type { RowPosition } from './rowPosition';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  position?: RowPosition;
}

/** A row that is one switch, so that all of it is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const thumbPosition = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : motion.pressOutMs,
  } as const;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onImage },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
