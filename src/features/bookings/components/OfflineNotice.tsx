import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/sync';

export function OfflineNotice(): ReactElement | null {
  return useIsOnline() ? null : (
    <Notice
      icon="cloud-offline-outline"
      tone="neutral"
      title="You’re offline."
      message="Booking, paying and cancelling need a connection."
    />
  );
}
