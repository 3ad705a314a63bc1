const indexCache = new WeakMap<object, ReadonlyMap<string, unknown>>();

/** Builds the index once per array, however many components look rows up in it. */
export function indexRowsById<Item extends { id: string }>(
  rows: readonly Item[],
): ReadonlyMap<string, Item> {
  if (!indexCache.has(rows)) {
    indexCache.set(rows, new Map(rows.map((row) => [row.id, row])));
  }
  return indexCache.get(rows) as ReadonlyMap<string, Item>;
}
