import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingBadge } from '@/components/query';
import { AvatarStack, GradeBadge } from '@/components/shared';
import { Badge, Card, Text, Touchable, useIsCompact } from '@/components/ui';
import { formatGrade } from '@/lib/difficulties';
import { formatCount } from '@/lib/text';
import { createStyles, sizes, spacing } from '@/theme';

import { getOutingDifficulty } from '../grades';
import { isFull } from '../party';
import { formatStart, getPhase, isUpcoming } from '../schedule';
import type { Outing } from '../types';
import { describeOccupancy, formatOccupancy, formatOrganizer } from '../formatters';
import { OutingArtwork } from './OutingArtwork';
import { PHASE_LABELS, PhaseBadge } from './PhaseBadge';

interface OutingCardProps {
  outing: Outing;
  currentUserId: string;
  now: Date;
  /** The bottom row, which may hold its own button. */
  footer?: ReactElement;
}

/** Returns what the user has to know or do about joining, if anything. */
function getJoinStatusMessage(outing: Outing, now: Date): string | undefined {
  if (getPhase(outing, now) !== 'upcoming') return undefined;
  if (outing.participationStatus === 'accepted') {
    const requestCount = outing.joinRequests.length;
    return requestCount > 0 ? formatCount(requestCount, 'join request') : undefined;
  }
  if (outing.participationStatus === 'requested') return 'Requested';
  if (outing.participationStatus === 'invited') return 'You’re invited';
  return isFull(outing) ? 'Full' : undefined;
}

export function OutingCard({ outing, currentUserId, now, footer }: OutingCardProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { name } = outing.summit;
  const difficulty = getOutingDifficulty(outing);
  const phase = getPhase(outing, now);
  const organizerText = formatOrganizer(outing, currentUserId);
  const joiningNote = getJoinStatusMessage(outing, now);
  const labelParts = [
    name,
    formatGrade(difficulty),
    formatStart(outing),
    organizerText,
    describeOccupancy(outing),
    phase !== 'upcoming' && PHASE_LABELS[phase],
    joiningNote,
    outing.pendingWrite && 'Pending',
  ];
  return (
    <Card isPadded={false} testID="outing-card">
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        feedback="opacity"
        onPress={() => {
          navigation.navigate('Outing', { outingId: outing.id });
        }}
      >
        <View style={[styles.banner, !isUpcoming(outing, now) && styles.pastBanner]}>
          <View style={StyleSheet.absoluteFill}>
            <OutingArtwork outing={outing} hasScrim />
          </View>
          <View style={styles.badges}>
            {outing.pendingWrite && <PendingBadge />}
            {joiningNote && (
              <Badge label={joiningNote} tone={joiningNote === 'Full' ? 'neutral' : 'accent'} />
            )}
            {phase !== 'upcoming' && <PhaseBadge outing={outing} now={now} />}
          </View>
          <View style={styles.title}>
            <Text variant="subheading" color="onImage" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <GradeBadge difficulty={difficulty} />
          </View>
        </View>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="bodyMedium">{formatStart(outing)}</Text>
            <Text variant="secondary" numberOfLines={2}>
              {organizerText}
            </Text>
          </View>
          {!isCompact && <AvatarStack users={outing.participants} />}
          <Text variant="figure">{formatOccupancy(outing)}</Text>
        </View>
      </Touchable>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { minHeight: 116, justifyContent: 'space-between', gap: spacing.sm, padding: 10 },
  pastBanner: { minHeight: 92 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 6 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 4 },
  name: { flexShrink: 1, minWidth: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: spacing.xxs },
  footer: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
