import type { CalendarDate } from '@/lib/calendarDate';

/** Mammut's lifetimes for slings, by frequency of use. */
export const SLING_USAGES = {
  never: { label: 'Never used', lifetimeYears: 10 },
  rarely: { label: 'Rarely', lifetimeYears: 7 },
  monthly: { label: 'Monthly', lifetimeYears: 5 },
  severalTimesMonthly: { label: 'Several times a month', lifetimeYears: 3 },
  weekly: { label: 'Weekly', lifetimeYears: 1 },
} as const;

export type SlingUsage = keyof typeof SLING_USAGES;

/**
 * Returns the date `lifetimeYears` after the first day of `month` (1 to 12) in `year`. A label gives
 * no day, and the first is the only one that cannot overstate the lifetime.
 */
export function getExpiryDate(year: number, month: number, lifetimeYears: number): CalendarDate {
  return `${year + lifetimeYears}-${String(month).padStart(2, '0')}-01`;
}
