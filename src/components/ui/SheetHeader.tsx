import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { attachUnits } from '@/lib/text';
import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  onClose,
  children,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text variant="section" role="heading" numberOfLines={2}>
            {attachUnits(title)}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingTop: 22,
    paddingBottom: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -2 },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
