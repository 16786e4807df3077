import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '@/components/shared';
import { ProgressBar, RowFrame, Text, type RowPosition } from '@/components/ui';
import { useWeightFormatter } from '@/lib/weight';
import { sizes, spacing } from '@/theme';

import type { TeamMember } from '../team';

interface MemberLoadRowProps {
  member: TeamMember;
  name: string;
  loadG: number;
  isEstimated: boolean;
  /** The load that fills the bar. */
  heaviestLoadG: number;
  position: RowPosition;
}

export function MemberLoadRow({
  member,
  name,
  loadG,
  isEstimated,
  heaviestLoadG,
  position,
}: MemberLoadRowProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const { entryCount, packedCount } = member;
  const isFullyPacked = !member.isGuest && entryCount > 0 && packedCount === entryCount;
  const packingText = entryCount === 0 ? 'No checklist yet' : `${packedCount}/${entryCount} packed`;
  return (
    <RowFrame position={position} style={styles.row}>
      <UserAvatar user={member.user} />
      <View style={styles.body}>
        <View accessible style={styles.line}>
          <View style={styles.names}>
            <Text variant="bodyMedium">{name}</Text>
            <Text variant="secondary" color={isFullyPacked ? 'success' : 'textSecondary'}>
              {member.isGuest ? 'Guest, team gear only' : packingText}
            </Text>
          </View>
          <Text variant="figure">{formatWeight(loadG, isEstimated)}</Text>
        </View>
        <ProgressBar progress={loadG / heaviestLoadG} label={`Load of ${name}`} />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
