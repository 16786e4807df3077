import { defineWrite, getResourceKey } from '@/sync';

import { refreshBookings } from './api';
import type { Booking } from './types';

interface OutingLink {
  bookingId: string;
  outingId: string;
  summitName: string;
}

export const linkOutingWrite = defineWrite<OutingLink, Booking>({
  type: 'booking.linkOuting',
  describe: ({ summitName }) => `Invite your guide to ${summitName}`,
  requires: ({ outingId }) => [getResourceKey('outing', outingId)],
  send: (client, { bookingId, outingId }) =>
    client.put('/bookings/{id}/outing', { path: { id: bookingId }, body: { outingId } }),
  acknowledge: (queryClient, _link, booking) => {
    refreshBookings(queryClient, booking);
    void queryClient.invalidateQueries({ queryKey: ['outings'] });
  },
});

export const bookingWrites = [linkOutingWrite];
