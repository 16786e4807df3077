import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { spacing } from '@/theme';

export function ThreadSkeleton(): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" style={styles.list}>
      <Skeleton width="68%" height={58} radius={19} />
      <Skeleton width="56%" height={38} radius={19} style={styles.own} />
      <Skeleton width="44%" height={38} radius={19} />
      <Skeleton width="72%" height={58} radius={19} style={styles.own} />
      <Skeleton width="60%" height={38} radius={19} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gap, padding: spacing.margin },
  own: { alignSelf: 'flex-end' },
});
