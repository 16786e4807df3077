import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/theme';

import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rowCount?: number;
  leading?: 'tile' | 'avatar' | 'none';
  style?: StyleProp<ViewStyle>;
}

/** The loading state of a grouped list. */
export function SkeletonList({
  rowCount = 6,
  leading = 'tile',
  style,
}: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={style}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {leading !== 'none' && (
              <Skeleton width={38} height={38} radius={leading === 'tile' ? 11 : radius.pill} />
            )}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={13} />
              <Skeleton width="32%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
});
