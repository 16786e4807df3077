import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Card, Notice, StatColumn, Text } from '@/components/ui';
import type { CalendarDate } from '@/lib/calendarDate';
import { spacing } from '@/theme';

import { LifeCard } from '../age/LifeCard';
import { hasNotedIncident } from '../notedIncident';
import type { GearItem } from '../types';
import { useUpdateItem } from '../useUpdateItem';
import { getLoanWarning } from '../warnings';
import { ItemHeading } from './ItemHeading';
import { ItemTypeQuestion } from './ItemTypeQuestion';

interface ItemOverviewProps {
  item: GearItem;
  isPending: boolean;
  /** The days out. Undefined until the outings have loaded. */
  dayCount: number | undefined;
  today: CalendarDate;
  onEdit: () => void;
  onLogEvent: () => void;
}

/** Everything on an item's screen above its history. */
export function ItemOverview({ isPending, onLogEvent, ...props }: ItemOverviewProps): ReactElement {
  const { item, today } = props;
  const updateItem = useUpdateItem(item);
  const loanWarning = getLoanWarning(item, { today });

  return (
    <View style={styles.blocks}>
      <ItemHeading item={item} today={today} isPending={isPending} />
      {loanWarning && (
        <Notice
          tone="warning"
          icon="time"
          title={loanWarning.label}
          actionLabel="Mark returned"
          onAction={() => updateItem({ lentTo: null, lentUntil: null }).catch(showErrorToast)}
        />
      )}
      {item.condition !== 'retire' && hasNotedIncident(item) && (
        <Notice
          tone="warning"
          title="Your notes mention a fall or damage"
          message="Checklists and partners are only warned once you log it."
          actionLabel="Log it"
          onAction={onLogEvent}
        />
      )}
      <ItemTypeQuestion item={item} />
      <LifeCard {...props} />
      {(Boolean(item.serialNumber) || item.notes !== '') && (
        <Card style={styles.blocks}>
          {item.serialNumber ? (
            <StatColumn label="Serial number" value={item.serialNumber} />
          ) : null}
          {item.notes !== '' && (
            <View style={styles.notes}>
              <Text variant="label">Notes</Text>
              <Text selectable>{item.notes}</Text>
            </View>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: spacing.gap }, notes: { gap: spacing.xs } });
