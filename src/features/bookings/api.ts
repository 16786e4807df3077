import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '@/api/client';
import { cursorPaging, fetchAllPages } from '@/api/pagination';
import type { Schemas } from '@/api/types';
import { keepOffline } from '@/sync';

import type { Booking, PaymentMode } from './types';

type BookingSide = Schemas['BookingSide'];

const PAYMENT_POLL_INTERVAL_MS = 5000;
const PENDING_PAYMENT_STATUSES: Schemas['PaymentStatus'][] = ['processing', 'refunding'];

/** Returns how a new booking is paid. A stored booking carries its own mode. */
export function usePaymentMode(): UseQueryResult<PaymentMode> {
  return useQuery({
    queryKey: ['paymentAvailability'],
    queryFn: ({ signal }) => apiClient.get('/payments/availability', { signal }),
    select: ({ isAvailable }) => (isAvailable ? 'card' : 'direct'),
  });
}

/** Returns the coming days that a guide has blocked or is booked on. */
export function useUnavailableDates(guideId: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['bookings', 'unavailableDays', guideId],
    queryFn: async ({ signal }) =>
      (await apiClient.get('/guides/{id}/unavailable-days', { path: { id: guideId }, signal }))
        .dates,
    staleTime: 0,
  });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: ['bookings', 'detail', id],
    queryFn: ({ signal }) => apiClient.get('/bookings/{id}', { path: { id }, signal }),
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      data && PENDING_PAYMENT_STATUSES.includes(data.paymentStatus) && PAYMENT_POLL_INTERVAL_MS,
    ...keepOffline('recent'),
  });
}

/** Returns all requested, accepted, confirmed and paid bookings, soonest first. */
export function useOpenBookings(side: BookingSide): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'open', side],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) => apiClient.get('/bookings', { query: { side, cursor }, signal })),
    staleTime: 0,
    ...keepOffline('recent'),
  });
}

/** Returns the guide's completed bookings with a day in `month`, which is YYYY-MM. */
export function useCompletedGuideBookings(month: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'closedInMonth', month],
    queryFn: ({ signal }) =>
      fetchAllPages((cursor) =>
        apiClient.get('/bookings', {
          query: { side: 'guide', scope: 'closed', month, cursor },
          signal,
        }),
      ),
    select: (bookings) => bookings.filter(({ status }) => status === 'completed'),
    staleTime: 0,
    ...keepOffline('recent'),
  });
}

export function useBookingPages(
  side: BookingSide,
  scope: Schemas['BookingScope'],
): UseInfiniteQueryResult<InfiniteData<Schemas['BookingPage']>> {
  return useInfiniteQuery(
    infiniteQueryOptions({
      queryKey: ['bookings', 'pages', side, scope],
      queryFn: ({ pageParam: cursor, signal }) =>
        apiClient.get('/bookings', { query: { side, scope, cursor }, signal }),
      staleTime: 0,
      ...cursorPaging,
      ...keepOffline('recent'),
    }),
  );
}

/** Refetches every booking query, after storing `booking` if the server has just returned one. */
export function refreshBookings(queryClient: QueryClient, booking?: Booking): void {
  if (booking) {
    queryClient.setQueryData(['bookings', 'detail', booking.id], booking);
    queryClient.setQueryData<Booking[]>(['bookings', 'open', booking.side], (bookings) =>
      bookings?.map((listed) => (listed.id === booking.id ? booking : listed)),
    );
  }
  void queryClient.invalidateQueries({ queryKey: ['bookings'] });
}

export function createBooking(body: Schemas['BookingCreate']): Promise<Booking> {
  return apiClient.post('/bookings', { body });
}

export function authorizeBooking(id: string, cardToken: string): Promise<Booking> {
  return apiClient.post('/bookings/{id}/authorize', { path: { id }, body: { cardToken } });
}

export function captureBooking(id: string): Promise<Booking> {
  return apiClient.post('/bookings/{id}/capture', { path: { id } });
}

export function acceptBooking(id: string): Promise<Booking> {
  return apiClient.post('/bookings/{id}/accept', { path: { id } });
}

export function declineBooking(id: string): Promise<Booking> {
  return apiClient.post('/bookings/{id}/decline', { path: { id } });
}

export function cancelBooking(id: string, expectsRefund: boolean): Promise<Booking> {
  return apiClient.post('/bookings/{id}/cancel', { path: { id }, body: { expectsRefund } });
}
