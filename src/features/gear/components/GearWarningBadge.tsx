import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';

import type { GearWarning } from '../warnings';

export function GearWarningBadge({ warning }: { warning: GearWarning }): ReactElement {
  const icon = warning.tone === 'danger' ? 'warning' : 'time';
  return <Badge label={warning.label} tone={warning.tone} icon={icon} />;
}
