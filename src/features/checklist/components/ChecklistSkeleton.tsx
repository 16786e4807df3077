import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList } from '@/components/ui';
import { radius, spacing } from '@/theme';

export function ChecklistSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <Skeleton height={82} radius={radius.card} />
      <SkeletonList leading="avatar" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap, paddingHorizontal: spacing.margin, overflow: 'hidden' },
});
