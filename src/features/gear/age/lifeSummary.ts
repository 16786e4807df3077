import { countDaysBetween, formatDate, type CalendarDate } from '@/lib/calendarDate';
import { formatCount } from '@/lib/text';

import { findGearType } from '../catalog/gearTypes';
import { USAGE_FREQUENCY_LABELS } from '../labels';
import { getAgeLimits, getRetirement, type AgeFields, type Retirement } from '../retirement';
import type { TypeFields } from '../typeQuestion';
import { isAgeUnknown } from '../warnings';
import { formatMonth, formatMonthsBetween } from './months';

const MAKER_NOTE = 'The maker’s instructions come first.';

export interface LifeSummary {
  title: string;
  /** The rule that applied, or what is missing to apply one. */
  explanation: string;
  /** Undefined once the date has passed, and while the age is unknown. */
  remainingText?: string;
  /** The share of its life that the item has used, from 0 to 1, when the start is known. */
  elapsedFraction?: number;
}

/** Describes the retirement date of `item`. Returns null for gear whose age does not matter. */
export function summarizeLife(
  item: AgeFields & TypeFields,
  today: CalendarDate,
): LifeSummary | null {
  const retirement = getRetirement(item);
  if (!retirement) return summarizeMissingDate(item);
  const isExpired = retirement.date < today;
  const dateText =
    retirement.rule !== 'typed' && retirement.date.endsWith('-01')
      ? formatMonth(retirement.date)
      : formatDate(retirement.date, today);
  const explanation = describeRule(item, retirement);
  if (isExpired) return { title: `Expired ${dateText}`, explanation, elapsedFraction: 1 };
  if (isAgeUnknown(item)) return { title: 'Age unknown', explanation };

  const startDate = retirement.rule === 'usage' ? item.firstUsedOn : item.manufacturedOn;
  const dayCount = countDaysBetween(today, retirement.date);
  const duration = formatMonthsBetween(today, retirement.date) || formatCount(dayCount, 'day');
  return {
    title: `Retire by ${dateText}`,
    explanation,
    remainingText: dayCount === 0 ? 'Last day' : `${duration} left`,
    elapsedFraction: startDate
      ? 1 - dayCount / countDaysBetween(startDate, retirement.date)
      : undefined,
  };
}

function describeRule(item: AgeFields, retirement: Retirement): string {
  if (retirement.rule === 'typed') return 'The expiry date that you entered.';
  const years = formatCount(retirement.yearCount, 'year');
  if (retirement.rule === 'firstUse') {
    return `It lasts ${years} from manufacture, so until ${formatMonth(retirement.date)} at the latest. Add the month on its label.`;
  }
  if (retirement.rule === 'usage' && item.usageFrequency) {
    const usage = USAGE_FREQUENCY_LABELS[item.usageFrequency].toLowerCase();
    return `${years} from first use when used ${usage}. ${MAKER_NOTE}`;
  }
  const isUsageMissing =
    getAgeLimits(item.gearType).yearsFromFirstUse && !(item.firstUsedOn && item.usageFrequency);
  return isUsageMissing
    ? `${years} from manufacture if never used. Use shortens that, so add when it was first used, and how often.`
    : `${years} from manufacture. ${MAKER_NOTE}`;
}

function summarizeMissingDate(item: AgeFields & TypeFields): LifeSummary | null {
  const { yearsFromManufacture } = getAgeLimits(item.gearType);
  if (isAgeUnknown(item)) {
    const explanation = yearsFromManufacture
      ? `It lasts ${yearsFromManufacture} years from manufacture at most. Add the month on its label.`
      : 'Its age limit depends on its type, which is not set.';
    return { title: 'Age unknown', explanation };
  }
  if (!findGearType(item.gearType)?.isLoadBearing) return null;
  return {
    title: 'No age limit for metal',
    explanation: `Textile and plastic parts do age: if it has any, enter an expiry date. ${MAKER_NOTE}`,
  };
}
