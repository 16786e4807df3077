import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow, SwitchRow } from '@/components/ui';

import { EXPIRY_LEAD_DAY_COUNT } from '../schedule';
import { useReminderSettings, type ReminderKind } from '../useReminderSettings';

const ROWS: { kind: ReminderKind; title: string; subtitle: string }[] = [
  {
    kind: 'expiry',
    title: 'Gear expiry',
    subtitle: `${EXPIRY_LEAD_DAY_COUNT} days before an item expires`,
  },
  {
    kind: 'inspection',
    title: 'Gear inspection',
    subtitle: 'Once a year, for gear that holds a fall',
  },
  {
    kind: 'packing',
    title: 'Packing',
    subtitle: 'Two days before an outing with unpacked items or warnings',
  },
];

/** The group of reminder switches in Settings. */
export function ReminderSettingsRows(): ReactElement {
  const { permission, isEnabled, setEnabled } = useReminderSettings();
  return (
    <ListGroup>
      {permission === 'denied' && (
        <ListRow
          title="Notifications are off for Firnline"
          subtitle="Allow them in your phone’s settings to get reminders."
          leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        />
      )}
      {ROWS.map(({ kind, title, subtitle }) => (
        <SwitchRow
          key={kind}
          title={title}
          subtitle={subtitle}
          value={permission === 'granted' && isEnabled[kind]}
          disabled={permission === 'denied'}
          onChange={(value) => void setEnabled(kind, value)}
        />
      ))}
    </ListGroup>
  );
}
