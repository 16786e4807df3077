import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/realtime';

import { refreshBookings } from './api';

/** Refetches bookings when the other side acts, for as long as the caller is mounted. */
export function useBookingEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('connected', () => {
    refreshBookings(queryClient);
  });
  useRealtimeEvent('notification', ({ subjectType }) => {
    // A guide learns of a booking's outing by the invitation to it.
    if (subjectType === 'booking' || subjectType === 'outing') refreshBookings(queryClient);
  });
}
