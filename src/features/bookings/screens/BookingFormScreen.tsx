import { CommonActions } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { useGuide } from '@/features/guides';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';

import { paymentAvailabilityQuery, refreshBookings } from '../api';
import { BookingForm } from '../components/BookingForm';

const GUIDE_SELECTION_ROUTES = ['Guides', 'Guide', 'BookingForm'];

export function BookingFormScreen({
  navigation,
  route,
}: RootScreenProps<'BookingForm'>): ReactElement {
  const { guideId, ...preset } = route.params;
  const queryClient = useQueryClient();
  const { cardEntry } = useServices();
  const guide = useGuide(guideId);
  const availability = useQuery(paymentAvailabilityQuery);

  /** Replaces the screens that chose the guide, so that Back returns to the outing or the map. */
  function showBooking(bookingId: string): void {
    navigation.dispatch((state) => {
      const originIndex = state.routes.findLastIndex(
        ({ name }) => !GUIDE_SELECTION_ROUTES.includes(name),
      );
      const routes = [
        ...state.routes.slice(0, originIndex + 1),
        { name: 'Booking', params: { bookingId } },
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  if (guide.data && cardEntry && availability.data?.isAvailable) {
    return (
      <BookingForm
        guide={guide.data}
        cardEntry={cardEntry}
        preset={preset}
        onRateChange={() => void guide.refetch()}
        onSent={(booking) => {
          refreshBookings(queryClient, booking);
          showBooking(booking.id);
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
