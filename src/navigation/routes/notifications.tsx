import { NotificationListScreen } from '@/features/notifications/screens/NotificationListScreen';
import { NotificationSettingsScreen } from '@/features/notifications/screens/NotificationSettingsScreen';

import { Stack } from '../stack';

export const notificationPaths = {
  Activity: 'activity',
  NotificationSettings: 'settings/notifications',
};

export const notificationRoutes = (
  <>
    <Stack.Screen name="Activity" getComponent={() => NotificationListScreen} />
    <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
  </>
);
