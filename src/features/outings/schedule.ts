import { formatWeekdayDate, type CalendarDate } from '@/lib/calendarDate';
import { memoizeByIdentity } from '@/lib/memoize';
import { composeInstant, formatInstant, formatLocalTime, splitInstant } from '@/lib/zonedTime';

import type { Outing } from './types';

type Schedule = Pick<Outing, 'startAt' | 'endsOn' | 'summit'>;

/** `ended` is a planned outing after its last day, which awaits "Mark completed". */
export type OutingPhase = 'upcoming' | 'inProgress' | 'ended' | 'completed' | 'cancelled';

/** Returns the day of `startAt` in the summit's time zone. Memoized, because `Intl` is slow. */
export const getFirstDay = memoizeByIdentity(
  (outing: Schedule): CalendarDate => splitInstant(outing.startAt, outing.summit.timeZone).date,
);

/** Returns the outing's last day in the summit's time zone. */
export function getLastDay(outing: Schedule): CalendarDate {
  return outing.endsOn ?? getFirstDay(outing);
}

/** Returns the instant of `expectedReturnTime` on the last day, or null if it is not set. */
export function getExpectedReturnAt(outing: Outing): Date | null {
  const { expectedReturnTime, summit } = outing;
  if (expectedReturnTime === null) return null;
  return new Date(composeInstant(getLastDay(outing), expectedReturnTime, summit.timeZone));
}

/** Returns the day of `now` in the summit's time zone. */
export function getSummitToday(outing: Schedule, now: Date): CalendarDate {
  return splitInstant(now, outing.summit.timeZone).date;
}

export function getPhase(outing: Outing, now: Date): OutingPhase {
  if (outing.status !== 'planned') return outing.status;
  if (now < new Date(outing.startAt)) return 'upcoming';
  return getSummitToday(outing, now) <= getLastDay(outing) ? 'inProgress' : 'ended';
}

/** Reports whether the outing is planned and not past its last day. */
export function isUpcoming(outing: Outing, now: Date): boolean {
  const phase = getPhase(outing, now);
  return phase === 'upcoming' || phase === 'inProgress';
}

export function compareByStart(first: Outing, second: Outing): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Returns "Sat 17 Jul · 04:30" on the summit's clock. */
export function formatStart(outing: Schedule): string {
  return formatInstant(outing.startAt, outing.summit.timeZone);
}

function joinSchedule(outing: Schedule, timeSuffix: string): string {
  const { date, time } = splitInstant(outing.startAt, outing.summit.timeZone);
  const start = `${formatWeekdayDate(date)}, ${time}${timeSuffix}`;
  const lastDay = getLastDay(outing);
  return lastDay === date ? start : `${start}, until ${formatWeekdayDate(lastDay)}`;
}

/** Returns "Sat 17 Jul, 04:30 local time", followed by ", until Sun 18 Jul" for several days. */
export function formatSchedule(outing: Schedule): string {
  return joinSchedule(outing, ' local time');
}

/** Like `formatSchedule`, without "local time" when the phone's clock is the summit's. */
export function formatScheduleForDevice(outing: Schedule): string {
  const { time } = splitInstant(outing.startAt, outing.summit.timeZone);
  return time === formatLocalTime(outing.startAt)
    ? joinSchedule(outing, '')
    : formatSchedule(outing);
}
