import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/sync';

/** Says, while offline, that a write which is never queued needs a connection. */
export function ConnectionRequiredNotice({ action }: { action: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={`You need a connection to ${action}.`}
    />
  );
}
