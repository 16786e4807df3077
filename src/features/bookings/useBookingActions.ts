import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showToast, useConfirm } from '@/components/ui';
import { useServices } from '@/services';

import {
  acceptBooking,
  authorizeBooking,
  cancelBooking,
  captureBooking,
  declineBooking,
  refreshBookings,
} from './api';
import { describeCancellation, expectsRefund } from './refunds';
import type { Booking } from './types';

type BookingAction = 'accept' | 'decline' | 'cancel' | 'pay';

interface Attempt {
  action: BookingAction;
  /** The booking's status when the action began. */
  status: Booking['status'];
}

export interface BookingActions {
  runAction: (action: BookingAction) => void;
  pendingAction: BookingAction | undefined;
  /** The failure of the last action, until the booking's status changes. */
  error: Error | null;
}

/** The steps that either side can take. None is queued: each moves money or starts a deadline. */
export function useBookingActions(booking: Booking): BookingActions {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { cardEntry } = useServices();

  async function acceptRequest(): Promise<Booking> {
    const acceptedBooking = await acceptBooking(booking.id);
    showToast({ message: 'Accepted. It is in your calendar.' });
    return acceptedBooking;
  }

  async function payBooking(): Promise<Booking | undefined> {
    if (booking.paymentStatus === 'declined') {
      const cardToken = await cardEntry?.requestCardToken(booking);
      if (!cardToken) return undefined;
      await authorizeBooking(booking.id, cardToken);
    }
    return captureBooking(booking.id);
  }

  async function declineAfterConfirmation(): Promise<Booking | undefined> {
    const isConfirmed = await confirm({
      title: 'Decline this request?',
      message:
        booking.paymentMode === 'card'
          ? 'The climber is told, and the hold on their card is released.'
          : 'The climber is told.',
      confirmLabel: 'Decline request',
      cancelLabel: 'Keep request',
      isDestructive: true,
    });
    return isConfirmed ? declineBooking(booking.id) : undefined;
  }

  async function cancelAfterConfirmation(): Promise<Booking | undefined> {
    const now = new Date();
    const isConfirmed = await confirm({
      title: 'Cancel this booking?',
      message: describeCancellation(booking, now),
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    return isConfirmed ? cancelBooking(booking.id, expectsRefund(booking, now)) : undefined;
  }

  const handlers: Record<BookingAction, () => Promise<Booking | undefined>> = {
    accept: acceptRequest,
    decline: declineAfterConfirmation,
    cancel: cancelAfterConfirmation,
    pay: payBooking,
  };
  const mutation = useMutation({
    mutationFn: ({ action }: Attempt) => handlers[action](),
    onSettled: (updatedBooking) => {
      refreshBookings(queryClient, updatedBooking);
    },
  });

  return {
    runAction: (action) => {
      if (!mutation.isPending) mutation.mutate({ action, status: booking.status });
    },
    pendingAction: mutation.isPending ? mutation.variables.action : undefined,
    error: mutation.variables?.status === booking.status ? mutation.error : null,
  };
}
