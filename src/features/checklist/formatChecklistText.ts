import { formatItemWeight } from '@/features/gear';
import { describeAcquisition } from '@/lib/acquisition';
import { GEAR_CATEGORY_LABELS } from '@/lib/labels';
import type { UnitSystem } from '@/lib/preferences';
import { formatWeight, markEstimate } from '@/lib/weight';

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
    const isPacked = packedIds.has(entry.gearItemId);
    const box = isPacked ? '[x]' : '[ ]';
    const title = [box, entry.item.name, formatQuantity(entry.quantity)].filter(Boolean).join(' ');
    const weight = formatItemWeight(
      { isWeightEstimated: false, ...entry.item, quantity: entry.quantity },
      unitSystem,
    );
    return [title, weight, describeAcquisition(entry.item, isPacked), entry.warning?.label]
      .filter(Boolean)
      .join(' · ');
  }

  const heading = [
    `Gear for ${formatOutingTitle(outing)}`,
    `Total ${markEstimate(formatWeight(weights.totalG, unitSystem), weights.isEstimated)} · ${countPacked(entries, packedIds)} of ${entries.length} packed`,
  ];
  const sections = groupEntriesByCategory(entries).map((group) => [
    `${GEAR_CATEGORY_LABELS[group.category]} · ${markEstimate(formatWeight(group.weightG, unitSystem), group.isEstimated)}`,
    ...group.entries.map(formatEntry),
  ]);
  return [heading, ...sections].map((lines) => lines.join('\n')).join('\n\n');
}
