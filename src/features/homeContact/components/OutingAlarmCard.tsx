import { useState, type ReactElement } from 'react';

import type { Outing } from '@/features/outings';
import { useNow } from '@/lib/clock';

import { isAwaitingCheckIn } from '../formatters';
import type { AlarmAction } from '../types';
import { useAlarm } from '../useAlarm';
import { AlarmCard } from './AlarmCard';

/** Shows from the outing's start, while the user's or a partner's alarm awaits a check-in. */
export function OutingAlarmCard({ outing }: { outing: Outing }): ReactElement | null {
  const alarm = useAlarm(outing.id);
  const hasStarted = useNow() >= new Date(outing.startAt);
  const [action, setAction] = useState<AlarmAction>();
  const isNeeded = hasStarted && (isAwaitingCheckIn(alarm.plan) || alarm.hasPartnerAlarm);
  if (!isNeeded && !action) return null;
  return (
    <AlarmCard
      outing={outing}
      alarm={isAwaitingCheckIn(alarm.plan) ? alarm : { ...alarm, plan: undefined }}
      action={action}
      onActionChange={setAction}
    />
  );
}
