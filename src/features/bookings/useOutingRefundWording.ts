import { useNow } from '@/lib/clock';

import { useOpenBookings } from './api';
import { describeCancellation } from './refunds';

/** Words what cancelling an outing does to its booking. Returns undefined if it has none. */
export function useOutingRefundWording(outingId: string): string | undefined {
  const booking = useOpenBookings('client').data?.find((open) => open.outingId === outingId);
  const now = useNow();
  return booking && `Your guide booking is cancelled too. ${describeCancellation(booking, now)}`;
}
