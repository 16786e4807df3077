import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, StatColumn, Text } from '@/components/ui';
import { formatNumber } from '@/lib/numbers';
import { useWeightFormatter } from '@/lib/weight';
import { spacing } from '@/theme';

import type { ImportRow } from '../importPlan';

interface ImportSummaryCardProps {
  rows: ImportRow[];
  ownedCount: number;
  refusedCount: number;
}

export function ImportSummaryCard({
  rows,
  ownedCount,
  refusedCount,
}: ImportSummaryCardProps): ReactElement {
  const { formatWeight } = useWeightFormatter();
  const totalG = rows.reduce((sum, { source }) => sum + source.weightG * source.quantity, 0);
  return (
    <Card variant="summary">
      <Text variant="label" color="onSummarySecondary">
        Total weight
      </Text>
      <Text variant="figureDisplay" color="onSummary">
        {formatWeight(totalG)}
      </Text>
      <View style={styles.statistics}>
        <StatColumn
          isOnSummary
          style={styles.column}
          label="Rows"
          value={formatNumber(rows.length)}
        />
        <StatColumn
          isOnSummary
          style={styles.column}
          label="Owned"
          value={formatNumber(ownedCount)}
        />
        <StatColumn
          isOnSummary
          style={styles.column}
          label="Refused"
          value={formatNumber(refusedCount)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  column: { flex: 1 },
});
