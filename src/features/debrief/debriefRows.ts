import { getRowPosition, type RowPosition } from '@/components/ui';
import { groupEntriesByCategory, type Entry } from '@/features/checklist';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';

export type DebriefListRow =
  | { type: 'label'; key: string }
  | { type: 'entry'; key: string; entry: Entry; position: RowPosition };

function buildSection(label: string, entries: readonly Entry[]): DebriefListRow[] {
  if (entries.length === 0) return [];
  return [
    { type: 'label', key: label },
    ...entries.map((entry, index): DebriefListRow => {
      return {
        type: 'entry',
        key: entry.gearItemId,
        entry,
        position: getRowPosition(index, entries.length),
      };
    }),
  ];
}

/** Lists the packed entries by category, and then the rest, which may have gone along unticked. */
export function buildDebriefRows(
  entries: readonly Entry[],
  packedIds: ReadonlySet<string>,
): DebriefListRow[] {
  const groups = groupEntriesByCategory(entries);
  const isPacked = (entry: Entry): boolean => packedIds.has(entry.gearItemId);
  return [
    ...groups.flatMap((group) =>
      buildSection(GEAR_CATEGORY_LABELS[group.category], group.entries.filter(isPacked)),
    ),
    ...buildSection(
      'Not ticked as packed',
      groups.flatMap((group) => group.entries).filter((entry) => !isPacked(entry)),
    ),
  ];
}
