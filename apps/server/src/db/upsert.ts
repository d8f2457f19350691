import { type RawBuilder, sql } from 'kysely';

/** The update half of an upsert: each column of `example`, except the key, takes the value that was to be inserted. */
export function takeIncoming(example: object, key: readonly string[] = []): Record<string, RawBuilder<never>> {
  const columns = Object.keys(example).filter((column) => !key.includes(column));
  return Object.fromEntries(columns.map((column) => [column, sql.ref<never>(`excluded.${column}`)]));
}
