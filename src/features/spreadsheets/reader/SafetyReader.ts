import type { CalendarDate } from '@/lib/calendarDate';

import { readDateCell, type DateKind } from './dateCell';
import type { ColumnRole } from './headerSynonyms';
import { getCell, listCells, type Layout } from './layout';
import type { Section } from './Section';
import { isWarningRemark, readStatusCell } from './statusCell';
import {
  isCellProblem,
  type CellMark,
  type CellProblem,
  type ParseOptions,
  type SafetyFields,
  type Status,
  type UnknownStatus,
} from './types';
import { isBooleanCell, readFlagCell } from './valueCells';
import { isEmptyCell } from './words';

export const DATE_KINDS = {
  expiry: 'deadline',
  manufacturedOn: 'past',
  firstUsedOn: 'past',
  purchasedOn: 'past',
  inspectedOn: 'past',
  lentUntil: 'deadline',
} as const satisfies Partial<Record<ColumnRole, DateKind>>;

export type DateRole = keyof typeof DATE_KINDS;

type DateFields = Pick<
  SafetyFields,
  'expiresOn' | 'manufacturedOn' | 'firstUsedOn' | 'inspectedOn' | 'lentUntil'
>;

const DATE_ENTRIES = Object.entries(DATE_KINDS) as [DateRole, DateKind][];
/** Worst first. */
const CONDITIONS = ['retire', 'worn', 'good', 'new'] as const;
/** The cells of these roles are read as statuses already. */
const STATUS_ROLES: (ColumnRole | null | undefined)[] = ['condition', 'retired'];
const LINK_PATTERN = /^https?:\S+$/;

/** Reads the statuses and dates of rows, and collects the statuses that it does not know. */
export class SafetyReader {
  readonly unknownStatusesByKey = new Map<string, UnknownStatus>();

  constructor(private readonly options: ParseOptions) {}

  /** The only problem is a date whose order the user must choose. Where cells disagree, the worst counts. */
  readRow(
    layout: Layout,
    cells: string[],
    marks: CellMark[],
    section: Section,
  ): SafetyFields | CellProblem {
    const unreadCells: string[] = [];
    const statuses = new Set<Status | undefined>(section.statuses);
    for (const { title, cell } of listCells(layout, cells, 'condition')) {
      if (isEmptyCell(cell)) continue;
      // "Safe: yes" and "Damaged: yes" are mapped separately.
      const statusText = isBooleanCell(cell) ? formatUnreadCell(title, cell) : cell;
      const status = readStatusCell(cell) ?? this.mapUnknownStatus(statusText);
      if (status) statuses.add(status);
      else unreadCells.push(formatUnreadCell(title, cell));
    }
    for (const { title, cell } of listCells(layout, cells, 'retired')) {
      if (cell.includes('?')) unreadCells.push(formatUnreadCell(title, cell));
      else if (readFlagCell(cell)) statuses.add('retire');
    }
    // A retired row is often struck through or red as well, which adds nothing.
    const isRetired = statuses.has('retire') || statuses.has('failed');
    for (const mark of new Set(isRetired ? [] : marks.map(({ text }) => text))) {
      const status = this.mapUnknownStatus(mark);
      if (status) statuses.add(status);
      else unreadCells.push(mark);
    }
    if (statuses.has('failed')) statuses.add('retire');
    const hasUnknownStatus = unreadCells.length > 0;

    const dates = this.readDates(layout, cells, unreadCells);
    if (isCellProblem(dates)) return dates;
    const condition = CONDITIONS.find((candidate) => statuses.has(candidate)) ?? null;
    const inspectionReason = statuses.has('inspect')
      ? 'The list marks it for inspection.'
      : findRemark(layout, cells, condition);
    const hasFailedInspection = statuses.has('failed');
    return {
      condition,
      hasUnknownStatus,
      hasFailedInspection,
      inspectionReason,
      unreadCells,
      ...dates,
    };
  }

  private mapUnknownStatus(text: string): Status | undefined {
    const key = text.toLowerCase();
    const unknownStatus = this.unknownStatusesByKey.get(key) ?? { key, text, rowCount: 0 };
    unknownStatus.rowCount += 1;
    this.unknownStatusesByKey.set(key, unknownStatus);
    return this.options.statuses?.get(key);
  }

  /** Appends the cells that are no dates to `unreadCells`. */
  private readDates(
    layout: Layout,
    cells: string[],
    unreadCells: string[],
  ): DateFields | CellProblem {
    const { dateOrder: order, today } = this.options;
    const dates: Partial<Record<DateRole, CalendarDate[]>> = {};
    for (const [role, kind] of DATE_ENTRIES) {
      for (const { title, cell } of listCells(layout, cells, role)) {
        const date = readDateCell(cell, { kind, order, today });
        if (isCellProblem(date)) return date;
        if (date === undefined) unreadCells.push(formatUnreadCell(title, cell));
        if (date) dates[role] = [...(dates[role] ?? []), date].sort();
      }
    }
    return {
      expiresOn: dates.expiry?.[0] ?? null,
      manufacturedOn: dates.manufacturedOn?.[0] ?? null,
      firstUsedOn: dates.firstUsedOn?.[0] ?? dates.purchasedOn?.[0] ?? null,
      inspectedOn: dates.inspectedOn?.at(-1) ?? null,
      lentUntil: dates.lentUntil?.[0] ?? null,
    };
  }
}

function formatUnreadCell(title: string, cell: string): string {
  return title === '' ? cell : `${title}: ${cell}`;
}

/** Any cell can contradict the row's status, as in "Old rope (do not use)". */
function findRemark(
  layout: Layout,
  cells: string[],
  condition: SafetyFields['condition'],
): string | null {
  // A Firnline export states every warning, so its notes add none.
  const isExported = getCell(layout, cells, 'exportedType') !== '';
  if (condition === 'retire' || (isExported && condition !== null)) return null;
  const remark = cells.find(
    (cell, index) =>
      !STATUS_ROLES.includes(layout.columns[index]?.role) &&
      !LINK_PATTERN.test(cell) &&
      isWarningRemark(cell),
  );
  return remark ? `The list says “${remark}”.` : null;
}
