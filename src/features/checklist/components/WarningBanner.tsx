import type { ReactElement } from 'react';

import { Notice, useIsCompact } from '@/components/ui';

import { describeWarning, formatAttentionCount } from '../formatters';
import type { ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';

interface WarningBannerProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
}

/** Names the only warning of a planned outing or counts them all, and opens their list. */
export function WarningBanner({ plan, openSheet }: WarningBannerProps): ReactElement | null {
  const isCompact = useIsCompact();
  const [firstWarning] = plan.warnings;
  if (plan.isReadOnly || !firstWarning) return null;
  const warningCount = plan.warnings.length;
  const isNamed = warningCount === 1 && !isCompact;
  return (
    <Notice
      tone="danger"
      title={isNamed ? describeWarning(firstWarning) : formatAttentionCount(warningCount)}
      onPress={() => openSheet({ name: 'warnings' })}
      testID="warning-banner"
    />
  );
}
