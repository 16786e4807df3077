export {
  useBooking,
  useBookingPages,
  useCompletedGuideBookings,
  useOpenBookings,
  usePaymentMode,
} from './api';
export { BookingRow } from './components/BookingRow';
export { CalendarDay, UnbookableDay, type CalendarDayAppearance } from './components/CalendarDay';
export { BookingCalendar } from './components/BookingCalendar';
export { OutingBookingRow } from './components/OutingBookingRow';
export { RequestCard } from './components/RequestCard';
export { getLastBookableDate, getLastDate, includesDate, isBookableDate } from './days';
export { getStatusBadge } from './formatters';
export type { Booking } from './types';
export { useBookingEvents } from './useBookingEvents';
export { useOutingBookingTerms } from './useOutingBookingTerms';
export { linkOutingWrite } from './writes';
