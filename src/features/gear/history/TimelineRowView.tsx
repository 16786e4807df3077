import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, ListRow, type IconName, type RowPosition, type Tone } from '@/components/ui';
import { formatDate, type CalendarDate } from '@/lib/calendarDate';
import { ENTRY_OUTCOME_LABELS, OUTING_OUTCOME_LABELS } from '@/lib/labels';

import { GEAR_EVENT_LABELS } from '../labels';
import type { GearEvent, GearEventKind } from '../types';
import { formatOutingDays, type TimelineRow } from './timeline';

const EVENT_ICONS: Record<GearEventKind, { icon: IconName; tone: Tone }> = {
  fall: { icon: 'flash', tone: 'danger' },
  damage: { icon: 'alert-circle', tone: 'danger' },
  inspection_passed: { icon: 'checkmark-circle', tone: 'success' },
  inspection_failed: { icon: 'close-circle', tone: 'danger' },
  inspection_requested: { icon: 'flag', tone: 'warning' },
  repair: { icon: 'build', tone: 'neutral' },
};

interface TimelineRowViewProps {
  row: TimelineRow;
  itemId: string;
  position: RowPosition;
  today: CalendarDate;
  onPressEvent: (event: GearEvent) => void;
}

export function TimelineRowView({
  row,
  itemId,
  position,
  today,
  onPressEvent,
}: TimelineRowViewProps): ReactElement {
  const navigation = useNavigation();
  if (row.kind === 'outing') {
    const { outcome, entryOutcomes } = row.outing;
    const itemOutcome = entryOutcomes?.[itemId];
    // A fall or damage has a row of its own, which the owner can delete.
    const hasOwnRow = itemOutcome === 'fall' || itemOutcome === 'damaged';
    const details = [
      formatOutingDays(row.outing, today),
      outcome === 'turned_back' && OUTING_OUTCOME_LABELS[outcome],
      itemOutcome && !hasOwnRow && ENTRY_OUTCOME_LABELS[itemOutcome],
    ];
    return (
      <ListRow
        title={row.outing.summitName}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<IconTile icon="image-filter-hdr" />}
        position={position}
        onPress={() => navigation.navigate('Outing', { outingId: row.id })}
      />
    );
  }
  const { kind, occurredOn, note } = row.event;
  return (
    <ListRow
      title={GEAR_EVENT_LABELS[kind]}
      subtitle={[formatDate(occurredOn, today), note].filter(Boolean).join(' · ')}
      leading={<IconTile {...EVENT_ICONS[kind]} />}
      position={position}
      onPress={() => onPressEvent(row.event)}
    />
  );
}
