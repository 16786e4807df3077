import { buildBooking } from '@/testing/bookingFixtures';

import { addBookingDays } from './addBookingDays';

const booking = buildBooking({ dayCount: 1, paymentMode: 'card' });
const storedBooking = JSON.parse(
  JSON.stringify({ ...booking, dayCount: undefined, paymentMode: undefined }),
);

test.each([
  ['detail', (item) => item],
  ['open', (item) => [item]],
  ['pages', (item) => ({ pages: [{ items: [item], nextCursor: null }], pageParams: [null] })],
])('a booking in the %s query is one day by card', (name, createData) => {
  expect(addBookingDays.migrateQuery(['bookings', name], createData(storedBooking))).toEqual(
    createData(booking),
  );
});
