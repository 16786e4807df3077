import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow } from '@/components/ui';
import { LEVEL_LABELS } from '@/lib/labels';
import { formatMoney } from '@/lib/money';

import type { Booking } from '../types';
import { getOtherName, getOtherUser } from '../wording';
import { PersonAvatar } from './PersonAvatar';

export function BookingDetails({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const user = getOtherUser(booking);
  const role = booking.side === 'client' ? 'Guide' : 'Client';
  return (
    <ListGroup>
      <ListRow
        title={getOtherName(booking)}
        subtitle={user && role === 'Client' ? `${role} · ${LEVEL_LABELS[user.level]}` : role}
        leading={<PersonAvatar user={user} />}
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
      <ListRow title="Day rate" trailing={formatMoney(booking.amountCents, booking.currency)} />
    </ListGroup>
  );
}
