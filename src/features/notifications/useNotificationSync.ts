import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { currentUserQuery } from '@/features/account';
import { createDeepLink } from '@/lib/deepLinks';
import { useRealtimeEvent } from '@/realtime';
import { useServices, type LocalNotification, type Notifications } from '@/services';

import { activityQuery } from './api';
import { useActivity } from './useActivity';
import { useDisabledCategories } from './useDisabledCategories';

/** Keeps Activity current, and shows push messages and new activity as system notifications. */
export function useNotificationSync(): void {
  const { push, notifications } = useServices();
  const queryClient = useQueryClient();
  const disabledCategories = useDisabledCategories().data;
  useActivity();

  useRealtimeEvent('notification', ({ category, subjectType, text, detail }) => {
    void queryClient.invalidateQueries({ queryKey: activityQuery.queryKey });
    // A decision on a guide application changes the user's role.
    if (subjectType === 'guide_application') void queryClient.invalidateQueries(currentUserQuery);
    if (disabledCategories?.has(category)) return;
    showAlert(notifications, { title: text, body: detail, url: createDeepLink('activity') });
  });

  useEffect(() => {
    // Activity and mail carry the same news, so the app works on without a registration.
    push?.register().catch(() => undefined);
    return push?.onMessage((message) => {
      showAlert(notifications, message);
    });
  }, [push, notifications]);
}

function showAlert(notifications: Notifications, alert: LocalNotification): void {
  notifications.showNotification(alert).catch(() => undefined);
}
