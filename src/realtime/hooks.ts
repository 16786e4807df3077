import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useApiConnection } from '@/api/connection';
import { subscribeToResume, useIsOnline } from '@/sync';

import type { RealtimeEvents, RealtimeEventType } from './events';
import { realtimeSocket, type SocketStatus } from './RealtimeSocket';

/** Keeps the socket open while the user is signed in and the phone is online. Mount it once. */
export function useRealtimeConnection(): void {
  const { baseUrl, token } = useApiConnection();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) return undefined;
    realtimeSocket.connect({
      baseUrl,
      token,
      // The 401 of a refetch is what returns to Sign-in.
      onSessionEnded: () => void queryClient.invalidateQueries(),
    });
    const unsubscribeFromResume = subscribeToResume(() => {
      realtimeSocket.checkConnection();
    });
    return () => {
      unsubscribeFromResume();
      realtimeSocket.disconnect();
    };
  }, [baseUrl, token, isOnline, queryClient]);
}

/** Calls `listener` for each event of `type` while the component is mounted. */
export function useRealtimeEvent<Type extends RealtimeEventType>(
  type: Type,
  listener: (data: RealtimeEvents[Type]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () =>
      realtimeSocket.subscribe(type, (data) => {
        handleEvent(data);
      }),
    [type],
  );
}

export function useSocketStatus(): SocketStatus {
  const status = useStore(realtimeSocket.status);
  return useIsOnline() ? status : 'down';
}
