import type { CalendarDate } from '@/lib/calendarDate';

import type { GearEvent, GearEventKind, GearItem } from './types';

/** The kinds of event after which an item needs an inspection. */
const INCIDENT_KINDS: readonly GearEventKind[] = ['fall', 'damage', 'inspection_requested'];

function isClearedBy(incident: GearEvent, event: GearEvent): boolean {
  if (event.kind !== 'inspection_passed') return false;
  if (event.occurredOn !== incident.occurredOn) return event.occurredOn > incident.occurredOn;
  return event.clearedEventIds?.includes(incident.id) ?? false;
}

/** Returns the incidents that no passed inspection follows. The order of `events` has no effect. */
export function listOpenIncidents(events: readonly GearEvent[] = []): GearEvent[] {
  return events.filter(
    (incident) =>
      INCIDENT_KINDS.includes(incident.kind) &&
      !events.some((event) => isClearedBy(incident, event)),
  );
}

export function hasFailedInspection(events: readonly GearEvent[] = []): boolean {
  return events.some(({ kind }) => kind === 'inspection_failed');
}

/** Returns the date of the latest passed inspection, if there is one. */
export function findLastInspectionDate(
  events: readonly GearEvent[] = [],
): CalendarDate | undefined {
  return events
    .filter(({ kind }) => kind === 'inspection_passed')
    .map(({ occurredOn }) => occurredOn)
    .sort()
    .at(-1);
}

/**
 * Sets `condition` and `needsInspection` from the item's `events`, as the server does. It returns
 * `item` itself when they are right already.
 */
export function applyEventEffects<
  Item extends Pick<GearItem, 'condition' | 'events' | 'needsInspection'>,
>(item: Item): Item {
  const condition = hasFailedInspection(item.events) ? 'retire' : item.condition;
  const needsInspection = listOpenIncidents(item.events).length > 0 || undefined;
  const isCurrent = condition === item.condition && needsInspection === item.needsInspection;
  return isCurrent ? item : { ...item, condition, needsInspection };
}
