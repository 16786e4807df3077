import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { formatWeekdayDate, getToday, type CalendarDate } from './calendarDate';

export interface ZonedDateTime {
  date: CalendarDate;
  /** HH:mm on a 24-hour clock. */
  time: string;
}

/** For zones that were named after Android 7's data, an older zone with the same clock. */
const EQUIVALENT_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Argentina/Ushuaia',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const resolvedZones = new Map<string, string | undefined>();

/** Returns `timeZone` or its equivalent if the device knows it, else undefined for its own zone. */
function resolveTimeZone(timeZone: string): string | undefined {
  if (!resolvedZones.has(timeZone)) {
    const knownZone = [timeZone, EQUIVALENT_ZONES[timeZone]].find(
      (zone) => zone !== undefined && !Number.isNaN(tzOffset(zone, new Date())),
    );
    resolvedZones.set(timeZone, knownZone);
  }
  return resolvedZones.get(timeZone);
}

/** Returns the wall-clock date and time of `instant` in the IANA zone `timeZone`. */
export function splitInstant(instant: string | Date, timeZone: string): ZonedDateTime {
  const knownZone = resolveTimeZone(timeZone);
  const deviceDate = new Date(instant);
  const zonedDate = knownZone ? new TZDate(deviceDate.getTime(), knownZone) : deviceDate;
  return { date: format(zonedDate, 'yyyy-MM-dd'), time: format(zonedDate, 'HH:mm') };
}

/**
 * Returns the RFC 3339 instant at which clocks in `timeZone` show `date` and `time`.
 * A time that a daylight saving change skips moves forward by the length of the gap.
 */
export function composeInstant(date: CalendarDate, time: string, timeZone: string): string {
  const knownZone = resolveTimeZone(timeZone);
  if (!knownZone) return new Date(`${date}T${time}:00`).toISOString();
  const wallClock = new Date(`${date}T${time}:00Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    knownZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

/** Returns "Sat 17 Jul · 04:30" in `timeZone`. */
export function formatInstant(
  instant: string | Date,
  timeZone: string,
  today: CalendarDate = getToday(),
): string {
  const { date, time } = splitInstant(instant, timeZone);
  return `${formatWeekdayDate(date, today)} · ${time}`;
}

/** Returns "09:12" in the device's time zone. */
export function formatLocalTime(instant: string | Date): string {
  return format(new Date(instant), 'HH:mm');
}
