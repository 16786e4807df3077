import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Skeleton, Text } from '@/components/ui';
import type { Outing } from '@/features/outings';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme';

import { useChecklistSummary } from '../useChecklists';
import { PackingFigures } from './PackingFigures';

/** The foot of an outing's card, for an accepted participant. */
export function PackingSummary({ outing }: { outing: Outing }): ReactElement {
  const { data: summary, error, isPaused } = useChecklistSummary(outing);
  const placeholder =
    error || isPaused ? (
      <Text variant="secondary">Checklist not loaded</Text>
    ) : (
      <Skeleton width={150} height={13} />
    );
  return (
    <View style={styles.row}>
      <Icon name="bag-personal-outline" size={18} color="textSecondary" />
      <View style={styles.figures}>
        {summary ? <PackingFigures summary={summary} color="text" /> : placeholder}
      </View>
      {summary && summary.warningCount > 0 && (
        <Badge tone="danger" icon="warning" label={formatCount(summary.warningCount, 'warning')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1, paddingVertical: spacing.sm },
});
