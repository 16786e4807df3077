import { addMissingFields } from './addMissingFields';
import type { StorageMigration } from './storageMigration';

const BOOKING_KEYS = ['partySize', 'amountCents', 'paymentStatus'];

/** Gives bookings their one day and their payment by card. */
export const addBookingDays: StorageMigration = {
  migrateQuery: (queryKey, data) =>
    queryKey[0] === 'bookings'
      ? addMissingFields(data, BOOKING_KEYS, { dayCount: 1, paymentMode: 'card' })
      : data,
};
