import type { ReactElement } from 'react';

import { Text } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatRelativeTime } from '@/lib/relativeTime';

/** Says how old the partners' data is. `updatedAt` is in epoch milliseconds. */
export function TeamGearAge({ updatedAt }: { updatedAt: number }): ReactElement {
  const age = formatRelativeTime(new Date(updatedAt), useNow());
  return (
    <Text variant="secondary" align="center">
      Updated {age.charAt(0).toLowerCase() + age.slice(1)}
    </Text>
  );
}
