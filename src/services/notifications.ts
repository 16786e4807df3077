/** `undetermined` means that a request can show the system prompt; `denied`, that it cannot. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The deep link that a tap opens, such as firnline://gear. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  id: string;
  triggerAt: Date;
  /** Buttons, each of which opens the app at its deep link. */
  actions?: { title: string; url: string }[];
}

/** Local notifications. Without permission, nothing is shown or scheduled. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the whole schedule with the earliest 64 future entries, which is iOS's limit. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Returns the URL of the notification whose tap launched the app, or null. It does so once. */
  takeLaunchUrl(): string | null;
  /** Calls `listener` with the URL of each later tap. Returns the function that unsubscribes. */
  onTap(listener: (url: string) => void): () => void;
}
