import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Text } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { radius, spacing } from '@/theme';

import { useChecklistSummary } from '../useChecklists';

const CARD_HEIGHT = 70;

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
  const loadedHeadline = hasEntries
    ? formatWeight(summary.totalWeightG, summary.isWeightEstimated)
    : emptyHeadline;
  const headline = summary ? loadedHeadline : 'Not loaded yet';
  const warningCount = isPlanned ? (summary?.warningCount ?? 0) : 0;
  const warnings = warningCount > 0 && formatCount(warningCount, 'warning');
  const progress = hasEntries && `${summary.packedCount} of ${summary.entryCount} packed`;
  return (
    <Card
      variant="summary"
      label={['Gear checklist', headline, progress, warnings].filter(Boolean).join(', ')}
      onPress={() => {
        navigation.navigate('Checklist', { outingId: outing.id });
      }}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="label" color="onSummarySecondary">
          Gear checklist
        </Text>
        <View style={styles.figures}>
          <Text variant={hasEntries ? 'figureLarge' : 'section'} color="onSummary">
            {headline}
          </Text>
          {(warnings || progress) && (
            <Text variant="secondary" color={warnings ? 'summaryDanger' : 'onSummarySecondary'}>
              {warnings || progress}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="onSummary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CARD_HEIGHT,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
