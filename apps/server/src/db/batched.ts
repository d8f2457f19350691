import DataLoader from 'dataloader';

const LARGEST_BATCH = 32;

/**
 * For what a crowd of phones asks at once: the look-ups of one turn of the event loop share one read. Nothing is
 * cached, and each read starts after its look-ups were asked for.
 */
export function batched<Source extends object, Row>(
  read: (source: Source, keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string
): (source: Source, key: string) => Promise<Row[]> {
  const loaders = new WeakMap<Source, DataLoader<string, Row[]>>();

  function loaderFor(source: Source): DataLoader<string, Row[]> {
    const readAll = async (keys: readonly string[]): Promise<Row[][]> => {
      const rows = await read(source, keys);
      return keys.map((key) => rows.filter((row) => keyOf(row) === key));
    };
    const loader = new DataLoader(readAll, { cache: false, maxBatchSize: LARGEST_BATCH });
    loaders.set(source, loader);
    return loader;
  }

  return (source, key) => (loaders.get(source) ?? loaderFor(source)).load(key);
}
