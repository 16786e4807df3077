import { useChatSync } from '@/features/chat/useChatSync';
import { useChecklistSync } from '@/features/checklist/useChecklistSync';
import { useKitSync } from '@/features/kits/useKitSync';
import { useNotificationSync } from '@/features/notifications/useNotificationSync';
import { useOutingSync } from '@/features/outings/useOutingSync';
import { useReminderSync } from '@/features/reminders/useReminderSync';
import { useTeamGearSync } from '@/features/teamGear/useTeamGearSync';
import { useInventory } from '@/features/gear';
import { useRealtimeConnection } from '@/realtime';

/** Keeps the data that must open offline up to date, whichever screen is showing. */
export function BackgroundSync(): null {
  useRealtimeConnection();
  useInventory();
  useChatSync();
  useChecklistSync();
  useKitSync();
  useNotificationSync();
  useOutingSync();
  useReminderSync();
  useTeamGearSync();
  return null;
}
