import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { showErrorToast } from '@/components/query';
import { Badge, Button, IconTile, ListRow } from '@/components/ui';
import { useServices, type NotificationPermission } from '@/services';

const SUBTITLES: Record<NotificationPermission, string> = {
  granted: 'For news that arrives while Firnline is open',
  undetermined: 'See news as it arrives',
  denied: 'Switched off in your phone’s settings',
};

/** Shows the system's notification permission, and the way to grant it. */
export function AlertPermissionRow(): ReactElement {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    // Stale at once, so that a return from the system settings reads it again.
    staleTime: 0,
  });

  async function grantPermission(): Promise<void> {
    if (permission === 'denied') await Linking.openSettings();
    else await notifications.requestPermission();
    await refetch();
  }

  const isGranted = permission === 'granted';
  return (
    <ListRow
      title="Alerts"
      subtitle={permission && SUBTITLES[permission]}
      leading={<IconTile icon="notifications-outline" size={34} />}
      trailing={isGranted && <Badge label="On" tone="success" />}
      action={
        permission &&
        !isGranted && (
          <Button
            label={permission === 'denied' ? 'Settings' : 'Allow'}
            accessibilityLabel={permission === 'denied' ? 'Open phone settings' : 'Allow alerts'}
            size="small"
            variant="secondary"
            onPress={() => grantPermission().catch(showErrorToast)}
          />
        )
      }
    />
  );
}
