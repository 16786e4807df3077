import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface ChipScrollerProps {
  children: ReactNode;
  /** Extends over the screen margins of a padded parent, so that chips scroll to the edge. */
  isInsideMargin?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One horizontally scrolling line of chips, with the screen margin at both ends. */
export function ChipScroller({
  children,
  isInsideMargin = false,
  style,
}: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, isInsideMargin && styles.insideMargin, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  insideMargin: { marginHorizontal: -spacing.margin },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.margin },
});
