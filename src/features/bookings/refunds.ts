import { API_LIMITS } from '@/api/limits.gen';
import { formatWeekdayDate, getToday, type CalendarDate } from '@/lib/calendarDate';
import { formatMoney } from '@/lib/money';
import { composeInstant, splitInstant } from '@/lib/zonedTime';

import type { Booking } from './types';

const REFUND_NOTICE_MS = API_LIMITS.refundNoticeHours * 3_600_000;

/** The deadline of a booking that is not stored yet. A stored one carries the server's. */
export function getRefundDeadline(date: CalendarDate, timeZone: string): string {
  const dayStart = Date.parse(composeInstant(date, '00:00', timeZone));
  return new Date(dayStart - REFUND_NOTICE_MS).toISOString();
}

function formatDeadline(deadline: string, timeZone: string, now: Date): string {
  const { date, time } = splitInstant(deadline, timeZone);
  return `${formatWeekdayDate(date, getToday(now))}, ${time} local time`;
}

/** Words the client's refund terms. */
export function describeRefundTerms(deadline: string, timeZone: string, now: Date): string {
  const deadlineText = formatDeadline(deadline, timeZone, now);
  return now <= new Date(deadline)
    ? `Full refund if you cancel by ${deadlineText}.`
    : `The refund deadline was ${deadlineText}. Once paid, you are refunded only if the guide cancels.`;
}

/** Reports whether the viewer's cancellation at `now` returns a payment. */
export function isRefundDue(booking: Booking, now: Date): boolean {
  const isInTime = booking.side === 'guide' || now <= new Date(booking.refundDeadline);
  return booking.status === 'paid' && isInTime;
}

/** Reports whether the server must refuse to keep a payment, as `describeCancellation` warned of no loss. */
export function expectsRefund(booking: Booking, now: Date): boolean {
  return booking.status !== 'paid' || isRefundDue(booking, now);
}

/** Words the terms of an open booking for its viewer. */
export function describeTerms(booking: Booking, now: Date): string {
  const isClient = booking.side === 'client';
  if (booking.paymentMode === 'direct') {
    return isClient
      ? 'You pay your guide directly. Agree with them on how, and on what applies if you cancel.'
      : 'Your client pays you directly. Agree with them on how, and on what applies if they cancel.';
  }
  return isClient
    ? describeRefundTerms(booking.refundDeadline, booking.summit.timeZone, now)
    : 'If you cancel, your client is always refunded in full.';
}

/** Words what the viewer's cancellation at `now` does to the money. */
export function describeCancellation(booking: Booking, now: Date): string {
  if (booking.paymentMode === 'direct') {
    const otherSide = booking.side === 'client' ? 'guide' : 'client';
    return `Your ${otherSide} is told. Settle any money with them directly.`;
  }
  if (booking.status !== 'paid') return 'Nothing is charged, and the hold on the card is released.';
  const amount = formatMoney(booking.amountCents, booking.currency);
  if (booking.side === 'guide') return `Your client gets ${amount} back in full.`;
  const deadline = formatDeadline(booking.refundDeadline, booking.summit.timeZone, now);
  return isRefundDue(booking, now)
    ? `You get ${amount} back in full if you cancel by ${deadline}.`
    : `The refund deadline was ${deadline}, so you will not get ${amount} back.`;
}
