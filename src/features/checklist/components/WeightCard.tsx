import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, StackedBar, StatColumn, Text } from '@/components/ui';
import { computeLoad, type Load } from '@/features/teamGear';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { categoryColors, createStyles, sizes, spacing } from '@/theme';

import { listTeamEntries, type ChecklistPlan, type PlannedEntry } from '../plan';
import type { CategoryGroup } from '../weights';
import { PackedRing } from './PackedRing';

interface WeightCardProps {
  plan: ChecklistPlan;
  groups: readonly CategoryGroup<PlannedEntry>[];
  packedCount: number;
  onPress: () => void;
}

export function WeightCard({ plan, groups, packedCount, onPress }: WeightCardProps): ReactElement {
  const styles = useStyles();
  const { formatWeight, formatWeightParts } = useWeightFormatter();
  const { totalG, baseG, wornG, consumableG, unweighedCount } = plan.weights;
  const estimateCount = plan.entries.filter((entry) => entry.isWeightEstimated).length;
  const total = formatWeightParts(totalG);
  const load = useMemo(
    () => computeLoad(plan.userId, plan.weights.totalG, listTeamEntries(plan, new Set())),
    [plan],
  );
  const hasHandOver = load.receivedG > 0 || load.handedOverG > 0;
  const label = [
    `Total weight ${formatWeight(totalG)}`,
    `${packedCount} of ${plan.entries.length} packed`,
    hasHandOver && `my load ${formatWeight(load.loadG)}`,
    'show breakdown',
  ];
  return (
    <Card
      variant="summary"
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.top}>
        <View style={styles.total}>
          <Text variant="label" color="onSummarySecondary">
            Total weight
          </Text>
          <Text variant="figureDisplay" color="onSummary">
            {total.value}
            <Text variant="figureMedium" color="onSummarySecondary">
              {` ${total.unit}`}
            </Text>
          </Text>
        </View>
        <PackedRing packedCount={packedCount} entryCount={plan.entries.length} />
      </View>
      <StackedBar
        isOnSummary
        label={groups
          .map(
            ({ category, weightG }) => `${GEAR_CATEGORY_LABELS[category]} ${formatWeight(weightG)}`,
          )
          .join(', ')}
        segments={groups.map(({ category, weightG }) => ({
          key: category,
          value: weightG,
          color: categoryColors[category],
        }))}
      />
      <View style={styles.columns}>
        <StatColumn isOnSummary label="Base" value={formatWeight(baseG)} />
        <StatColumn isOnSummary label="Wearing" value={formatWeight(wornG)} />
        <StatColumn isOnSummary label="Consumable" value={formatWeight(consumableG)} />
      </View>
      {unweighedCount > 0 && (
        <Text variant="secondary" color="summaryWarning">
          {formatCount(unweighedCount, 'item has', 'items have')} no weight yet
        </Text>
      )}
      {estimateCount > 0 && (
        <Text variant="secondary" color="onSummarySecondary">
          {formatCount(estimateCount, 'weight is an estimate', 'weights are estimates')}
        </Text>
      )}
      {hasHandOver && <LoadLines load={load} />}
    </Card>
  );
}

function LoadLines({ load }: { load: Load }): ReactElement {
  const styles = useStyles();
  const { formatWeight } = useWeightFormatter();
  const adjustments = [
    { label: 'Carrying for others', sign: '+', weightG: load.receivedG },
    { label: 'Carried by others', sign: '−', weightG: load.handedOverG },
  ].filter(({ weightG }) => weightG > 0);
  return (
    <View style={styles.load}>
      {adjustments.map(({ label, sign, weightG }) => (
        <View key={label} style={styles.line}>
          <Text variant="secondary" color="onSummarySecondary">
            {label}
          </Text>
          <Text variant="figureSmall" color="onSummarySecondary">
            {sign + formatWeight(weightG)}
          </Text>
        </View>
      ))}
      <View style={styles.line}>
        <Text variant="secondaryStrong" color="onSummary">
          My load on the climb
        </Text>
        <Text variant="figure" color="onSummary">
          {formatWeight(load.loadG)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  total: { flex: 1, gap: spacing.xxs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: spacing.md },
  load: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.summaryTrack,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
}));
