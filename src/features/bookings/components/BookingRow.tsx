import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SummitArtwork } from '@/components/shared';
import { Badge, ListRow, Text, type RowPosition } from '@/components/ui';

import { formatDays } from '../days';
import type { Booking } from '../types';
import { formatAmountOutcome, getOtherName, getStatusBadge } from '../formatters';

interface BookingRowProps {
  booking: Booking;
  position?: RowPosition;
}

export function BookingRow({ booking, position }: BookingRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, difficulty, altitudeM } = booking.summit;
  const badge = getStatusBadge(booking);
  const summary = `${formatDays(booking)} · ${getOtherName(booking)}`;
  const amount = formatAmountOutcome(booking);
  return (
    <ListRow
      title={name}
      label={[name, summary, badge.label, amount].filter(Boolean).join(', ')}
      subtitle={
        <>
          <Text variant="secondary" style={{ width: '100%' }}>
            {summary}
          </Text>
          <Badge {...badge} />
          <Text variant="figureSmall">{amount}</Text>
        </>
      }
      leading={<SummitArtwork id={id} difficulty={difficulty} altitudeM={altitudeM} size={56} />}
      hasChevron
      position={position}
      onPress={() => {
        navigation.navigate('Booking', { bookingId: booking.id });
      }}
    />
  );
}
