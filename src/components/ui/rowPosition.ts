export type RowPosition = 'first' | 'middle' | 'last' | 'only';

/** Returns the position of the row at `index` in a group of `rowCount` rows. */
export function getRowPosition(index: number, rowCount: number): RowPosition {
  if (rowCount === 1) return 'only';
  if (index === 0) return 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}
