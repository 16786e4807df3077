export { useBookingPages, useOpenBookings } from './api';
export { BookingRow } from './components/BookingRow';
export { OutingBookingRow } from './components/OutingBookingRow';
export { RequestCard } from './components/RequestCard';
export type { Booking } from './types';
export { useBookingEvents } from './useBookingEvents';
export { useOutingRefundMessage } from './useOutingRefundMessage';
