import { useEffect, useRef } from 'react';

import { CLIENT_ID } from '@/api/connection';
import { subscribeToUnconfirmedWrites } from '@/api/unconfirmedWrites';
import { useRevalidator } from '@/sync';

import { useRealtimeEvent } from './hooks';
import { realtimeSocket } from './RealtimeSocket';

/** A run of ticks on another phone costs one refresh in each such interval. */
export const OWN_WRITE_DELAY_MS = 1_000;

/** Refreshes queries after a gap in the events, a write on another phone, or an unconfirmed write. */
export function useLiveRefresh(): void {
  const revalidator = useRevalidator();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    revalidator.delayRoundsUntil(() => realtimeSocket.waitForAttempt());
    return (): void => {
      clearTimeout(timer.current);
      timer.current = undefined;
    };
  }, [revalidator]);

  useEffect(
    () => subscribeToUnconfirmedWrites(() => void revalidator.revalidateQueries(() => true)),
    [revalidator],
  );

  useRealtimeEvent('connected', () => {
    void revalidator.revalidateQueries((query) => query.meta?.retention !== undefined);
  });

  useRealtimeEvent('own_write', ({ clientId }) => {
    if (clientId === CLIENT_ID) return;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      void revalidator.revalidateQueries((query) => query.meta?.retention === 'always');
    }, OWN_WRITE_DELAY_MS);
  });
}
