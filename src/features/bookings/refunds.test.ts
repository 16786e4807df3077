import { buildBooking } from '@/testing/bookingFixtures';

import { describeCancellation, getRefundDeadline, isRefundDue } from './refunds';

const paidBooking = buildBooking({ status: 'paid', refundDeadline: '2027-07-14T22:00:00Z' });
const ONE_SECOND_LATE = new Date('2027-07-14T22:00:01Z');

test.each([
  ['2027-07-17', '2027-07-14T22:00:00.000Z'],
  ['2027-03-29', '2027-03-26T22:00:00.000Z'],
])('the deadline for %s is 48 hours before its midnight in Zurich', (date, expected) => {
  expect(getRefundDeadline(date, 'Europe/Zurich')).toBe(expected);
});

test('the deadline is inclusive', () => {
  expect(isRefundDue(paidBooking, new Date(paidBooking.refundDeadline))).toBe(true);
  expect(isRefundDue(paidBooking, ONE_SECOND_LATE)).toBe(false);
});

test('a late cancellation warns the client of the loss', () => {
  expect(describeCancellation(paidBooking, ONE_SECOND_LATE)).toBe(
    'The refund deadline was Thu 15 Jul, 00:00 local time, so you will not get CHF 700.00 back.',
  );
});

test('a guide’s late cancellation refunds', () => {
  expect(isRefundDue({ ...paidBooking, side: 'guide' }, ONE_SECOND_LATE)).toBe(true);
});
