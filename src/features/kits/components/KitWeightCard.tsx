import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, StackedBar, Text } from '@/components/ui';
import { groupByCategory, hasEstimate, sumWeight } from '@/features/gear';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { categoryColors, spacing } from '@/theme';

import type { KitItem } from '../kitSummaries';

export function KitWeightCard({ items }: { items: readonly KitItem[] }): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const subtotals = groupByCategory(items).filter((row) => row.kind === 'header');
  return (
    <Card variant="summary" style={styles.card}>
      <View style={styles.figures}>
        <Text variant="figureLarge" color="onSummary">
          {formatWeight(sumWeight(items), hasEstimate(items))}
        </Text>
        <Text variant="label" color="onSummarySecondary">
          {formatCount(items.length, 'item')}
        </Text>
      </View>
      <StackedBar
        isOnSummary
        label={subtotals
          .map(
            ({ category, weightG }) => `${GEAR_CATEGORY_LABELS[category]} ${formatWeight(weightG)}`,
          )
          .join(', ')}
        segments={subtotals.map(({ category, weightG }) => ({
          key: category,
          value: weightG,
          color: categoryColors[category],
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
