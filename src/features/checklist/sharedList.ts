import type { Schemas } from '@/api/types';
import { describeUnknownAge, formatItemWeight } from '@/features/gear';
import { describeAcquisition } from '@/lib/acquisition';
import { formatWeekdayDate } from '@/lib/calendarDate';
import { getFirstDay } from '@/features/outings';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import type { UnitSystem } from '@/lib/preferences';
import { formatWeight, markEstimate } from '@/lib/weight';

import { formatQuantity } from './formatters';
import { findPartnerName, listTeamEntries, type ChecklistPlan, type WarnedTeamEntry } from './plan';
import { groupEntriesByCategory, hasEstimatedEntry, sumEntryWeights } from './weights';

export type SharedListKind = Schemas['SharedListKind'];

type SharedEntry = Pick<WarnedTeamEntry, 'item' | 'quantity' | 'packed' | 'warning'> & {
  note?: string;
};

/** What is shared of a checklist, as a message or as a page. */
export interface SharedList {
  title: string;
  date: string;
  sections: { label: string; entries: SharedEntry[] }[];
}

/** Lists the user's own entries by category, and nothing of the partners'. */
export function buildPackList(
  { outing, entries }: ChecklistPlan,
  packedIds: ReadonlySet<string>,
): SharedList {
  return {
    title: `Gear for ${outing.summit.name}`,
    date: formatWeekdayDate(getFirstDay(outing)),
    sections: groupEntriesByCategory(entries).map((group) => ({
      label: GEAR_CATEGORY_LABELS[group.category],
      entries: group.entries.map((entry) => ({
        ...entry,
        packed: packedIds.has(entry.gearItemId),
      })),
    })),
  };
}

/** Lists the team gear by carrier, and nobody's personal gear. */
export function buildTeamList(
  plan: ChecklistPlan,
  packedIds: ReadonlySet<string>,
  userName: string,
): SharedList {
  const getName = (userId: string): string => findPartnerName(plan, userId) ?? userName;
  const entries = listTeamEntries(plan, packedIds);
  const carrierIds = [...new Set(entries.map(({ carrierId }) => carrierId))];
  return {
    title: `Team gear for ${plan.outing.summit.name}`,
    date: formatWeekdayDate(getFirstDay(plan.outing)),
    sections: carrierIds.map((carrierId) => ({
      label: `${getName(carrierId)} carries`,
      entries: entries
        .filter((entry) => entry.carrierId === carrierId)
        .map((entry) => ({
          ...entry,
          note: entry.ownerId === carrierId ? undefined : `From ${getName(entry.ownerId)}`,
        })),
    })),
  };
}

function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

function formatTotal(entries: SharedEntry[], unitSystem: UnitSystem): string {
  return markEstimate(
    formatWeight(sumEntryWeights(entries), unitSystem),
    hasEstimatedEntry(entries),
  );
}

function summarizeList(
  { sections }: SharedList,
  unitSystem: UnitSystem,
): { total: string; summary: string } {
  const entries = sections.flatMap((section) => section.entries);
  return {
    total: formatTotal(entries, unitSystem),
    summary: `${entries.filter(({ packed }) => packed).length} of ${entries.length} packed`,
  };
}

function toRow(
  { item, quantity, packed, warning, note }: SharedEntry,
  unitSystem: UnitSystem,
): Schemas['SharedListRow'] {
  return {
    text: joinParts([item.name, formatQuantity(quantity)], ' '),
    figure: formatItemWeight({ isWeightEstimated: false, ...item, quantity }, unitSystem),
    detail: joinParts([note, describeAcquisition(item, packed)]) || undefined,
    warning: warning?.label ?? describeUnknownAge(item, warning),
  };
}

export function formatListText(list: SharedList, unitSystem: UnitSystem): string {
  const { total, summary } = summarizeList(list, unitSystem);
  const heading = [`${list.title} · ${list.date}`, `Total ${total} · ${summary}`];
  const sections = list.sections.map(({ label, entries }) => [
    `${label} · ${formatTotal(entries, unitSystem)}`,
    ...entries.map((entry) => {
      const { text, figure, detail, warning } = toRow(entry, unitSystem);
      return joinParts([`${entry.packed ? '[x]' : '[ ]'} ${text}`, figure, detail, warning]);
    }),
  ]);
  return [heading, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}

export function toPageContent(
  list: SharedList,
  unitSystem: UnitSystem,
): Schemas['SharedListContent'] {
  return {
    title: list.title,
    subtitle: list.date,
    ...summarizeList(list, unitSystem),
    rows: list.sections.flatMap(({ label, entries }) => [
      { text: label, figure: formatTotal(entries, unitSystem), isHeading: true },
      ...entries.map((entry) => {
        const row = toRow(entry, unitSystem);
        return { ...row, detail: joinParts([entry.packed && 'Packed', row.detail]) || undefined };
      }),
    ]),
  };
}
