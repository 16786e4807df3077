import { getRowPosition, type RowPosition } from '@/components/ui';
import type { GearCategory } from '@/features/gear';

import type { PlannedEntry } from './plan';
import type { CategoryGroup } from './weights';

export type PackRow =
  | { type: 'category'; key: string; category: GearCategory; weightG: number; isEstimated: boolean }
  | { type: 'entry'; key: string; entry: PlannedEntry; position: RowPosition };

/** Flattens `groups` to the entries that `isVisible` accepts. A subtotal always covers its whole category. */
export function buildPackRows(
  groups: readonly CategoryGroup<PlannedEntry>[],
  isVisible: (entry: PlannedEntry) => boolean = () => true,
): PackRow[] {
  return groups.flatMap(({ category, weightG, isEstimated, entries }): PackRow[] => {
    const visibleEntries = entries.filter(isVisible);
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
