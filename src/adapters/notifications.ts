import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services';

const IOS_SCHEDULE_LIMIT = 64;
const ANDROID_CHANNEL_ID = 'default';

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toContent(notification: LocalNotification): ExpoNotifications.NotificationContentInput {
  return { title: notification.title, body: notification.body, data: { url: notification.url } };
}

/** Android shows neither the permission prompt nor a notification without a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Outings, gear and messages',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await ExpoNotifications.getPermissionsAsync());
}

async function requestPermission(): Promise<NotificationPermission> {
  await createAndroidChannel();
  return toPermission(await ExpoNotifications.requestPermissionsAsync());
}

/** The system takes a notification's buttons from its category. An action's identifier is its title. */
async function prepareContent(
  notification: ScheduledNotification,
): Promise<ExpoNotifications.NotificationContentInput> {
  const content = toContent(notification);
  const { actions } = notification;
  if (!actions) return content;
  const categoryIdentifier = actions.map(({ title }) => title.replaceAll(/\W/g, '')).join('_');
  await ExpoNotifications.setNotificationCategoryAsync(
    categoryIdentifier,
    actions.map(({ title }) => ({
      identifier: title,
      buttonTitle: title,
      options: { opensAppToForeground: true },
    })),
  );
  const actionUrls = Object.fromEntries(actions.map(({ title, url }) => [title, url]));
  return { ...content, categoryIdentifier, data: { ...content.data, ...actionUrls } };
}

async function writeSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  if ((await getPermission()) !== 'granted') {
    return;
  }
  await createAndroidChannel();
  const upcoming = notifications
    .filter(({ triggerAt }) => triggerAt.getTime() > Date.now())
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, IOS_SCHEDULE_LIMIT);
  for (const notification of upcoming) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: await prepareContent(notification),
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: notification.triggerAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

async function showNotification(notification: LocalNotification): Promise<void> {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  await createAndroidChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    content: toContent(notification),
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

/** Returns the URL of `response`, and clears it so that it is not taken for a launch later. */
function takeUrl(response: ExpoNotifications.NotificationResponse | null): string | null {
  ExpoNotifications.clearLastNotificationResponse();
  const data = response?.notification.request.content.data;
  const url = data?.[response?.actionIdentifier ?? ''] ?? data?.url;
  return typeof url === 'string' ? url : null;
}

function takeLaunchUrl(): string | null {
  return takeUrl(ExpoNotifications.getLastNotificationResponse());
}

function onTap(listener: (url: string) => void): () => void {
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
    const url = takeUrl(response);
    if (url !== null) listener(url);
  });
  return () => {
    subscription.remove();
  };
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastReplacement = Promise.resolve();

  // Replacements run one at a time, so that two calls never leave a mix of both schedules.
  function replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
    const write = (): Promise<void> => writeSchedule(notifications);
    lastReplacement = lastReplacement.then(write, write);
    return lastReplacement;
  }

  return {
    getPermission,
    requestPermission,
    replaceScheduled,
    showNotification,
    takeLaunchUrl,
    onTap,
  };
}
