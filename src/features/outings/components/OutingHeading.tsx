import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { GradeBadge } from '@/components/shared';
import { Text } from '@/components/ui';
import { spacing } from '@/theme';

import { formatSchedule } from '../schedule';
import type { Outing } from '../types';
import { PhaseBadge } from './PhaseBadge';

export function OutingHeading({ outing, now }: { outing: Outing; now: Date }): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <View style={styles.group}>
          <Text variant="heading" role="heading" style={styles.name}>
            {outing.summit.name}
          </Text>
          <GradeBadge difficulty={outing.summit.difficulty} />
        </View>
        <View style={styles.group}>
          {outing.pendingWrite && <PendingBadge />}
          <PhaseBadge outing={outing} now={now} />
        </View>
      </View>
      <Text color="textSecondary">{formatSchedule(outing)}</Text>
      {outing.meetingPoint !== '' && (
        <Text color="textSecondary" selectable>
          Meeting point: {outing.meetingPoint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs, paddingBottom: spacing.gap },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  group: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
