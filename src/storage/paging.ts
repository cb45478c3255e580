export const PAGE_SIZE = 30;

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Builds a page from the rows of a keyset query with `limit(PAGE_SIZE)`. */
export function buildPage<Item, Cursor>(
  items: Item[],
  getCursor: (item: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem === undefined ? null : getCursor(lastItem) };
}
