import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/query';
import { MenuSheet } from '@/components/ui';
import { useNow } from '@/lib/clock';
import { formatCount } from '@/lib/text';
import { useWriteQueue } from '@/sync';

import { formatAlarmTime } from '../formatters';
import type { SafetyPlan } from '../types';
import { extendAlarmWrite } from '../writes';

const HOUR_COUNTS = [1, 2, 4, 12, 24];
const MS_PER_HOUR = 60 * 60 * 1000;

interface ExtendMenuProps {
  plan: SafetyPlan;
  unsentAlarmAt: string | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function ExtendMenu({
  plan,
  unsentAlarmAt,
  isOpen,
  onClose,
}: ExtendMenuProps): ReactElement {
  const queue = useWriteQueue();
  const now = useNow();
  const { outingId, summitName, timeZone } = plan;
  const baseMs = Math.max(Date.parse(unsentAlarmAt ?? plan.alarmAt), now.getTime());
  return (
    <MenuSheet
      title="Extend by"
      subtitle={summitName}
      isOpen={isOpen}
      onClose={onClose}
      actions={HOUR_COUNTS.map((hourCount) => {
        const alarmAt = new Date(baseMs + hourCount * MS_PER_HOUR).toISOString();
        return {
          label: formatCount(hourCount, 'hour', 'hours'),
          description: `Alarm ${formatAlarmTime(alarmAt, timeZone, now)}`,
          icon: 'time-outline',
          onPress: () =>
            queue.submit(extendAlarmWrite, { outingId, summitName, alarmAt }).catch(showErrorToast),
        };
      })}
    />
  );
}
