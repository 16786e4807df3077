import type { ReactElement } from 'react';

import { BackgroundTask } from '@/components/query';
import { Deferred } from '@/components/ui';
import { useChatSync } from '@/features/chat/useChatSync';
import { useMessageAlerts } from '@/features/chat/useMessageAlerts';
import { useChecklistSync } from '@/features/checklist/useChecklistSync';
import { useFeedSync } from '@/features/feed/useFeedSync';
import { useGearSync } from '@/features/gear/useGearSync';
import { useAlarmSync } from '@/features/homeContact/useAlarm';
import { useKitSync } from '@/features/kits/useKitSync';
import { useNotificationSync } from '@/features/notifications/useNotificationSync';
import { useOutingSync } from '@/features/outings/useOutingSync';
import { useReminderSync } from '@/features/reminders/useReminderSync';
import { usePersonalSummitSync } from '@/features/summits/useLoadedSummits';
import { useTeamGearSync } from '@/features/teamGear/useTeamGearSync';
import { useLiveRefresh, useRealtimeConnection } from '@/realtime';

const SYNC_HOOKS = [
  useGearSync,
  useChatSync,
  useMessageAlerts,
  useChecklistSync,
  useFeedSync,
  useAlarmSync,
  useKitSync,
  useNotificationSync,
  useOutingSync,
  usePersonalSummitSync,
  useTeamGearSync,
  useReminderSync,
  // The socket opens together with its listeners, so that no event arrives before them.
  useRealtimeConnection,
];

/** Keeps the data that must open offline up to date, whichever screen is showing. */
export function BackgroundSync(): ReactElement {
  return (
    <>
      <BackgroundTask useTask={useLiveRefresh} />
      <Deferred>
        {SYNC_HOOKS.map((useSync, index) => (
          <BackgroundTask key={index} useTask={useSync} />
        ))}
      </Deferred>
    </>
  );
}
