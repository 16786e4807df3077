import { buildBooking } from '@/testing/bookingFixtures';

import { buildTimeline, describeStatus, formatAmountOutcome, getStatusBadge } from './formatters';
import { describeCancellation, describeTerms } from './refunds';

const NOW = new Date('2100-07-02T08:00:00Z');
const closedAt = NOW.toISOString();

test.each([
  ['cancelled', 'charged', 'CHF 700 not refunded'],
  ['cancelled', 'refunded', 'CHF 700 refunded'],
  ['declined', 'released', 'Not charged'],
  ['completed', 'charged', 'CHF 700 paid'],
])('a %s row whose payment is %s reads "%s"', (status, paymentStatus, expected) => {
  expect(formatAmountOutcome(buildBooking({ status, paymentStatus, closedAt }))).toBe(expected);
});

test('an unanswered request reads expired', () => {
  expect(getStatusBadge(buildBooking({ status: 'declined', closeReason: 'expired' })).label).toBe(
    'Expired',
  );
});

describe.each(['client', 'guide'])('for the %s of a direct booking', (side) => {
  test.each([
    { status: 'requested' },
    { status: 'confirmed' },
    { status: 'completed', closedAt },
    { status: 'declined', closeReason: 'expired', closedAt },
    { status: 'declined', closeReason: 'day_taken', closedAt },
    { status: 'cancelled', closeReason: 'guide_unavailable', closedAt },
  ])('$status speaks of no hold, refund or charge', (fields) => {
    const booking = buildBooking({ ...fields, side, paymentMode: 'direct', paymentStatus: 'none' });

    const texts = [
      describeStatus(booking),
      buildTimeline(booking, NOW),
      getStatusBadge(booking),
      formatAmountOutcome(booking),
      describeTerms(booking, NOW),
      describeCancellation(booking, NOW),
    ];

    expect(JSON.stringify(texts)).not.toMatch(/hold|refund|paid|charge|card/i);
  });
});
