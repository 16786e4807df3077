import { useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/components/query';
import { useServices, type NotificationPermission } from '@/services';
import { useLocalValue } from '@/sync';

export type ReminderKind = 'expiry' | 'inspection' | 'packing';

const PERMISSION_QUERY_KEY = ['reminders', 'permission'];

interface ReminderSettings {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** What the user has not switched off. It fires only with permission. */
  isEnabled: Record<ReminderKind, boolean>;
  /** Enabling asks for permission if the system can still prompt. Errors show as a toast. */
  setEnabled: (kind: ReminderKind, isEnabled: boolean) => Promise<void>;
  /** Prompts if the system still can. Errors show as a toast. */
  requestPermission: () => Promise<void>;
}

export function useReminderSettings(): ReminderSettings {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const [choices, setChoices] =
    useLocalValue<Partial<Record<ReminderKind, boolean>>>('reminderChoices');
  // Read again on every return to the foreground, since the system settings can change it.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    if (permission === 'granted') return;
    try {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function setEnabled(kind: ReminderKind, isEnabled: boolean): Promise<void> {
    try {
      await setChoices({ ...choices, [kind]: isEnabled });
      if (isEnabled) await requestPermission();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    permission,
    isEnabled: { expiry: true, inspection: true, packing: true, ...choices },
    setEnabled,
    requestPermission,
  };
}
