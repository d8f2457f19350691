/** Rows to a statement: far below either database's limit on parameters, and few enough shapes to keep prepared. */
const ROWS_PER_STATEMENT = 250;

export function* chunks<Item>(items: readonly Item[], size: number = ROWS_PER_STATEMENT): Generator<[Item, ...Item[]]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size) as [Item, ...Item[]];
}
