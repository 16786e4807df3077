import { addCalendarDays, isCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { normalizeSearchText } from '@/lib/text';

import { MAX_VALUE_LENGTH } from './cells';
import type { CellProblem, DateOrder } from './types';
import { isEmptyCell } from './words';

/** Each month's names in English, German, French, Italian and Spanish. */
const MONTH_NAMES = [
  'january januar janner janvier gennaio enero',
  'february februar fevrier febbraio febrero',
  'march marz maerz mrz mars marzo',
  'april avril aprile abril',
  'may mai maggio mayo',
  'june juni juin giugno junio',
  'july juli juillet luglio julio',
  'august aout agosto',
  'september septembre settembre septiembre',
  'october oktober octobre ottobre octubre',
  'november novembre noviembre',
  'december dezember decembre dicembre diciembre',
];
const WEEKDAY_PATTERN =
  /^(\w+(day|tag|di)|mittwoch|dimanche|sabato|domenica|lunes|martes|miercoles|jueves|viernes|sabado|domingo|mon|tue|wed|thu|fri|sat|sun|del)$/;
const NO_DATE_PATTERN =
  /^(n[/.]?a\.?|none|null|never|no|not yet|unused|unlimited|nie|keine?|unbegrenzt|jamais|aucune?|illimitee?|mai|illimitata|nunca|ilimitada)$/;
const TIME_PATTERN = /[t,\s]+\d{1,2}:\d\d.*$/;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})\s*([./-])\s*(\d{1,2})\s*[./-]\s*(\d{4}|\d\d)$/;
/** Matches a year that a spreadsheet formatted as a number, such as "2,021" or "2021.0". */
const FORMATTED_YEAR_PATTERN = /^([12])[,.\s']?(\d{3})(?:[.,]0+)?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

/** A `deadline` given as a month or a year means its last day, and a `past` date its first. */
export type DateKind = 'deadline' | 'past';

interface DateContext {
  kind: DateKind;
  order: DateOrder | undefined;
  today: CalendarDate;
}

/** The year, month and day as written. */
type DateParts = [year: string, month?: string, day?: string];

function normalizeDateText(cell: string): string {
  return cell.length > MAX_VALUE_LENGTH ? '' : normalizeSearchText(cell).replace(TIME_PATTERN, '');
}

/** Returns the order that a day above 12 proves, unless `cells` prove both or neither. */
export function detectDateOrder(cells: string[]): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const cell of cells) {
    const [, first, , second] = NUMERIC_DATE_PATTERN.exec(normalizeDateText(cell)) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('dmy');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('mdy');
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Returns null for a cell that states no date, and undefined for one that cannot be read. */
export function readDateCell(
  cell: string,
  context: DateContext,
): CalendarDate | null | undefined | CellProblem {
  if (isEmptyCell(cell)) return null;
  const text = normalizeDateText(cell).replace(FORMATTED_YEAR_PATTERN, '$1$2');
  if (NO_DATE_PATTERN.test(text)) return null;
  const [, first, separator, second, year] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (year === undefined) {
    const parts = splitUnambiguousDate(text);
    return parts && rejectFutureDate(buildDate(parts, context), context);
  }

  const dayFirstDate = buildDate([year, second, first], context);
  const monthFirstDate = buildDate([year, first, second], context);
  if (!dayFirstDate || !monthFirstDate || dayFirstDate === monthFirstDate) {
    return rejectFutureDate(dayFirstDate ?? monthFirstDate, context);
  }
  // Every locale that writes dates with points puts the day first.
  const order = context.order ?? (separator === '.' ? 'dmy' : undefined);
  if (order) return rejectFutureDate(order === 'dmy' ? dayFirstDate : monthFirstDate, context);
  return { problem: `${cell} could be read day first or month first.`, missingAnswer: 'dateOrder' };
}

function rejectFutureDate(
  date: CalendarDate | undefined,
  { kind, today }: DateContext,
): CalendarDate | undefined {
  return kind === 'past' && date !== undefined && date > today ? undefined : date;
}

function splitUnambiguousDate(text: string): DateParts | undefined {
  if (/[?<>]/.test(text)) return undefined;
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  if (/[a-z]{3}/.test(text)) return splitDateWithMonthName(text, numbers);
  if (numbers.length > 3 || /[a-z]/.test(text)) return undefined;

  if (/^\d{8}$/.test(text)) return [text.slice(0, 4), text.slice(4, 6), text.slice(6)];
  if (/^[3-7]\d{4}$/.test(text)) {
    return splitUnambiguousDate(addCalendarDays(SPREADSHEET_EPOCH, Number(text)));
  }
  if (first.length === 4) return [first, second, third];
  if (third?.length === 4 && Number(first) > 12) return [third, second, first];
  return second === undefined || third !== undefined ? undefined : [second, first];
}

function splitDateWithMonthName(text: string, numbers: string[]): DateParts | undefined {
  // Any other word changes the meaning, as in "failed May 2025".
  const [word, ...otherWords] = (text.match(/[a-z]{3,}/g) ?? []).filter(
    (candidate) => !WEEKDAY_PATTERN.test(candidate),
  );
  const monthIndex = MONTH_NAMES.findIndex((names) => ` ${names}`.includes(` ${word ?? '-'}`));
  const [first = '', second] = numbers;
  if (monthIndex < 0 || otherWords.length > 0 || numbers.length > 2) return undefined;
  const month = String(monthIndex + 1);
  if (first.length === 4) return [first, month, second];
  if (second !== undefined) return [second, month, first];
  // "May-35" is a month and a year, but "31-May" has no year.
  return /^[a-z]/.test(text) ? [first, month] : undefined;
}

function buildDate(
  [yearText, month, day]: DateParts,
  { kind, today }: DateContext,
): CalendarDate | undefined {
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += kind === 'past' && 2000 + year > Number(today.slice(0, 4)) ? 1900 : 2000;
  }
  if (year < MIN_YEAR || year > MAX_YEAR) return undefined;
  const monthText = (month ?? (kind === 'past' ? '1' : '12')).padStart(2, '0');
  const defaultDays = kind === 'past' ? ['1'] : ['31', '30', '29', '28'];
  return (day === undefined ? defaultDays : [day])
    .map((dayText) => [year, monthText, dayText.padStart(2, '0')].join('-'))
    .find(isCalendarDate);
}
