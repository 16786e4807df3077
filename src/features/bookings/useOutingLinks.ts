import { isWriteOf, usePendingWrites } from '@/sync';

import { useOpenBookings } from './api';
import type { Booking } from './types';
import { bookingWrites, linkOutingWrite } from './writes';

/** Returns the function that reads a booking's outing, including a link that is still unsent. */
export function useGetOutingId(): (booking: Booking) => string | undefined {
  const links = usePendingWrites(bookingWrites).flatMap((write) =>
    isWriteOf(write, linkOutingWrite) ? [write.payload] : [],
  );
  return ({ id, outingId }) =>
    outingId ?? links.find(({ bookingId }) => bookingId === id)?.outingId;
}

/** Returns the user's open booking for an outing: null if there is none, undefined if unknown. */
export function useOutingBooking(outingId: string): Booking | null | undefined {
  const openBookings = useOpenBookings('client').data;
  const getOutingId = useGetOutingId();
  return openBookings && (openBookings.find((open) => getOutingId(open) === outingId) ?? null);
}
