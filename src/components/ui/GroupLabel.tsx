import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface GroupLabelProps {
  label: string;
  /** A string is set as a figure. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a group. It brings its own space above and below. */
export function GroupLabel({ label, trailing, style }: GroupLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text variant="label" role="heading" style={styles.label}>
        {label}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="figureSmall" color="textSecondary">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: 18,
    paddingBottom: spacing.sm,
  },
  label: { flex: 1 },
});
