export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Spread into `infiniteQueryOptions` for a `{items, nextCursor}` endpoint. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor ?? undefined,
};

/** Follows `nextCursor` to the end. Only for lists whose length the server bounds. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = cursorPaging.getNextPageParam(page);
  } while (cursor !== undefined);
  return items;
}
