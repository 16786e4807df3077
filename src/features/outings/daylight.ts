import { getPosition, getTimes } from 'suncalc';

import type { CalendarDate } from '@/lib/calendarDate';
import { clampNumber } from '@/lib/numbers';
import { composeInstant, splitInstant } from '@/lib/zonedTime';

import type { Summit } from './types';

type Location = Pick<Summit, 'lat' | 'lng' | 'timeZone'>;

const MS_PER_HOUR = 3_600_000;
/** Solar altitudes in degrees: the end of civil twilight, and full daylight. */
const DARK_ALTITUDE = -6;
const BRIGHT_ALTITUDE = 2;

/** Times are HH:mm on the summit's clock, and null on a day without that event. */
export interface Daylight {
  sunrise: string | null;
  sunset: string | null;
  isPolarNight: boolean;
}

/** Uses the horizon at sea level: a summit sees the sun longer, but the way down does not. */
export function getDaylight({ lat, lng, timeZone }: Location, day: CalendarDate): Daylight {
  const times = getTimes(new Date(composeInstant(day, '12:00', timeZone)), lat, lng);
  return {
    sunrise: times.sunrise && splitInstant(times.sunrise, timeZone).time,
    sunset: times.sunset && splitInstant(times.sunset, timeZone).time,
    isPolarNight: times.alwaysDown === true,
  };
}

/** Reports whether the sun is below the horizon at `instant`. */
export function isDarkAt({ lat, lng }: Location, instant: Date): boolean {
  const { sunrise, sunset, alwaysDown } = getTimes(instant, lat, lng);
  return (
    alwaysDown === true ||
    (sunrise !== null && instant < sunrise) ||
    (sunset !== null && instant > sunset)
  );
}

/** Returns the brightness, from 0 to 1, at each half hour from 00:00 to 24:00 of `day`. */
export function sampleBrightness({ lat, lng, timeZone }: Location, day: CalendarDate): number[] {
  // Counting from noon keeps the daytime on the clock when daylight saving changes at night.
  const noonMs = Date.parse(composeInstant(day, '12:00', timeZone));
  return Array.from({ length: 49 }, (_, index) => {
    const { altitude } = getPosition(new Date(noonMs + (index / 2 - 12) * MS_PER_HOUR), lat, lng);
    return clampNumber((altitude - DARK_ALTITUDE) / (BRIGHT_ALTITUDE - DARK_ALTITUDE), 0, 1);
  });
}

/** Returns "08:48 to 16:12", or what stands for it in the polar regions. */
export function formatDaylight({ sunrise, sunset, isPolarNight }: Daylight): string {
  if (sunrise && sunset) return `${sunrise} to ${sunset}`;
  if (sunrise) return `From ${sunrise}`;
  if (sunset) return `Until ${sunset}`;
  return isPolarNight ? 'Polar night' : 'Midnight sun';
}
