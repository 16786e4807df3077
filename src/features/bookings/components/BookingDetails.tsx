import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SummitArtwork } from '@/components/shared';
import { Button, ListGroup, ListRow } from '@/components/ui';
import { LEVEL_LABELS } from '@/lib/labels';
import { formatMoney } from '@/lib/money';

import { formatDays } from '../days';
import type { Booking } from '../types';
import { getOtherName, getOtherUser } from '../formatters';
import { PersonAvatar } from './PersonAvatar';

export function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const { id: summitId, name, difficulty, altitudeM } = booking.summit;
  const { amountCents, currency, dayCount } = booking;
  const user = getOtherUser(booking);
  const role = booking.side === 'client' ? 'Guide' : 'Client';
  return (
    <ListGroup>
      <ListRow
        title={name}
        subtitle={formatDays(booking)}
        leading={
          <SummitArtwork id={summitId} difficulty={difficulty} altitudeM={altitudeM} size={40} />
        }
        hasChevron
        onPress={() => navigation.navigate('Summit', { summitId })}
      />
      <ListRow
        title={getOtherName(booking)}
        subtitle={user && role === 'Client' ? `${role} · ${LEVEL_LABELS[user.level]}` : role}
        leading={<PersonAvatar user={user} />}
        onPress={user && ((): void => navigation.navigate('Climber', { userId: user.id }))}
        action={
          user && (
            <Button
              label="Message"
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('Thread', { userId: user.id })}
            />
          )
        }
      />
      <ListRow title="Party size" trailing={String(booking.partySize)} />
      <ListRow title="Day rate" trailing={formatMoney(amountCents / dayCount, currency)} />
      {dayCount > 1 && (
        <ListRow
          title={`Total for ${dayCount} days`}
          trailing={formatMoney(amountCents, currency)}
        />
      )}
    </ListGroup>
  );
}
