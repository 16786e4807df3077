import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.margin + spacing.xs,
    paddingRight: spacing.margin - 2,
  },
  title: { flex: 1 },
});
