import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCurrentUser } from '@/features/account';
import { useDisabledCategories } from '@/features/notifications';
import { createDeepLink } from '@/lib/deepLinks';
import { useRealtimeEvent } from '@/realtime';
import { useServices } from '@/services';

import { getThreadQuery } from './api';
import { formatPreview, getThreadTitle } from './formatters';
import type { Message } from './types';
import { useThreads } from './useThreads';

const focusedThreadIds = new Set<string>();

/** Silences the alerts of `threadId` while the calling screen has the focus. */
export function useSilenceAlerts(threadId: string): void {
  useFocusEffect(
    useCallback(() => {
      focusedThreadIds.add(threadId);
      return (): void => {
        focusedThreadIds.delete(threadId);
      };
    }, [threadId]),
  );
}

/** Shows an incoming message as a system notification, unless its thread is muted or on screen. */
export function useMessageAlerts(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { id: userId } = useCurrentUser();
  const { data: threads } = useThreads();
  const disabledCategories = useDisabledCategories().data;

  async function showAlert(message: Message): Promise<void> {
    const thread =
      threads?.find(({ id }) => id === message.threadId) ??
      (await queryClient.fetchQuery(getThreadQuery(message.threadId)));
    if (thread.isMuted) return;
    await notifications.showNotification({
      title: getThreadTitle(thread, userId),
      body: formatPreview({ ...thread, lastMessage: message }, userId),
      url: createDeepLink(`messages/${thread.id}`),
    });
  }

  useRealtimeEvent('message', (message) => {
    const isOnScreen = focusManager.isFocused() && focusedThreadIds.has(message.threadId);
    if (isOnScreen || message.author.id === userId || disabledCategories?.has('messages')) return;
    // The unread badge and the mail carry the same news.
    showAlert(message).catch(() => undefined);
  });
}
