import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Text } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { useWeightFormatter } from '@/lib/weight';
import { radius, spacing } from '@/theme';

import { useChecklistSummary } from '../useChecklists';
import { formatAttentionCount } from '../formatters';
import { PackedRing } from './PackedRing';

const CARD_HEIGHT = 96;

/** Opens the checklist from Outing detail, for an accepted participant. */
export function ChecklistSummaryCard({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const { formatWeight } = useWeightFormatter();
  const { data: summary, error, isPaused } = useChecklistSummary(outing);
  if (!summary && !error && !isPaused)
    return <Skeleton height={CARD_HEIGHT} radius={radius.card} />;

  const isPlanned = outing.status === 'planned';
  const hasEntries = summary !== undefined && summary.entryCount > 0;
  const emptyHeadline = isPlanned ? 'Plan your gear' : 'Nothing was listed';
  const loadedHeadline = hasEntries ? formatWeight(summary.totalWeightG) : emptyHeadline;
  const headline = summary ? loadedHeadline : 'Not loaded yet';
  const attention =
    isPlanned && summary && summary.warningCount > 0 && formatAttentionCount(summary.warningCount);
  const progress = hasEntries && `${summary.packedCount} of ${summary.entryCount} packed`;
  return (
    <Card
      variant="summary"
      label={['Gear checklist', headline, progress, attention].filter(Boolean).join(', ')}
      onPress={() => {
        navigation.navigate('Checklist', { outingId: outing.id });
      }}
      style={styles.card}
    >
      {hasEntries ? (
        <PackedRing packedCount={summary.packedCount} entryCount={summary.entryCount} />
      ) : (
        <Icon name="bag-personal-outline" size={36} color="summaryAccent" />
      )}
      <View style={styles.texts}>
        <Text variant="label" color="onSummarySecondary">
          Gear checklist
        </Text>
        <Text variant={hasEntries ? 'figureLarge' : 'section'} color="onSummary">
          {headline}
        </Text>
        {attention && (
          <View style={styles.attention}>
            <Icon name="warning" size={13} color="summaryDanger" />
            <Text variant="secondary" color="summaryDanger" style={styles.texts}>
              {attention}
            </Text>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="onSummary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: CARD_HEIGHT,
    paddingVertical: 14,
  },
  texts: { flex: 1, gap: spacing.xxs },
  attention: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
