import { showToast } from '@/components/ui';
import { countDaysBetween, getToday, type CalendarDate } from '@/lib/calendarDate';

import { EXPIRY_LEAD_DAY_COUNT } from './schedule';
import { useReminderSettings } from './useReminderSettings';

/** Returns a function to call with saved fields. A new expiry date is the moment to ask. */
export function useOfferExpiryReminder(): (fields: { expiresOn?: CalendarDate | null }) => void {
  const { permission, isEnabled, setEnabled } = useReminderSettings();
  return ({ expiresOn }) => {
    if (permission !== 'undetermined' || !isEnabled.expiry || !expiresOn) return;
    if (countDaysBetween(getToday(), expiresOn) <= EXPIRY_LEAD_DAY_COUNT) return;
    showToast({
      message: `Want a reminder ${EXPIRY_LEAD_DAY_COUNT} days before it expires?`,
      actionLabel: 'Remind me',
      durationMs: 8_000,
      onAction: () => setEnabled('expiry', true),
    });
  };
}
