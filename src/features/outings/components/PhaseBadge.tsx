import type { ReactElement } from 'react';

import { Badge } from '@/components/ui';
import { formatRelativeDate } from '@/lib/relativeTime';

import { getFirstDay, getPhase, getSummitToday } from '../schedule';
import type { Outing } from '../types';

export const PHASE_LABELS = {
  inProgress: 'In progress',
  ended: 'Ended',
  completed: 'Completed',
  cancelled: 'Cancelled',
} as const;

const PHASE_TONES = {
  inProgress: 'success',
  ended: 'neutral',
  completed: 'success',
  cancelled: 'danger',
} as const;

/** Shows how soon an outing starts, or what became of it. */
export function PhaseBadge({ outing, now }: { outing: Outing; now: Date }): ReactElement {
  const phase = getPhase(outing, now);
  if (phase === 'upcoming') {
    const label = formatRelativeDate(getFirstDay(outing), getSummitToday(outing, now));
    return <Badge label={label} tone="accent" />;
  }
  return <Badge label={PHASE_LABELS[phase]} tone={PHASE_TONES[phase]} />;
}
