import { AGE_LIMITS } from '@/api/ageLimits';
import { addCalendarYears, type CalendarDate } from '@/lib/calendarDate';

import type { GearItem, UsageFrequency } from './types';

export type AgeFields = Pick<
  GearItem,
  'gearType' | 'expiresOn' | 'manufacturedOn' | 'firstUsedOn' | 'usageFrequency'
>;

/**
 * The last day of use, and the rule that gave it. `firstUse` is only an upper bound: it stands in
 * for `manufacture`, because gear is made before it is used.
 */
export type Retirement =
  | { rule: 'typed'; date: CalendarDate }
  | { rule: 'manufacture' | 'usage' | 'firstUse'; date: CalendarDate; yearCount: number };

export interface AgeLimits {
  /** Undefined for gear with no age limit, such as metal. */
  yearsFromManufacture: number | undefined;
  yearsFromFirstUse: Record<UsageFrequency, number> | undefined;
}

const manufactureLimits = new Map<string | null, number>(
  Object.entries(AGE_LIMITS.yearsFromManufacture),
);
const usageLimits = new Map<string | null, Record<UsageFrequency, number>>(
  Object.entries(AGE_LIMITS.yearsFromFirstUse),
);

export function getAgeLimits(gearType: string | null): AgeLimits {
  return {
    yearsFromManufacture: manufactureLimits.get(gearType),
    yearsFromFirstUse: usageLimits.get(gearType),
  };
}

function applyLimit(
  rule: Exclude<Retirement['rule'], 'typed'>,
  startDate: CalendarDate | null | undefined,
  yearCount: number | undefined,
): Retirement | null {
  if (!startDate || yearCount === undefined) return null;
  return { rule, date: addCalendarYears(startDate, yearCount), yearCount };
}

/** Returns the earliest retirement date of `item`, or null when no rule gives one. */
export function getRetirement(item: AgeFields): Retirement | null {
  const { yearsFromManufacture, yearsFromFirstUse } = getAgeLimits(item.gearType);
  const usageYearCount = item.usageFrequency ? yearsFromFirstUse?.[item.usageFrequency] : undefined;
  const candidates: (Retirement | null)[] = [
    item.expiresOn ? { rule: 'typed', date: item.expiresOn } : null,
    applyLimit('manufacture', item.manufacturedOn, yearsFromManufacture),
    applyLimit('usage', item.firstUsedOn, usageYearCount),
    applyLimit('firstUse', item.firstUsedOn, yearsFromManufacture),
  ];
  return candidates.reduce((earliest, candidate) =>
    candidate && (!earliest || candidate.date < earliest.date) ? candidate : earliest,
  );
}
