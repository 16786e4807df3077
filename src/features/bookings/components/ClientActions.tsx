import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useUpcomingOutings } from '@/features/outings';
import { formatMoney } from '@/lib/money';

import { getLastDate } from '../days';
import type { Booking } from '../types';
import type { BookingActions } from '../useBookingActions';

export function PayButton({
  booking,
  actions,
}: {
  booking: Booking;
  actions: BookingActions;
}): ReactElement {
  const amount = formatMoney(booking.amountCents, booking.currency);
  return (
    <Button
      label={booking.paymentStatus === 'declined' ? 'Pay with another card' : `Pay ${amount}`}
      isLoading={actions.pendingAction === 'pay'}
      onPress={() => actions.runAction('pay')}
    />
  );
}

/** Carries over the summit and days, and the outing while it is planned. The form drops past days. */
export function FindGuideButton({ booking }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const outing = useUpcomingOutings().data?.find(
    ({ id, status }) => id === booking.outingId && status === 'planned',
  );
  return (
    <Button
      label="Find another guide"
      variant="secondary"
      onPress={() =>
        navigation.navigate('Guides', {
          outingId: outing?.id,
          summitId: booking.summit.id,
          date: booking.date,
          lastDate: getLastDate(booking),
        })
      }
    />
  );
}
