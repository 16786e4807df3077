import type { Schemas } from '@/api/types';

/** The data of each event that `useRealtimeEvent` can listen for. */
export interface RealtimeEvents extends Required<Schemas['SocketEvents']> {
  /** The socket has opened, or the server may have dropped events: reload what they would update. */
  connected: undefined;
}

export type RealtimeEventType = keyof RealtimeEvents;
