import { showErrorToast } from '@/components/query';
import type { MenuAction } from '@/components/ui';
import { useServices } from '@/services';
import { useIsOnline } from '@/sync';

import { fetchCalendarFile, type EventKind } from './api';

/** Returns the menu action that shares an outing or a booking as an .ics file. */
export function useCalendarAction(
  kind: EventKind,
  event: { id: string; summit: { name: string } },
): MenuAction {
  const { sharing } = useServices();
  const isOnline = useIsOnline();

  async function shareFile(): Promise<void> {
    try {
      const { content } = await fetchCalendarFile(kind, event.id);
      await sharing.shareTextFile({
        name: `${event.summit.name}.ics`,
        mimeType: 'text/calendar',
        content,
      });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    label: 'Add to calendar',
    description: isOnline ? undefined : 'Needs a connection',
    icon: 'calendar-number-outline',
    disabled: !isOnline,
    onPress: shareFile,
  };
}
