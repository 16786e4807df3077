import { getRowPosition, type RowPosition } from '@/components/ui/rowPosition';
import { memoizeByIdentity } from '@/lib/memoize';
import { normalizeSearchText } from '@/lib/text';

import { findGearType, GEAR_CATEGORIES } from './catalog/gearTypes';
import type { GearCategory, GearItem } from './types';

type SortedItem = Pick<GearItem, 'id' | 'name' | 'manufacturedOn'>;
type ListedItem = Pick<GearItem, 'id' | 'category' | 'weightG' | 'quantity'> & {
  isWeightEstimated?: boolean;
};

export type CategoryListRow<Item> =
  | { kind: 'header'; key: string; category: GearCategory; weightG: number; isEstimated: boolean }
  | { kind: 'item'; key: string; item: Item; position: RowPosition };

// Keyed by item, so that an edit normalizes one item and not the inventory.
const getSortKey = memoizeByIdentity((item: SortedItem) => {
  // Numbers are padded so that "Sling 60 cm" sorts before "Sling 120 cm".
  const name = normalizeSearchText(item.name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return `${name}\n${item.manufacturedOn ?? ''}\n${item.id}`;
});

const getSearchText = memoizeByIdentity((item: GearItem) =>
  normalizeSearchText(
    `${item.name} ${findGearType(item.gearType)?.name ?? ''} ${item.notes} ${item.serialNumber ?? ''}`,
  ),
);

const getSortedItems = memoizeByIdentity((items: readonly GearItem[]) => sortByName(items));

const getSearchIndex = memoizeByIdentity((items: readonly GearItem[]) =>
  getSortedItems(items).map((item) => ({ item, searchText: getSearchText(item) })),
);

export function sortByName<Item extends SortedItem>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: getSortKey(item) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** Returns, in name order, the items whose name, type, notes or serial number contain every word of `query`. */
export function searchItems(items: readonly GearItem[], query: string): GearItem[] {
  if (query === '') return getSortedItems(items);
  const words = normalizeSearchText(query).split(' ');
  return getSearchIndex(items)
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .map(({ item }) => item);
}

export function sumWeight(items: readonly Pick<GearItem, 'weightG' | 'quantity'>[]): number {
  return items.reduce((totalG, item) => totalG + item.weightG * item.quantity, 0);
}

/** Reports whether the summed weight of `items` includes an estimate. */
export function hasEstimate(items: readonly { isWeightEstimated?: boolean }[]): boolean {
  return items.some((item) => item.isWeightEstimated);
}

/** Returns the rows of a list grouped by category, each group under a header with its subtotal. */
export function groupByCategory<Item extends ListedItem>(
  items: readonly Item[],
): CategoryListRow<Item>[] {
  const rows: CategoryListRow<Item>[] = [];
  for (const category of GEAR_CATEGORIES) {
    const group = items.filter((item) => item.category === category);
    if (group.length === 0) continue;
    rows.push({
      kind: 'header',
      key: category,
      category,
      weightG: sumWeight(group),
      isEstimated: hasEstimate(group),
    });
    group.forEach((item, index) => {
      rows.push({
        kind: 'item',
        key: item.id,
        item,
        position: getRowPosition(index, group.length),
      });
    });
  }
  return rows;
}

export function getListRowKey(row: CategoryListRow<unknown>): string {
  return row.key;
}

export function getListRowKind(row: CategoryListRow<unknown>): string {
  return row.kind;
}
