import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '@/lib/calendarDate';

import { mergeDuplicateEvents } from '../events';
import { listOpenIncidents } from '../incidents';
import type { GearEvent, GearOuting } from '../types';

export type TimelineRow =
  | { kind: 'event'; id: string; date: CalendarDate; event: GearEvent }
  | { kind: 'outing'; id: string; date: CalendarDate; outing: GearOuting };

/**
 * Orders one day's rows: an inspection that cleared nothing, the outing, events, a clearing
 * inspection, the incidents that are still open, and a failed inspection.
 */
function getOrderInDay(row: TimelineRow, openIncidentIds: ReadonlySet<string>): number {
  if (row.kind === 'outing') return 1;
  if (openIncidentIds.has(row.id)) return 4;
  if (row.event.kind === 'inspection_passed') return row.event.clearedEventIds ? 3 : 0;
  return row.event.kind === 'inspection_failed' ? 5 : 2;
}

/** Returns `events` and `outings` as one list, latest first. */
export function buildTimeline(
  events: readonly GearEvent[],
  outings: readonly GearOuting[],
): TimelineRow[] {
  const rows = [
    ...mergeDuplicateEvents(events).map((event): TimelineRow => ({
      kind: 'event',
      id: event.id,
      date: event.occurredOn,
      event,
    })),
    ...outings.map((outing): TimelineRow => ({
      kind: 'outing',
      id: outing.id,
      date: outing.firstDay,
      outing,
    })),
  ];
  const openIncidentIds = new Set(listOpenIncidents(events).map(({ id }) => id));
  const getSortKey = (row: TimelineRow): string =>
    `${row.date} ${getOrderInDay(row, openIncidentIds)} ${row.id}`;
  return rows.sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

/** Counts the calendar days of `outings`. A day with two outings counts once. */
export function countDaysOut(outings: readonly GearOuting[]): number {
  const days = outings.flatMap(({ firstDay, lastDay }) =>
    Array.from({ length: countDaysBetween(firstDay, lastDay) + 1 }, (_, index) =>
      addCalendarDays(firstDay, index),
    ),
  );
  return new Set(days).size;
}

/** Returns "3 Jan", "21 to 22 Aug 2026" or "31 Jul to 2 Aug". */
export function formatOutingDays({ firstDay, lastDay }: GearOuting, today: CalendarDate): string {
  const end = formatDate(lastDay, today);
  if (firstDay === lastDay) return end;
  const isSameMonth = firstDay.slice(0, 7) === lastDay.slice(0, 7);
  return `${isSameMonth ? Number(firstDay.slice(8)) : formatDate(firstDay, lastDay)} to ${end}`;
}
