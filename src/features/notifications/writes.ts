import type { Schemas } from '@/api/types';
import { defineWrite, updateCachedData, type WriteDefinition } from '@/sync';

import { activityQuery, mailSettingsQuery } from './api';
import { CATEGORY_LABELS, type OptionalCategory } from './categories';
import { markPagesRead } from './markPagesRead';

export const markActivityReadWrite = defineWrite({
  type: 'notifications.markRead',
  describe: (_payload: Schemas['NotificationsRead']) => 'Mark activity as read',
  send: (client, body) => client.post('/notifications/read', { body }),
  acknowledge: (queryClient, { throughId }) => {
    updateCachedData(
      queryClient,
      activityQuery,
      (data) => data && { ...data, pages: markPagesRead(data.pages, throughId) },
    );
  },
});

export const setMailSettingWrite = defineWrite({
  type: 'notifications.setMailSetting',
  describe: ({ category, isEnabled }: { category: OptionalCategory; isEnabled: boolean }) =>
    `Switch “${CATEGORY_LABELS[category].title}” ${isEnabled ? 'on' : 'off'}`,
  sets: ({ category }) => [`mailSetting/${category}`],
  send: (client, { category, isEnabled }) =>
    client.put('/me/mail-settings/{category}', { path: { category }, body: { isEnabled } }),
  acknowledge: (queryClient, _payload, settings) => {
    updateCachedData(queryClient, mailSettingsQuery, () => settings);
  },
});

export const notificationWrites: WriteDefinition[] = [markActivityReadWrite, setMailSettingWrite];
