import { countDaysBetween, formatDate, type CalendarDate } from '@/lib/calendarDate';

import { findGearType } from './catalog/gearTypes';
import type { GearItem } from './types';

const EXPIRES_SOON_DAY_COUNT = 60;

export interface GearWarning {
  kind: 'retire' | 'expired' | 'expiresBeforeOutingEnds' | 'expiresSoon';
  label: string;
  tone: 'danger' | 'warning';
}

export interface WarningDates {
  today: CalendarDate;
  /** The last day of the outing. Omit it for the inventory, which flags expiry within 60 days. */
  lastDay?: CalendarDate;
}

/** Returns the most serious warning for `item`, or null. An item is valid through `expiresOn`. */
export function getGearWarning(
  { condition, expiresOn }: Pick<GearItem, 'condition' | 'expiresOn'>,
  { today, lastDay }: WarningDates,
): GearWarning | null {
  if (condition === 'retire') return { kind: 'retire', label: 'Marked retire', tone: 'danger' };
  if (expiresOn === null) return null;
  if (expiresOn < today) {
    return { kind: 'expired', label: `Expired ${formatDate(expiresOn, today)}`, tone: 'danger' };
  }
  if (lastDay !== undefined) {
    if (expiresOn >= lastDay) return null;
    const label = `Expires ${formatDate(expiresOn, today)}, before this outing ends`;
    return { kind: 'expiresBeforeOutingEnds', label, tone: 'warning' };
  }
  const dayCount = countDaysBetween(today, expiresOn);
  if (dayCount > EXPIRES_SOON_DAY_COUNT) return null;
  return { kind: 'expiresSoon', label: `Expires ${formatDaysAhead(dayCount)}`, tone: 'warning' };
}

function formatDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Reports whether `item` is of a type with an age limit, and has no expiry date. */
export function isAgeUnknown(item: Pick<GearItem, 'gearType' | 'expiresOn'>): boolean {
  return item.expiresOn === null && Boolean(findGearType(item.gearType)?.maxLifetimeYears);
}
