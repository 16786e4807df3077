import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useIsCompact } from './useIsCompact';

/** Lays its direct children side by side: at equal widths, or by label length in a compact layout. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={isCompact ? styles.compactCell : styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
  compactCell: { flexGrow: 1, flexShrink: 1 },
});
