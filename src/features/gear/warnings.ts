import { countDaysBetween, formatDate, type CalendarDate } from '@/lib/calendarDate';

import { getAgeLimits, getRetirement, type AgeFields } from './retirement';
import { isTypeUnanswered, type TypeFields } from './typeQuestion';
import type { GearItem } from './types';

const EXPIRES_SOON_DAY_COUNT = 60;

export interface GearWarning {
  kind:
    | 'retire'
    | 'expired'
    | 'inspect'
    | 'expiresBeforeOutingEnds'
    | 'expiresSoon'
    | 'overdue'
    | 'lent';
  label: string;
  tone: 'danger' | 'warning';
}

/** An outing has both `firstDay` and `lastDay`. The inventory has neither. */
export interface WarningDates {
  today: CalendarDate;
  firstDay?: CalendarDate;
  lastDay?: CalendarDate;
}

/** An inventory item and a checklist's item both have these. Only the owner sees `lentTo`. */
export type WarningFields = AgeFields &
  Pick<GearItem, 'condition' | 'needsInspection' | 'lentTo' | 'lentUntil'>;

/** Returns the most serious warning for `item`, or null. */
export function getGearWarning(item: WarningFields, dates: WarningDates): GearWarning | null {
  if (item.condition === 'retire') {
    return { kind: 'retire', label: 'Marked retire', tone: 'danger' };
  }
  const ageWarning = getAgeWarning(item, dates);
  if (ageWarning?.kind === 'expired') return ageWarning;
  if (item.needsInspection) return { kind: 'inspect', label: 'Inspect before use', tone: 'danger' };
  return ageWarning ?? getLoanWarning(item, dates);
}

/** An item is valid through its retirement date. */
function getAgeWarning(item: AgeFields, { today, lastDay }: WarningDates): GearWarning | null {
  const retiresOn = getRetirement(item)?.date;
  if (retiresOn === undefined) return null;
  if (retiresOn < today) {
    return { kind: 'expired', label: `Expired ${formatDate(retiresOn, today)}`, tone: 'danger' };
  }
  if (lastDay !== undefined) {
    if (retiresOn >= lastDay) return null;
    const label = `Expires ${formatDate(retiresOn, today)}, before this outing ends`;
    return { kind: 'expiresBeforeOutingEnds', label, tone: 'warning' };
  }
  const dayCount = countDaysBetween(today, retiresOn);
  if (dayCount > EXPIRES_SOON_DAY_COUNT) return null;
  return { kind: 'expiresSoon', label: `Expires ${formatDaysAhead(dayCount)}`, tone: 'warning' };
}

/** An item is away through `lentUntil`, and after that until its owner marks it returned. */
export function getLoanWarning(
  { lentTo, lentUntil }: Pick<GearItem, 'lentTo' | 'lentUntil'>,
  { today, firstDay = today }: WarningDates,
): GearWarning | null {
  if (!lentUntil) return null;
  const loan = lentTo ? `Lent to ${lentTo}` : 'Lent out';
  const date = formatDate(lentUntil, today);
  if (lentUntil < today) {
    return { kind: 'overdue', label: `${loan}, was due ${date}`, tone: 'warning' };
  }
  if (lentUntil < firstDay) return null;
  return { kind: 'lent', label: `${loan} until ${date}`, tone: 'warning' };
}

function formatDaysAhead(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Reports whether `item` has, or may have, an age limit, and lacks the dates to apply it. */
export function isAgeUnknown(item: AgeFields & TypeFields): boolean {
  if (isTypeUnanswered(item)) return item.expiresOn === null;
  if (getAgeLimits(item.gearType).yearsFromManufacture === undefined) return false;
  const retirement = getRetirement(item);
  return retirement === null || (retirement.rule === 'firstUse' && !item.manufacturedOn);
}

/** Returns the remark for a listed item of unknown age, unless it has a warning or will be new. */
export function describeUnknownAge(
  item: AgeFields & TypeFields & { acquisition?: string },
  warning: GearWarning | null,
): string | undefined {
  return !warning && item.acquisition !== 'buy' && isAgeUnknown(item) ? 'Age unknown' : undefined;
}
