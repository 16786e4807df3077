import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '@/theme';

interface ActionBarProps {
  children: ReactNode;
  /** The safe area under the bar. */
  bottomInset: number;
}

/** The footer of a screen or sheet. Children stack; put two buttons in a `ButtonRow`. */
export function ActionBar({ children, bottomInset }: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
