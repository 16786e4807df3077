import type { BookingCancellationTerms } from '@/features/outings';

import { describeCancellation, expectsRefund } from './refunds';
import { useOutingBooking } from './useOutingLinks';

/** Returns the function that says what cancelling an outing now does to its booking. */
export function useOutingBookingTerms(outingId: string): () => BookingCancellationTerms {
  const booking = useOutingBooking(outingId);
  return () => {
    if (booking === null) return { expectsRefund: true };
    if (!booking)
      return { warning: 'A guide booked for it is cancelled too.', expectsRefund: true };
    const now = new Date();
    return {
      warning: `Your guide booking is cancelled too. ${describeCancellation(booking, now)}`,
      expectsRefund: expectsRefund(booking, now),
    };
  };
}
