import type { LocalNotification } from './notifications';

export type PushMessage = LocalNotification;

/** A provider of remote notifications. */
export interface PushService {
  /** Registers this device and resolves to its push token. */
  register(): Promise<string>;
  /** Subscribes to incoming messages. Returns the function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
