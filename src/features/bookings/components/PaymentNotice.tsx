import type { ReactElement } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/ui';

import type { Booking } from '../types';
import type { BookingActions } from '../useBookingActions';

interface PaymentNoticeProps {
  booking: Booking;
  actions: BookingActions;
}

/** What went wrong with a booking. A payment's state comes from the booking, which outlives an error. */
export function PaymentNotice({ booking, actions }: PaymentNoticeProps): ReactElement | null {
  const { error, pendingAction } = actions;
  const isPaymentError =
    error instanceof ApiError && ['card_declined', 'payment_unconfirmed'].includes(error.code);
  if (error && !isPaymentError) return <Notice tone="danger" message={getErrorMessage(error)} />;
  if (pendingAction || booking.side !== 'client' || booking.status !== 'accepted') return null;
  if (booking.paymentStatus === 'declined') {
    return (
      <Notice
        tone="danger"
        icon="card"
        title="Your card was declined."
        message="Nothing was charged and your booking is still accepted. Try another card."
      />
    );
  }
  if (booking.paymentStatus !== 'processing') return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title="Your bank has not answered yet."
      message="You can try again: you will not be charged twice."
    />
  );
}
