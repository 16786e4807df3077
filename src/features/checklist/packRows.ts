import { getRowPosition, type RowPosition } from '@/components/ui';
import type { GearCategory } from '@/features/gear';

import type { PlannedEntry } from './plan';
import type { CategoryGroup } from './weights';

export type PackRow =
  | { type: 'category'; key: string; category: GearCategory; weightG: number; isEstimated: boolean }
  | { type: 'entry'; key: string; entry: PlannedEntry; position: RowPosition };

/** Flattens `groups` without `hiddenIds`. A subtotal always covers its whole category. */
export function buildPackRows(
  groups: readonly CategoryGroup<PlannedEntry>[],
  hiddenIds?: ReadonlySet<string>,
): PackRow[] {
  return groups.flatMap(({ category, weightG, isEstimated, entries }): PackRow[] => {
    const visibleEntries = entries.filter((entry) => !hiddenIds?.has(entry.gearItemId));
    if (visibleEntries.length === 0) return [];
    return [
      { type: 'category', key: category, category, weightG, isEstimated },
      ...visibleEntries.map((entry, index): PackRow => {
        const position = getRowPosition(index, visibleEntries.length);
        return { type: 'entry', key: entry.gearItemId, entry, position };
      }),
    ];
  });
}
