import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => mockScheduledIds.splice(0)),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => mockScheduledIds.push(identifier)),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockScheduledIds: string[] = [];
const getPermissions = ExpoNotifications.getPermissionsAsync as jest.Mock;
const notifications = createNotifications();
const content = { title: 'Mönch', body: 'Pack your gear', url: 'firnline://gear' };
const tapResponse = { notification: { request: { content: { data: { url: content.url } } } } };

function createReminder(hourOffset: number) {
  const triggerAt = new Date(Date.now() + hourOffset * 3_600_000);
  return { ...content, id: String(hourOffset), triggerAt };
}

beforeEach(() => getPermissions.mockResolvedValue({ granted: true }));

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  getPermissions.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expected);
});

test('schedules the earliest 64 notifications', async () => {
  const reminders = Array.from({ length: 70 }, (_, index) => createReminder(70 - index));

  await notifications.replaceScheduled(reminders);

  expect(mockScheduledIds).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
});

test('skips a notification whose time has passed', async () => {
  await notifications.replaceScheduled([createReminder(-1), createReminder(1)]);

  expect(mockScheduledIds).toEqual(['1']);
});

test('keeps only the later of two concurrent schedules', async () => {
  await Promise.all([
    notifications.replaceScheduled([createReminder(1), createReminder(2)]),
    notifications.replaceScheduled([createReminder(3)]),
  ]);

  expect(mockScheduledIds).toEqual(['3']);
});

test('shows nothing without permission', async () => {
  getPermissions.mockResolvedValue({ granted: false });

  await notifications.showNotification(content);

  expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('returns the URL of the tap that launched the app', () => {
  (ExpoNotifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(tapResponse);

  expect(notifications.takeLaunchUrl()).toBe('firnline://gear');
});

test('delivers a tap while the app runs', () => {
  const addListener = ExpoNotifications.addNotificationResponseReceivedListener as jest.Mock;
  const listener = jest.fn();
  notifications.onTap(listener);

  addListener.mock.lastCall[0](tapResponse);

  expect(listener).toHaveBeenCalledWith('firnline://gear');
});

test('a tap on a button delivers that button’s URL', async () => {
  const actions = [{ title: 'Extend', url: 'firnline://extend' }];
  await notifications.replaceScheduled([{ ...createReminder(1), actions }]);
  const [request] = (ExpoNotifications.scheduleNotificationAsync as jest.Mock).mock.lastCall;
  const response = { actionIdentifier: 'Extend', notification: { request } };
  (ExpoNotifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce(response);

  expect(notifications.takeLaunchUrl()).toBe('firnline://extend');
});
