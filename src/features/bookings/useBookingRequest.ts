import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { createId } from '@/lib/id';
import { useServices } from '@/services';

import { authorizeBooking, cancelBooking, createBooking, refreshBookings } from './api';
import type { Booking } from './types';

type RequestFields = Omit<Schemas['BookingCreate'], 'id'>;

interface Attempt {
  id: string;
  serializedFields: string;
  cardToken?: string | null;
}

interface BookingRequest {
  /**
   * Sends the request, and authorizes a card if it needs one. Resolves with null if card entry is
   * cancelled. After an unknown result, the same fields repeat that request and others replace it.
   */
  sendRequest: (fields: RequestFields) => Promise<Booking | null>;
  /** Whether a request with an unknown result may still reach the guide. */
  isUnresolved: boolean;
  /** Offers to withdraw the unresolved request, and resolves with whether the form may close. */
  confirmWithdrawal: () => Promise<boolean>;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

/** A booking that the server never stored, or has closed, needs no cancellation. */
function isAlreadyWithdrawn(error: unknown): boolean {
  const closedCodes = ['booking_declined', 'booking_completed'];
  return error instanceof ApiError && (error.status === 404 || closedCodes.includes(error.code));
}

export function useBookingRequest(): BookingRequest {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { cardEntry } = useServices();
  const lastAttempt = useRef<Attempt | null>(null);
  const [unresolvedId, setUnresolvedId] = useState<string | null>(null);

  async function withdrawUnresolved(): Promise<void> {
    if (unresolvedId === null) return;
    try {
      refreshBookings(queryClient, await cancelBooking(unresolvedId, true));
    } catch (error) {
      if (!isAlreadyWithdrawn(error)) throw error;
    }
    setUnresolvedId(null);
  }

  async function sendAttempt(attempt: Attempt, fields: RequestFields): Promise<Booking | null> {
    const booking = await createBooking({ ...fields, id: attempt.id });
    if (booking.authorizedAt) return booking;
    attempt.cardToken ??= await cardEntry?.requestCardToken(booking);
    return attempt.cardToken ? authorizeBooking(booking.id, attempt.cardToken) : null;
  }

  async function sendRequest(fields: RequestFields): Promise<Booking | null> {
    const serializedFields = JSON.stringify(fields);
    if (lastAttempt.current?.serializedFields !== serializedFields) {
      await withdrawUnresolved();
      lastAttempt.current = { id: createId(), serializedFields };
    }
    const attempt = lastAttempt.current;
    try {
      const booking = await sendAttempt(attempt, fields);
      setUnresolvedId(null);
      return booking;
    } catch (error) {
      // A rate limit refuses the repeat, and says nothing about the first try.
      if (error instanceof ApiError && error.status === 429) throw error;
      if (isRefusal(error)) lastAttempt.current = null;
      setUnresolvedId(isRefusal(error) ? null : attempt.id);
      throw error;
    }
  }

  async function confirmWithdrawal(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: 'Withdraw your request?',
      message: 'It may still reach the guide unless you withdraw it.',
      confirmLabel: 'Withdraw request',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await withdrawUnresolved();
      return true;
    } catch {
      return confirm({
        title: 'Not withdrawn',
        message:
          'Your request may still reach the guide. If it does, it appears in My bookings, where you can cancel it.',
        confirmLabel: 'Leave anyway',
        cancelLabel: 'Stay',
      });
    }
  }

  return { sendRequest, isUnresolved: unresolvedId !== null, confirmWithdrawal };
}
