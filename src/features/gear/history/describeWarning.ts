import { formatDate, type CalendarDate } from '@/lib/calendarDate';

import { listOpenIncidents } from '../incidents';
import type { GearEvent, GearItem } from '../types';
import type { GearWarning } from '../warnings';

function findLatest(events: readonly GearEvent[]): GearEvent | undefined {
  return [...events].sort((first, second) => (first.occurredOn < second.occurredOn ? 1 : -1))[0];
}

function describeIncident({ kind, occurredOn }: GearEvent, today: CalendarDate): string {
  const date = formatDate(occurredOn, today);
  if (kind === 'fall') return `It held a hard fall on ${date}.`;
  return kind === 'damage' ? `It was damaged on ${date}.` : `It was flagged on ${date}.`;
}

/** Returns the cause of `warning`, or what to do about it, for the item's owner. */
export function describeWarning(
  { events = [] }: GearItem,
  warning: GearWarning,
  today: CalendarDate,
): string | undefined {
  if (warning.kind === 'inspect') {
    const incident = findLatest(listOpenIncidents(events));
    return incident && describeIncident(incident, today);
  }
  if (warning.kind === 'retire') {
    const failure = findLatest(events.filter(({ kind }) => kind === 'inspection_failed'));
    return failure
      ? `It failed an inspection on ${formatDate(failure.occurredOn, today)}.`
      : 'Don’t use it any more.';
  }
  return warning.kind === 'expired'
    ? 'Replace it. An inspection can’t extend its life.'
    : 'Plan to replace it.';
}
