import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { formatLocalTime } from '@/lib/zonedTime';

import type { Quota } from '../types';

interface AvailabilityNoticeProps {
  isOnline: boolean;
  quota: Quota | undefined;
  onOpenEmergencyCard: () => void;
}

/** Explains why a question cannot be answered now. Renders nothing if it can. */
export function AvailabilityNotice({
  isOnline,
  quota,
  onOpenEmergencyCard,
}: AvailabilityNoticeProps): ReactElement | null {
  const action = { actionLabel: 'Emergency card', onAction: onOpenEmergencyCard };
  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message="Questions need a connection."
        {...action}
      />
    );
  }
  if (quota?.remainingCount !== 0) return null;
  return (
    <Notice
      icon="hourglass-outline"
      title="Daily limit reached"
      message={`Ask again at ${formatLocalTime(quota.resetsAt)}. Emergencies and first aid are always answered.`}
    />
  );
}
