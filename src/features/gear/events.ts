import type { CalendarDate } from '@/lib/calendarDate';
import { createId } from '@/lib/id';

import { listOpenIncidents } from './incidents';
import type { GearEvent, GearEventKind, GearItem } from './types';

/**
 * Returns a new event of `item`. A passed inspection names the open incidents of its own day,
 * because the date alone does not say which came first.
 */
export function createGearEvent(
  item: Pick<GearItem, 'events'>,
  kind: GearEventKind,
  occurredOn: CalendarDate,
  note = '',
): GearEvent {
  const event = { id: createId(), kind, occurredOn, ...(note !== '' && { note }) };
  if (kind !== 'inspection_passed') return event;
  const clearedEventIds = listOpenIncidents(item.events)
    .filter((incident) => incident.occurredOn === occurredOn)
    .map(({ id }) => id);
  return clearedEventIds.length > 0 ? { ...event, clearedEventIds } : event;
}

/** Returns `events` with new ids, for another item that shares their history. */
export function copyEvents(events: readonly GearEvent[]): GearEvent[] {
  const copyIdsById = new Map(events.map(({ id }) => [id, createId()]));
  return events.map(({ id, clearedEventIds, ...fields }) => ({
    ...fields,
    id: copyIdsById.get(id) ?? createId(),
    ...(clearedEventIds && {
      clearedEventIds: clearedEventIds.flatMap((clearedId) => copyIdsById.get(clearedId) ?? []),
    }),
  }));
}

/** Returns the events that report the same thing as `event`: debriefs of one outing, from several phones. */
export function listDuplicateEvents(events: readonly GearEvent[], event: GearEvent): GearEvent[] {
  return events.filter((other) => getReportKey(other) === getReportKey(event));
}

/** Returns the latest event of each set of duplicates, with the notes of all. */
export function mergeDuplicateEvents(events: readonly GearEvent[]): GearEvent[] {
  const mergedByKey = new Map<string, GearEvent>();
  for (const event of [...events].sort((first, second) =>
    first.occurredOn.localeCompare(second.occurredOn),
  )) {
    const key = getReportKey(event);
    const notes = new Set([mergedByKey.get(key)?.note, event.note].filter(Boolean));
    mergedByKey.set(key, { ...event, note: [...notes].join(' · ') });
  }
  return [...mergedByKey.values()];
}

function getReportKey({ id, kind, outingId }: GearEvent): string {
  return outingId === undefined ? id : `${outingId} ${kind}`;
}
