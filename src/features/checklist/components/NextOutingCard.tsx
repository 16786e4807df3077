import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Text, useIsCompact } from '@/components/ui';
import { getFirstDay, OutingArtwork, useUpcomingOutings, type Outing } from '@/features/outings';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/text';
import { radius, spacing } from '@/theme';

import { useChecklistSummary } from '../useChecklists';
import { PackingFigures } from './PackingFigures';

/** Opens the checklist of the soonest upcoming outing. Renders nothing when there is none. */
export function NextOutingCard(): ReactElement | null {
  const outing = useUpcomingOutings().data?.[0];
  return outing ? <PackingCard outing={outing} /> : null;
}

function PackingCard({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const { data: summary } = useChecklistSummary(outing);
  const isCompact = useIsCompact();
  const { summit } = outing;
  const heading = `Packing for ${formatWeekdayDate(getFirstDay(outing))}`;
  const progress = summary && `${summary.packedCount} of ${summary.entryCount} packed`;
  const warnings =
    summary && summary.warningCount > 0 && formatCount(summary.warningCount, 'warning');
  return (
    <Card
      label={[heading, summit.name, progress, warnings].filter(Boolean).join(', ')}
      onPress={() => {
        navigation.navigate('Checklist', { outingId: outing.id });
      }}
      style={styles.card}
    >
      {!isCompact && <OutingArtwork outing={outing} size={56} radius={radius.field} />}
      <View style={styles.texts}>
        <Text variant="label">{heading}</Text>
        <Text variant="button" numberOfLines={2}>
          {summit.name}
        </Text>
        <View style={styles.figures}>
          {summary && <PackingFigures summary={summary} color="textSecondary" />}
          {warnings && (
            <Text variant="secondaryMedium" color="danger">
              {warnings}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={17} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, minHeight: 17 },
});
