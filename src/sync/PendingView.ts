/** A list's rows by key, in display order, with the keys of the rows that have unsent writes. */
export class PendingView<Row> {
  readonly pendingKeys = new Set<string>();
  private readonly rowsByKey: Map<string, Row>;

  constructor(
    rows: readonly Row[],
    private readonly getKey: (row: Row) => string,
  ) {
    this.rowsByKey = new Map(rows.map((row) => [getKey(row), row]));
  }

  /** Rows that no write touched keep their identity, so memoized components skip them. */
  get rows(): Row[] {
    return [...this.rowsByKey.values()];
  }

  /** Keeps an existing row, as the server does when a create is repeated. */
  addRow(row: Row): void {
    if (!this.rowsByKey.has(this.getKey(row))) this.setRow(row);
  }

  setRow(row: Row): void {
    this.rowsByKey.set(this.getKey(row), row);
    this.pendingKeys.add(this.getKey(row));
  }

  /** Ignores a missing row, because a late write never revives a deleted one. */
  updateRow(key: string, update: (row: Row) => Row): void {
    const row = this.rowsByKey.get(key);
    if (row !== undefined) this.setRow(update(row));
  }

  removeRow(key: string): void {
    this.rowsByKey.delete(key);
  }
}

/** Returns `rows` with each of `changedRows` replacing the row of the same key, or appended. */
export function upsertRows<Row>(
  rows: readonly Row[],
  changedRows: readonly Row[],
  getKey: (row: Row) => string,
): Row[] {
  return new PendingView([...rows, ...changedRows], getKey).rows;
}

export function getRowId(row: { id: string }): string {
  return row.id;
}
