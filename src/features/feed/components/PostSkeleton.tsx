import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { radius, spacing } from '@/theme';

import { PHOTO_ASPECT_RATIO } from './PhotoCarousel';

export function PostSkeleton({ count = 1 }: { count?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} isPadded={false}>
          <View style={styles.header}>
            <Skeleton width={36} height={36} radius={radius.pill} />
            <View style={styles.lines}>
              <Skeleton width={120} height={13} />
              <Skeleton width={72} height={11} />
            </View>
          </View>
          <View style={styles.photo}>
            <Skeleton height="100%" radius={0} />
          </View>
          <View style={[styles.lines, styles.caption]}>
            <Skeleton width={96} height={18} />
            <Skeleton width="85%" height={13} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.margin, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { gap: spacing.sm },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO },
  caption: { padding: spacing.lg },
});
