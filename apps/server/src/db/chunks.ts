/** Far below either database's limit on parameters. */
const LARGE = 256;
const SMALL = 32;

/** Splits rows over statements of a few sizes only: each size has to be prepared, which for a long one is costly. */
export function* chunks<Item>(items: readonly Item[]): Generator<[Item, ...Item[]]> {
  for (let start = 0; start < items.length;) {
    const size = items.length - start >= LARGE ? LARGE : SMALL;
    yield items.slice(start, (start += size)) as [Item, ...Item[]];
  }
}
