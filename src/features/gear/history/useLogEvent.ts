import { LimitError } from '@/api/errors';
import type { CalendarDate } from '@/lib/calendarDate';
import { useWriteQueue } from '@/sync';

import { createGearEvent } from '../events';
import { GEAR_LIMITS, HISTORY_FULL_MESSAGE } from '../limits';
import type { GearEventKind, GearItem } from '../types';
import { addGearEventWrite } from '../writes';

interface EventFields {
  kind: GearEventKind;
  occurredOn: CalendarDate;
  note: string;
}

/** Returns a function that queues an event. It rejects when the item's history is full. */
export function useLogEvent(): (item: GearItem, fields: EventFields) => Promise<void> {
  const queue = useWriteQueue();
  return async (item, { kind, occurredOn, note }) => {
    if ((item.events?.length ?? 0) >= GEAR_LIMITS.eventCount) {
      throw new LimitError(HISTORY_FULL_MESSAGE);
    }
    const event = createGearEvent(item, kind, occurredOn, note);
    await queue.enqueue(addGearEventWrite, { id: item.id, name: item.name, event });
  };
}
