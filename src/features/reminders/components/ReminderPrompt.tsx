import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';

import { EXPIRY_LEAD_DAY_COUNT } from '../schedule';
import { useReminderSettings, type ReminderKind } from '../useReminderSettings';

const MESSAGES: Record<ReminderKind, string> = {
  expiry: `Get a reminder ${EXPIRY_LEAD_DAY_COUNT} days before an item expires.`,
  inspection: 'Get a reminder to inspect once a year.',
  packing: 'Get a reminder two days before you leave if anything is not packed.',
};

interface ReminderPromptProps {
  kind?: ReminderKind;
  style?: StyleProp<ViewStyle>;
}

/** Asks for the notification permission. Renders nothing once the user has answered the system. */
export function ReminderPrompt({
  kind = 'packing',
  style,
}: ReminderPromptProps): ReactElement | null {
  const { permission, isEnabled, setEnabled } = useReminderSettings();
  if (permission !== 'undetermined' || !isEnabled[kind]) return null;
  return (
    <Notice
      icon="notifications-outline"
      message={MESSAGES[kind]}
      actionLabel="Remind me"
      onAction={() => setEnabled(kind, true)}
      style={style}
    />
  );
}
