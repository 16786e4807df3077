import { addCalendarDays, isCalendarDate } from '@/lib/calendarDate';
import { normalizeSearchText } from '@/lib/text';

import type { CellProblem, DateOrder } from './types';
import { isBlankCell } from './words';

/** The start of each month's name in English, German, French, Italian and Spanish. */
const MONTH_PATTERNS = [
  /^(jan|gen|ene)/,
  /^(feb|fev)/,
  /^(mar|mrz|maer)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const NO_EXPIRY_PATTERN = /^(never|no|unlimited|nie|keine?|unbegrenzt|jamais|illimite|mai|nunca)$/i;
const TIME_PATTERN = /[t,\s]+\d{1,2}:\d\d.*$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})\s*([./-])\s*(\d{1,2})\s*[./-]\s*(\d{4}|\d\d)$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MIN_YEAR = 1950;
const MAX_YEAR = 2150;

function normalizeDateText(cell: string): string {
  return normalizeSearchText(cell).replace(TIME_PATTERN, '');
}

/** Returns the order that a day above 12 proves, unless the column proves both or neither. */
export function detectDateOrder(cells: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = NUMERIC_DATE_PATTERN.exec(normalizeDateText(cell)) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('dmy');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Reads an expiry date as YYYY-MM-DD. A month or a year alone means its last day. */
export function readDateCell(
  cell: string,
  order: DateOrder | undefined,
): string | null | CellProblem {
  if (isBlankCell(cell) || NO_EXPIRY_PATTERN.test(cell)) return null;
  const text = normalizeDateText(cell);
  const [, first, separator, second, year] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (year === undefined) return readUnambiguousDate(text) ?? createProblem(cell);

  const dayFirstDate = buildDate(year, second, first);
  const monthFirstDate = buildDate(year, first, second);
  if (!dayFirstDate || !monthFirstDate || dayFirstDate === monthFirstDate) {
    return dayFirstDate ?? monthFirstDate ?? createProblem(cell);
  }
  // Every locale that writes dates with points puts the day first.
  const knownOrder = order ?? (separator === '.' ? 'dmy' : undefined);
  if (knownOrder) return knownOrder === 'dmy' ? dayFirstDate : monthFirstDate;
  return { problem: `${cell} could be read day first or month first.`, missingOption: 'dateOrder' };
}

function createProblem(cell: string): CellProblem {
  return { problem: `“${cell}” is not a date. Write it like 2031-05-31.` };
}

function readUnambiguousDate(text: string): string | undefined {
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const words = text.match(/[a-z]{3,}/g) ?? [];
  if (words.length > 0) return readDateWithMonthName(words, numbers);
  if (numbers.length > 3 || /[a-z]/.test(text)) return undefined;

  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (/^[3-7]\d{4}$/.test(text)) return addCalendarDays(SPREADSHEET_EPOCH, Number(text));
  if (first.length === 4) return buildDate(first, second ?? '12', third);
  if (third?.length === 4 && Number(first) > 12) return buildDate(third, second, first);
  return second?.length === 4 && !third ? buildDate(second, first) : undefined;
}

function readDateWithMonthName(words: string[], numbers: string[]): string | undefined {
  // The last match is the month: a weekday such as "mardi" comes before it.
  const month = words
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast((monthNumber) => monthNumber > 0);
  const [first = '', second] = numbers;
  if (month === undefined || numbers.length > 2) return undefined;
  if (first.length === 4) return buildDate(first, String(month), second);
  return second === undefined ? undefined : buildDate(second, String(month), first);
}

/** Without `day`, gives the last day of the month. A two-digit year is in this century. */
function buildDate(yearText: string, month = '', day?: string): string | undefined {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  if (year < MIN_YEAR || year > MAX_YEAR) return undefined;
  return (day === undefined ? ['31', '30', '29', '28'] : [day])
    .map((dayText) => [year, month.padStart(2, '0'), dayText.padStart(2, '0')].join('-'))
    .find(isCalendarDate);
}
