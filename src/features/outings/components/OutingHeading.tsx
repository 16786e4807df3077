import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { GradeBadge } from '@/components/shared';
import { Text } from '@/components/ui';
import { spacing } from '@/theme';

import { getOutingDifficulty } from '../grades';
import { formatScheduleForDevice } from '../schedule';
import type { Outing } from '../types';
import { ConditionBadges } from './ConditionBadges';
import { PhaseBadge } from './PhaseBadge';

/** A longer name fills its line, so it is set smaller and its grade joins the other badges. */
const LONG_NAME_LENGTH = 24;

export function OutingHeading({ outing, now }: { outing: Outing; now: Date }): ReactElement {
  // The dates of several days fill a line of their own.
  const routeSeparator = outing.endsOn ? '\n' : ' · ';
  const isNameLong = outing.summit.name.length > LONG_NAME_LENGTH;
  const gradeBadge = <GradeBadge difficulty={getOutingDifficulty(outing)} />;
  return (
    <View style={styles.heading}>
      <View style={styles.titleLine}>
        <View style={styles.group}>
          <Text variant={isNameLong ? 'subheading' : 'heading'} role="heading" style={styles.name}>
            {outing.summit.name}
          </Text>
          {!isNameLong && gradeBadge}
        </View>
        <View style={styles.group}>
          {isNameLong && gradeBadge}
          {outing.pendingWrite && <PendingBadge />}
          <PhaseBadge outing={outing} now={now} />
        </View>
      </View>
      <Text variant="bodyMedium">
        {[outing.routeName, formatScheduleForDevice(outing)].filter(Boolean).join(routeSeparator)}
      </Text>
      {outing.meetingPoint !== '' && (
        <Text variant="secondary" selectable>
          Meeting point: {outing.meetingPoint}
        </Text>
      )}
      <View style={styles.conditions}>
        <ConditionBadges outing={outing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  conditions: { paddingTop: 6 },
  name: { flexShrink: 1 },
});
