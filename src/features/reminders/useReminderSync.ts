import { useEffect, useMemo, useRef } from 'react';

import { showToast } from '@/components/ui';
import { useUpcomingPacking } from '@/features/checklist';
import { useInventory } from '@/features/gear';
import { useCheckInReminders } from '@/features/homeContact';
import { getFirstDay } from '@/features/outings';
import { useToday } from '@/lib/clock';
import { useServices, type ScheduledNotification } from '@/services';

import {
  getExpiryReminders,
  getInspectionReminders,
  getPackingReminders,
  type Reminder,
} from './schedule';
import { useReminderSettings } from './useReminderSettings';

/** A run of ticks reschedules once. */
const DEBOUNCE_MS = 500;

function toNotification({ date, time, ...notification }: Reminder): ScheduledNotification {
  return { ...notification, triggerAt: new Date(`${date}T${time}:00`) };
}

/** Keeps the system's scheduled notifications equal to what the gear, checklists and alarms call for. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  const { permission, isEnabled } = useReminderSettings();
  const today = useToday();
  const items = useInventory().data?.items;
  const packings = useUpcomingPacking();
  const checkInReminders = useCheckInReminders();
  const scheduledJson = useRef<string>(undefined);

  const expiryReminders = useMemo(
    () => (items && isEnabled.expiry ? getExpiryReminders(items, today) : []),
    [items, isEnabled.expiry, today],
  );
  const inspectionReminders = useMemo(
    () => (items && isEnabled.inspection ? getInspectionReminders(items, today) : []),
    [items, isEnabled.inspection, today],
  );
  const packingReminders = useMemo(() => {
    if (!packings || !isEnabled.packing) return [];
    const outingPackings = packings.map(({ outing, ...counts }) => ({
      outingId: outing.id,
      summitName: outing.summit.name,
      firstDay: getFirstDay(outing),
      ...counts,
    }));
    return getPackingReminders(outingPackings, today);
  }, [packings, isEnabled.packing, today]);

  useEffect(() => {
    if (permission !== 'granted') {
      scheduledJson.current = undefined;
      return undefined;
    }
    const timer = setTimeout(() => {
      const gearReminders = [...packingReminders, ...expiryReminders, ...inspectionReminders];
      const reminders = [...checkInReminders, ...gearReminders.map(toNotification)];
      const json = JSON.stringify(reminders);
      if (json === scheduledJson.current) return;
      scheduledJson.current = json;
      notifications.replaceScheduled(reminders).catch(() => {
        scheduledJson.current = undefined;
        showToast({ message: 'Your reminders could not be updated.' });
      });
    }, DEBOUNCE_MS);
    return (): void => {
      clearTimeout(timer);
    };
  }, [
    notifications,
    permission,
    checkInReminders,
    expiryReminders,
    inspectionReminders,
    packingReminders,
  ]);
}
