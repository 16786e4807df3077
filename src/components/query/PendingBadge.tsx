import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';

/** Marks a row that has changes the server has not acknowledged yet. */
export function PendingBadge(): ReactElement {
  return <Badge label="Pending" icon="cloud-upload-outline" />;
}
