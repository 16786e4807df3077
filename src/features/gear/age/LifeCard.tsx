import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ProgressBar, StatColumn, Text } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatNumber } from '@/lib/numbers';
import { spacing } from '@/theme';

import type { GearItem } from '../types';
import { getGearWarning, isAgeUnknown } from '../warnings';
import { summarizeLife } from './lifeSummary';
import { formatNumericMonth } from './months';

const NO_VALUE = '–';

interface LifeCardProps {
  item: GearItem;
  /** Undefined until the outings have loaded. */
  dayCount: number | undefined;
  today: CalendarDate;
  onEdit: () => void;
}

/** An item's remaining life and use. */
export function LifeCard({ item, dayCount, today, onEdit }: LifeCardProps): ReactElement {
  const isRetired = item.condition === 'retire';
  // Retired gear has no life left, whatever its dates say.
  const life = isRetired ? null : summarizeLife(item, today);
  const hasDateColumns = Boolean(life ?? item.manufacturedOn ?? item.firstUsedOn);
  const isExpired = getGearWarning(item, { today })?.kind === 'expired';
  const formatDateValue = (date?: CalendarDate | null): string =>
    date ? formatNumericMonth(date) : NO_VALUE;

  return (
    <Card style={styles.card}>
      {life && (
        <View style={styles.heading}>
          <Text variant="button" role="heading">
            {life.title}
          </Text>
          {life.remainingText && <Text variant="secondary">{life.remainingText}</Text>}
        </View>
      )}
      {life?.elapsedFraction !== undefined && (
        <ProgressBar
          label="Life used"
          progress={life.elapsedFraction}
          color={isExpired ? 'danger' : 'accent'}
          style={styles.bar}
        />
      )}
      <View style={styles.statistics}>
        {hasDateColumns ? (
          <>
            <StatColumn label="Made" value={formatDateValue(item.manufacturedOn)} />
            <StatColumn label="First used" value={formatDateValue(item.firstUsedOn)} />
          </>
        ) : (
          <StatColumn label="Outings" value={formatNumber(item.completedOutingCount)} />
        )}
        <StatColumn
          label="Days out"
          value={dayCount === undefined ? NO_VALUE : formatNumber(dayCount)}
        />
      </View>
      {life && <Text variant="secondary">{life.explanation}</Text>}
      {life && item.gearType !== null && isAgeUnknown(item) && (
        <Button label="Add its dates" variant="secondary" size="medium" onPress={onEdit} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { height: 8 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
