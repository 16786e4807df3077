import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';

import type { ChecklistPlan } from '../plan';
import type { OpenSheet } from '../types';
import { describeWarnings, formatAttentionCount } from '../formatters';

interface WarningBannerProps {
  plan: ChecklistPlan;
  openSheet: OpenSheet;
}

/** Counts the warnings of a planned outing, and opens their list. */
export function WarningBanner({ plan, openSheet }: WarningBannerProps): ReactElement | null {
  if (plan.isReadOnly || plan.warnings.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={formatAttentionCount(plan.warnings.length)}
      message={describeWarnings(plan.warnings)}
      onPress={() => openSheet({ name: 'warnings' })}
    />
  );
}
