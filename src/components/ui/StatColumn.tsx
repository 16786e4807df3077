import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface StatColumnProps {
  label: string;
  /** A string is set as a figure. */
  value: ReactNode;
  isOnSummary?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StatColumn({
  label,
  value,
  isOnSummary = false,
  style,
}: StatColumnProps): ReactElement {
  return (
    <View accessible style={[styles.column, style]}>
      <Text variant="label" color={isOnSummary ? 'onSummarySecondary' : 'textSecondary'}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="figureMedium" color={isOnSummary ? 'onSummary' : 'text'}>
          {value}
        </Text>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'center', minHeight: 22 },
});
