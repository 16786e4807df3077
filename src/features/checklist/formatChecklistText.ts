import { formatItemWeight } from '@/features/gear';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import type { UnitSystem } from '@/lib/preferences';
import { formatWeight } from '@/lib/weight';

import { countPacked, type ChecklistPlan, type PlannedEntry } from './plan';
import { groupEntriesByCategory } from './weights';
import { formatOutingTitle, formatQuantity } from './formatters';

/** Returns the checklist as plain text for a message. It lists nothing of the partners'. */
export function formatChecklistText(
  { outing, entries, weights }: ChecklistPlan,
  packedIds: ReadonlySet<string>,
  unitSystem: UnitSystem,
): string {
  function formatEntry(entry: PlannedEntry): string {
    const box = packedIds.has(entry.gearItemId) ? '[x]' : '[ ]';
    const title = [box, entry.item.name, formatQuantity(entry.quantity)].filter(Boolean).join(' ');
    const weight = formatItemWeight({ ...entry, weightG: entry.item.weightG }, unitSystem);
    return [title, weight, entry.warning?.label].filter(Boolean).join(' · ');
  }

  const heading = [
    `Gear for ${formatOutingTitle(outing)}`,
    `Total ${formatWeight(weights.totalG, unitSystem)} · ${countPacked(entries, packedIds)} of ${entries.length} packed`,
  ];
  const sections = groupEntriesByCategory(entries).map((group) => [
    `${GEAR_CATEGORY_LABELS[group.category]} · ${formatWeight(group.weightG, unitSystem)}`,
    ...group.entries.map(formatEntry),
  ]);
  return [heading, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}
