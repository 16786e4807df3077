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

type EventFields = Pick<
  GearItem,
  'condition' | 'events' | 'needsInspection' | 'overriddenCondition'
>;

/**
 * Sets the fields that follow from the item's `events`, as the server does. It returns `item`
 * itself when they are right already.
 */
export function applyEventEffects<Item extends EventFields>(item: Item): Item {
  const ownCondition = item.overriddenCondition ?? item.condition;
  const hasFailed = hasFailedInspection(item.events);
  const effects = {
    condition: hasFailed ? 'retire' : ownCondition,
    overriddenCondition: hasFailed ? ownCondition : undefined,
    needsInspection: listOpenIncidents(item.events).length > 0 || undefined,
  };
  const isCurrent =
    effects.condition === item.condition &&
    effects.overriddenCondition === item.overriddenCondition &&
    effects.needsInspection === item.needsInspection;
  return isCurrent ? item : { ...item, ...effects };
}
