import { CommonActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/query';
import { Button, EmptyState, Screen, StackHeader } from '@/components/ui';
import { useGuide } from '@/features/guides';
import type { RootScreenProps } from '@/navigation/types';
import { useServices } from '@/services';

import { refreshBookings, usePaymentMode } from '../api';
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
  const paymentMode = usePaymentMode();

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

  if (guide.data && paymentMode.data && (paymentMode.data === 'direct' || cardEntry)) {
    return (
      <BookingForm
        guide={guide.data}
        paymentMode={paymentMode.data}
        preset={preset}
        onRefusal={() => {
          void guide.refetch();
          void paymentMode.refetch();
          refreshBookings(queryClient);
        }}
        onSent={(booking) => {
          refreshBookings(queryClient, booking);
          showBooking(booking.id);
        }}
      />
    );
  }

  const unavailableState = (
    <EmptyState
      title="This version can’t take cards"
      message="Update Firnline to book, or message the guide."
      actions={
        <Button label="Message" onPress={() => navigation.replace('Thread', { userId: guideId })} />
      }
    />
  );
  return (
    <Screen header={<StackHeader title="Book a guide" />}>
      <QueryBoundary query={guide}>
        {() => <QueryBoundary query={paymentMode}>{() => unavailableState}</QueryBoundary>}
      </QueryBoundary>
    </Screen>
  );
}
