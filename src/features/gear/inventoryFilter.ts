import type { CalendarDate } from '@/lib/calendarDate';
import { memoizeByIdentity } from '@/lib/memoize';

import { GEAR_CATEGORIES } from './catalog/gearTypes';
import type { GearCategory, GearItem } from './types';
import { getGearWarning } from './warnings';

export type InventoryFilter = 'all' | 'attention' | GearCategory;

export interface InventoryOverview {
  /** The filters that match at least one item, in display order. */
  filters: InventoryFilter[];
  /** Items with a warning, other than a loan that is not due yet. */
  attentionIds: ReadonlySet<string>;
}

// Keyed by item, so that an edit judges one item and not the inventory.
const needsAttention = memoizeByIdentity((item: GearItem, today: CalendarDate): boolean => {
  const warning = getGearWarning(item, { today });
  return warning !== null && warning.kind !== 'lent';
});

export function getInventoryOverview(
  items: readonly GearItem[],
  today: CalendarDate,
): InventoryOverview {
  const attentionIds = new Set(
    items.filter((item) => needsAttention(item, today)).map((item) => item.id),
  );
  const categories = new Set(items.map((item) => item.category));
  const filters: InventoryFilter[] = attentionIds.size > 0 ? ['all', 'attention'] : ['all'];
  filters.push(...GEAR_CATEGORIES.filter((category) => categories.has(category)));
  return { filters, attentionIds };
}

export function filterItems(
  items: GearItem[],
  filter: InventoryFilter,
  attentionIds: ReadonlySet<string>,
): GearItem[] {
  if (filter === 'all') return items;
  if (filter === 'attention') return items.filter((item) => attentionIds.has(item.id));
  return items.filter((item) => item.category === filter);
}
