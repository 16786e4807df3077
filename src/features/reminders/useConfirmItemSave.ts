import { showToast } from '@/components/ui';
import { getRetirement, type NewGearItem } from '@/features/gear';
import { countDaysBetween, getToday } from '@/lib/calendarDate';

import { EXPIRY_LEAD_DAY_COUNT } from './schedule';
import { useReminderSettings } from './useReminderSettings';

/**
 * Returns a function that confirms a saved item in a toast, since a search or filter may hide its
 * row. An item with a retirement date is the moment to offer reminders.
 */
export function useConfirmItemSave(): (item: Omit<NewGearItem, 'id'>) => void {
  const { permission, isEnabled, setEnabled } = useReminderSettings();
  return (item) => {
    const retiresOn = getRetirement(item)?.date;
    const canRemind =
      retiresOn !== undefined && countDaysBetween(getToday(), retiresOn) > EXPIRY_LEAD_DAY_COUNT;
    if (permission !== 'undetermined' || !isEnabled.expiry || !canRemind) {
      showToast({ message: `Saved ${item.name}` });
      return;
    }
    showToast({
      message: `Saved ${item.name}. Want a reminder ${EXPIRY_LEAD_DAY_COUNT} days before it expires?`,
      actionLabel: 'Remind me',
      durationMs: 8_000,
      onAction: () => setEnabled('expiry', true),
    });
  };
}
