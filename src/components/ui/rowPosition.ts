export type RowPosition = 'first' | 'middle' | 'last' | 'only';

/** Returns the position of the row at `index` in a group of `rowCount` rows. */
export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

export type GroupRow<Item> =
  | { kind: 'label'; label: string; itemCount: number }
  | { kind: 'item'; item: Item; position: RowPosition };

/** Flattens a labelled group for a virtualized list. An empty group has no rows. */
export function buildGroupRows<Item>(label: string, items: readonly Item[]): GroupRow<Item>[] {
  if (items.length === 0) return [];
  return [
    { kind: 'label', label, itemCount: items.length },
    ...items.map((item, index): GroupRow<Item> => ({
      kind: 'item',
      item,
      position: getRowPosition(index, items.length),
    })),
  ];
}
