import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, IconTile, ListGroup, ListRow } from '@/components/ui';
import { useCurrentUser } from '@/features/account';
import { getFirstDay, getLastDay, type Outing } from '@/features/outings';

import { formatDays, getLastDate } from '../days';
import { useOutingBooking } from '../useOutingLinks';
import { useBookingEvents } from '../useBookingEvents';
import { getOtherName, getStatusBadge } from '../formatters';
import { PersonAvatar } from './PersonAvatar';

/** The guide booked for a planned outing, or the way to book one. Only its organizer sees it. */
export function OutingBookingRow({ outing }: { outing: Outing }): ReactElement | null {
  const isOrganizer = useCurrentUser().id === outing.organizer?.id;
  if (!isOrganizer || outing.status !== 'planned') return null;
  return (
    <ListGroup>
      <OrganizerRow outing={outing} />
    </ListGroup>
  );
}

function OrganizerRow({ outing }: { outing: Outing }): ReactElement {
  const navigation = useNavigation();
  const booking = useOutingBooking(outing.id);
  const firstDay = getFirstDay(outing);
  useBookingEvents();

  if (!booking) {
    const isUnsent = outing.pendingWrite === 'create';
    return (
      <ListRow
        title="Book a guide"
        subtitle={isUnsent ? 'Available once this outing has synced' : 'Certified guides nearby'}
        leading={<IconTile icon="ribbon-outline" tone="accent" />}
        hasChevron
        disabled={isUnsent}
        onPress={() => {
          const { id: outingId, summitId } = outing;
          navigation.navigate('Guides', {
            outingId,
            summitId,
            date: firstDay,
            lastDate: getLastDay(outing),
          });
        }}
      />
    );
  }

  const badge = getStatusBadge(booking);
  const matchesOuting =
    booking.summit.id === outing.summitId &&
    booking.date >= firstDay &&
    getLastDate(booking) <= getLastDay(outing);
  const days = formatDays(booking);
  const subtitle = matchesOuting
    ? `Your guide on ${days}`
    : `Booked for ${booking.summit.name} on ${days}, which differs from this outing`;
  return (
    <ListRow
      title={getOtherName(booking)}
      subtitle={subtitle}
      label={[getOtherName(booking), subtitle, badge.label].join(', ')}
      leading={<PersonAvatar user={booking.guide} />}
      trailing={<Badge {...badge} />}
      hasChevron
      onPress={() => {
        navigation.navigate('Booking', { bookingId: booking.id });
      }}
    />
  );
}
