import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, Touchable } from '@/components/ui';
import { createStyles, motion, radius, sizes, spacing } from '@/theme';

/** How far ahead a released drag is projected, to choose the height that it was heading for. */
const FLING_PROJECTION_S = 0.15;
const DRAG_THRESHOLD = 8;
const TIMING = { duration: motion.progressMs };

interface PersistentSheetProps {
  title: string;
  action: ReactNode;
  collapsedHeight: number;
  expandedHeight: number;
  children: ReactNode;
}

/** A sheet that stays on screen. It is in the view tree, since a native one covers the tab bar. */
export function PersistentSheet({
  title,
  action,
  collapsedHeight,
  expandedHeight,
  children,
}: PersistentSheetProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  /** From 0, collapsed, to 1, expanded. */
  const expansion = useSharedValue(0);
  const travel = expandedHeight - collapsedHeight;
  const heightStyle = useAnimatedStyle(() => ({
    height: collapsedHeight + expansion.get() * travel,
  }));

  useEffect(() => {
    expansion.set(withTiming(Number(isExpanded), TIMING));
  }, [expansion, isExpanded]);

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => {
      expansion.set(clamp(expansion.get() - changeY / travel, 0, 1));
    })
    .onEnd(({ velocityY }) => {
      const shouldExpand = expansion.get() - (velocityY * FLING_PROJECTION_S) / travel > 0.5;
      expansion.set(withTiming(Number(shouldExpand), TIMING));
      scheduleOnRN(setIsExpanded, shouldExpand);
    });

  return (
    <Animated.View style={[styles.sheet, heightStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <Touchable
            label={title}
            aria-expanded={isExpanded}
            feedback="opacity"
            style={styles.title}
            onPress={() => {
              setIsExpanded(!isExpanded);
            }}
          >
            <Text variant="section" numberOfLines={1}>
              {title}
            </Text>
          </Touchable>
          {action}
        </View>
      </GestureDetector>
      <View style={styles.body}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -2px 14px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.margin + spacing.xs,
    paddingRight: spacing.margin,
  },
  grabber: {
    position: 'absolute',
    top: spacing.sm,
    left: '50%',
    width: 36,
    height: 5,
    marginLeft: -18,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.45,
  },
  title: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  body: { flex: 1 },
}));
