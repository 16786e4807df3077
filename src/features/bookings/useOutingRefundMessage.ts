import { API_LIMITS } from '@/api/limits.gen';
import { useNow } from '@/lib/clock';

import { useOpenBookings } from './api';
import { describeCancellation } from './refunds';

const UNKNOWN_BOOKING_MESSAGE = `A guide booked for it is cancelled too, with a refund only up to ${API_LIMITS.refundNoticeHours} hours before the day begins.`;

/** Words what cancelling an outing does to its booking. Returns undefined if it has none. */
export function useOutingRefundMessage(outingId: string): string | undefined {
  const openBookings = useOpenBookings('client').data;
  const now = useNow();
  if (!openBookings) return UNKNOWN_BOOKING_MESSAGE;
  const booking = openBookings.find((open) => open.outingId === outingId);
  return booking && `Your guide booking is cancelled too. ${describeCancellation(booking, now)}`;
}
