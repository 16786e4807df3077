import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { useGuide } from '@/features/guides';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';

import { paymentAvailabilityQuery, refreshBookings } from '../api';
import { BookingForm } from '../components/BookingForm';

export function BookingFormScreen({
  navigation,
  route,
}: RootScreenProps<'BookingForm'>): ReactElement {
  const { guideId, ...preset } = route.params;
  const queryClient = useQueryClient();
  const { cardEntry } = useServices();
  const guide = useGuide(guideId);
  const availability = useQuery(paymentAvailabilityQuery);

  if (guide.data && cardEntry && availability.data?.isAvailable) {
    return (
      <BookingForm
        guide={guide.data}
        cardEntry={cardEntry}
        preset={preset}
        onRateChange={() => void guide.refetch()}
        onSent={(booking) => {
          refreshBookings(queryClient, booking);
          navigation.replace('Booking', { bookingId: booking.id });
        }}
      />
    );
  }

  const unavailableState = (
    <EmptyState
      title="Booking by card is not open yet"
      message="Message the guide to agree on a day and on how to pay."
      actions={
        <Button label="Message" onPress={() => navigation.replace('Thread', { userId: guideId })} />
      }
    />
  );
  return (
    <Screen header={<StackHeader title="Book a guide" />}>
      <QueryBoundary query={guide}>
        {() => <QueryBoundary query={availability}>{() => unavailableState}</QueryBoundary>}
      </QueryBoundary>
    </Screen>
  );
}
