import type { Schemas } from '@/api/types';

/** The data of each event that `useRealtimeEvent` can listen for. */
export interface RealtimeEvents {
  /** The socket has opened, or the server may have dropped events: reload what they would update. */
  connected: undefined;
  outing_changed: Schemas['OutingChange'];
  message: Schemas['Message'];
  read: Schemas['ReadEvent'];
  typing: Schemas['TypingEvent'];
  thread_changed: Schemas['ThreadReference'];
  notification: Schemas['Notification'];
  team_gear_changed: Schemas['TeamGearChange'];
}

export type RealtimeEventType = keyof RealtimeEvents;
