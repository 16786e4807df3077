import { useRef } from 'react';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { createId } from '@/lib/id';
import type { CardEntry } from '@/services';

import { authorizeBooking, createBooking } from './api';
import type { Booking } from './types';

type RequestFields = Omit<Schemas['BookingCreate'], 'id'>;

export type RequestResult =
  { outcome: 'sent' | 'rateChanged'; booking: Booking } | { outcome: 'cardEntryCancelled' };

interface Attempt {
  id: string;
  serializedFields: string;
  cardToken?: string | null;
}

/**
 * Returns the function that stores a draft, asks for a card and authorizes it. Called again with
 * the same fields after an unknown result, it reuses the draft and the card: there is one hold.
 */
export function useBookingRequest(
  cardEntry: CardEntry,
  shownRate: Pick<Schemas['GuideProfile'], 'dayRateCents' | 'currency'>,
): (fields: RequestFields) => Promise<RequestResult> {
  const lastAttempt = useRef<Attempt | null>(null);

  return async (fields) => {
    const serializedFields = JSON.stringify(fields);
    const attempt: Attempt =
      lastAttempt.current?.serializedFields === serializedFields
        ? lastAttempt.current
        : { id: createId(), serializedFields };
    lastAttempt.current = attempt;
    try {
      const draft = await createBooking({ ...fields, id: attempt.id });
      if (draft.authorizedAt) return { outcome: 'sent', booking: draft };
      if (draft.amountCents !== shownRate.dayRateCents || draft.currency !== shownRate.currency) {
        lastAttempt.current = null;
        return { outcome: 'rateChanged', booking: draft };
      }
      attempt.cardToken ??= await cardEntry.requestCardToken(draft);
      if (attempt.cardToken === null) return { outcome: 'cardEntryCancelled' };
      return { outcome: 'sent', booking: await authorizeBooking(draft.id, attempt.cardToken) };
    } catch (error) {
      const isRefusal = error instanceof ApiError && error.status < 500;
      if (isRefusal) lastAttempt.current = null;
      throw error;
    }
  };
}
