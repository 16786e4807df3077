import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, StatColumn, Text } from '@/components/ui';
import { formatNumber } from '@/lib/numbers';
import { formatCount } from '@/lib/text';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

interface ImportSummaryCardProps {
  weightG: number;
  isWeightEstimated: boolean;
  countsByLabel: Record<string, number>;
  warningCount: number;
}

export function ImportSummaryCard({
  weightG,
  isWeightEstimated,
  countsByLabel,
  warningCount,
}: ImportSummaryCardProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  return (
    <Card variant="summary">
      <Text variant="label" color="onSummarySecondary">
        Total weight
      </Text>
      <Text variant="figureDisplay" color="onSummary">
        {formatWeight(weightG, isWeightEstimated)}
      </Text>
      <View style={styles.row}>
        {Object.entries(countsByLabel).map(([label, count]) => (
          <StatColumn key={label} isOnSummary label={label} value={formatNumber(count)} />
        ))}
      </View>
      {warningCount > 0 && (
        <View style={styles.row}>
          <Icon name="warning" size={16} color="summaryDanger" />
          <Text variant="secondaryStrong" color="summaryDanger" style={styles.warningText}>
            {`${formatCount(warningCount, 'item')} will have a warning`}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
  warningText: { flexShrink: 1 },
});
