import type { ReactElement } from 'react';

import { useChatSync } from '@/features/chat/useChatSync';
import { useChecklistSync } from '@/features/checklist/useChecklistSync';
import { useGearSync } from '@/features/gear/useGearSync';
import { useKitSync } from '@/features/kits/useKitSync';
import { useNotificationSync } from '@/features/notifications/useNotificationSync';
import { useOutingSync } from '@/features/outings/useOutingSync';
import { useReminderSync } from '@/features/reminders/useReminderSync';
import { usePersonalSummitSync } from '@/features/summits/useLoadedSummits';
import { useTeamGearSync } from '@/features/teamGear/useTeamGearSync';
import { useLiveRefresh, useRealtimeConnection } from '@/realtime';

/** Keeps the data that must open offline up to date, whichever screen is showing. */
export function BackgroundSync(): ReactElement {
  useRealtimeConnection();
  useLiveRefresh();
  useGearSync();
  useChatSync();
  useChecklistSync();
  useKitSync();
  useNotificationSync();
  useOutingSync();
  usePersonalSummitSync();
  useTeamGearSync();
  return <ReminderSync />;
}

/** A component of its own, because it renders on every tick and the other hooks need not. */
function ReminderSync(): null {
  useReminderSync();
  return null;
}
