import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, ProgressBar, Text } from '@/components/ui';
import { markEstimate, useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import { formatUnweighedCount } from '../formatters';
import { getOwnLoad, isOwnLoadEstimated, type ChecklistPlan } from '../plan';

interface WeightCardProps {
  plan: ChecklistPlan;
  packedCount: number;
  /** Moves the packed count and the load under the bar, for a narrow card. */
  isStacked?: boolean;
  onPress: () => void;
}

/** The total and the packing progress. It stays short, so that the list starts on screen. */
export function WeightCard({
  plan,
  packedCount,
  isStacked = false,
  onPress,
}: WeightCardProps): ReactElement {
  const { formatWeight, formatWeightParts } = useWeightFormatter();
  const { totalG, unweighedCount, isEstimated } = plan.weights;
  const entryCount = plan.entries.length;
  const total = formatWeightParts(totalG);
  const { loadG } = getOwnLoad(plan);
  const progressLabel = `${packedCount} of ${entryCount} packed`;
  const labelParts = [
    `Total weight ${formatWeight(totalG)}`,
    progressLabel,
    loadG !== totalG && `my load ${formatWeight(loadG)}`,
    isEstimated && 'includes estimates',
    unweighedCount > 0 && formatUnweighedCount(unweighedCount),
    'show breakdown',
  ];
  const progressTexts = (
    <>
      <Text variant="secondary" color="onSummarySecondary" align="right">
        <Text variant="secondaryStrong" color="onSummary">
          {packedCount}/{entryCount}
        </Text>
        {' packed'}
      </Text>
      {loadG !== totalG && (
        <Text variant="secondary" color="onSummarySecondary" align="right">
          My load {formatWeight(loadG, isOwnLoadEstimated(plan))}
        </Text>
      )}
    </>
  );
  return (
    <Card
      variant="summary"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.figures}>
        <View style={styles.total}>
          <Text variant="label" color="onSummarySecondary">
            Total weight
          </Text>
          <Text variant="figureLarge" color="onSummary">
            {markEstimate(total.value, isEstimated)}
            <Text variant="figure" color="onSummarySecondary">
              {` ${total.unit}`}
            </Text>
          </Text>
        </View>
        {!isStacked && <View style={styles.progress}>{progressTexts}</View>}
        <Icon name="chevron-forward" size={17} color="onSummarySecondary" />
      </View>
      <ProgressBar isOnSummary progress={packedCount / entryCount} label={progressLabel} />
      {isStacked && <View style={styles.stackedProgress}>{progressTexts}</View>}
      {unweighedCount > 0 && (
        <Text variant="secondary" color="summaryWarning">
          {formatUnweighedCount(unweighedCount)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { flexGrow: 1 },
  progress: { flexShrink: 1 },
  stackedProgress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
