import type { Schemas } from '@/api/types';
import type { Tone } from '@/components/ui';
import { formatDate, getToday } from '@/lib/calendarDate';
import { formatMoney, formatShortMoney } from '@/lib/money';
import { formatLocalTime } from '@/lib/zonedTime';

import type { Booking } from './types';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const STATUS_BADGES: Record<Schemas['BookingStatus'], StatusBadge> = {
  requested: { label: 'Requested', tone: 'accent' },
  accepted: { label: 'Awaiting payment', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  paid: { label: 'Paid', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getStatusBadge({ status, closeReason }: Booking): StatusBadge {
  return closeReason === 'expired' ? { label: 'Expired', tone: 'neutral' } : STATUS_BADGES[status];
}

/** Returns a row's amount and, for a closed booking by card, what became of it. */
export function formatAmountOutcome(booking: Booking): string {
  const { status, paymentMode, paymentStatus, closedAt } = booking;
  const amount = formatShortMoney(booking.amountCents, booking.currency);
  if (!closedAt) return amount;
  if (paymentMode === 'direct') return status === 'completed' ? amount : '';
  if (paymentStatus === 'refunded') return `${amount} refunded`;
  if (paymentStatus === 'refunding') return `${amount} being refunded`;
  if (paymentStatus === 'processing') return 'Awaiting the bank';
  if (paymentStatus !== 'charged') return 'Not charged';
  return status === 'completed' ? `${amount} paid` : `${amount} not refunded`;
}

export function getOtherUser(booking: Booking): Schemas['PublicUser'] | undefined {
  return booking.side === 'client' ? booking.guide : booking.client;
}

export function getOtherName(booking: Booking): string {
  return getOtherUser(booking)?.displayName ?? 'Former member';
}

function getShortName(booking: Booking): string {
  const role = booking.side === 'client' ? 'The guide' : 'The client';
  return getOtherUser(booking)?.displayName.split(/\s/)[0] ?? role;
}

/** Returns "71 h left" or "40 min left", rounded down. */
export function formatTimeLeft(dueAt: string, now: Date): string {
  const minuteCount = Math.max(Math.floor((Date.parse(dueAt) - now.getTime()) / 60_000), 0);
  return minuteCount < 60 ? `${minuteCount} min left` : `${Math.floor(minuteCount / 60)} h left`;
}

function describeFunds({ paymentStatus, amountCents, currency }: Booking): string {
  const amount = formatMoney(amountCents, currency);
  if (paymentStatus === 'refunded') return `${amount} was refunded in full.`;
  if (paymentStatus === 'refunding') return `The refund of ${amount} is on its way.`;
  if (paymentStatus === 'charged') return 'The refund deadline had passed, so the payment stands.';
  if (paymentStatus === 'processing') return 'Any payment that still goes through is refunded.';
  return 'Nothing was charged.';
}

function describeCloseReason(booking: Booking): string {
  switch (booking.closeReason) {
    case 'expired':
      return 'It was not answered in time, so it was declined.';
    case 'unpaid':
      return 'It was not paid before the day began.';
    case 'outing_cancelled':
      return 'The outing was cancelled.';
    case 'guide_unavailable':
      return booking.side === 'guide'
        ? 'You could no longer take bookings.'
        : 'The guide is no longer available.';
    case 'day_taken':
      return `${booking.side === 'guide' ? 'You' : getShortName(booking)} accepted another booking for that time.`;
    default:
      return `${booking.closeReason === booking.side ? 'You' : getShortName(booking)} ${booking.status} it.`;
  }
}

function describeClosure(booking: Booking): { title: string; message: string } {
  const reason = describeCloseReason(booking);
  const message = booking.paymentMode === 'card' ? `${reason} ${describeFunds(booking)}` : reason;
  if (booking.status === 'cancelled') return { title: 'Booking cancelled', message };
  return {
    title: booking.closeReason === 'expired' ? 'Request expired' : 'Request declined',
    message,
  };
}

/** Returns the headline of a booking's status for its viewer, and what happens next. */
export function describeStatus(booking: Booking): { title: string; message: string } {
  const name = getShortName(booking);
  const isClient = booking.side === 'client';
  const days = booking.dayCount === 1 ? 'day' : 'days';
  switch (booking.status) {
    case 'requested':
      return isClient
        ? {
            title: 'Request sent',
            message:
              booking.paymentMode === 'card'
                ? 'You pay only after the guide accepts.'
                : 'It is confirmed once the guide accepts.',
          }
        : { title: 'New request', message: `${name} would like you as their guide.` };
    case 'accepted':
      return isClient
        ? { title: `${name} accepted`, message: `Pay to confirm your ${days}.` }
        : { title: 'You accepted', message: `${name} has until the start to pay.` };
    case 'confirmed':
    case 'paid':
      return {
        title: booking.status === 'paid' ? 'Paid and confirmed' : 'Booking confirmed',
        message: 'Agree on the meeting point and gear by message.',
      };
    case 'completed':
      return {
        title: booking.dayCount === 1 ? 'Day completed' : 'Tour completed',
        message: 'We hope it was a good one.',
      };
    case 'declined':
    case 'cancelled':
      return describeClosure(booking);
  }
}

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'done' | 'upcoming' | 'stopped';
}

function formatMoment(instant: string, now: Date): string {
  const date = getToday(new Date(instant));
  const today = getToday(now);
  return date === today ? `Today, ${formatLocalTime(instant)}` : formatDate(date, today);
}

/** Returns the steps taken, then those that remain or the one that ended the booking. */
export function buildTimeline(booking: Booking, now: Date): TimelineStep[] {
  const { status, authorizedAt, acceptedAt, paidAt, closedAt, dueAt } = booking;
  const createStep = (title: string, instant?: string, suffix = ''): TimelineStep =>
    instant
      ? { title, detail: formatMoment(instant, now) + suffix, state: 'done' }
      : { title, state: 'upcoming' };
  const acceptance = createStep(
    booking.paymentMode === 'card' ? 'Accepted' : 'Confirmed',
    acceptedAt,
  );
  if (status === 'requested' && dueAt)
    acceptance.detail = `${formatTimeLeft(dueAt, now)} to answer`;
  const steps =
    booking.paymentMode === 'card'
      ? [
          createStep('Requested', authorizedAt, ' · card authorized'),
          acceptance,
          createStep('Paid', paidAt),
        ]
      : [createStep('Requested', authorizedAt), acceptance];
  if (!closedAt) return steps;

  const endingSuffix = booking.closeReason === 'expired' ? ' · expired without an answer' : '';
  const ending = createStep(STATUS_BADGES[status].label, closedAt, endingSuffix);
  if (status !== 'completed') ending.state = 'stopped';
  return [...steps.filter(({ state }) => state === 'done'), ending];
}
