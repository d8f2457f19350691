import { type SelectQueryBuilder } from 'kysely';

import { type ImportKind } from '@/db/imported-tables';
import { type Db, type Tables } from '@/db/schema';

/** The imports whose rows count, as a subquery. */
export function publishedIds(db: Db, kind: ImportKind): SelectQueryBuilder<Tables, 'sources', { importId: number }> {
  return db.selectFrom('sources').select('importId').where('kind', '=', kind);
}

/** Newest first. */
export function sourcesOf(db: Db, kind: ImportKind): Promise<{ name: string; importId: number }[]> {
  return db
    .selectFrom('sources')
    .select(['name', 'importId'])
    .where('kind', '=', kind)
    .orderBy('publishedAt', 'desc')
    .orderBy('name')
    .execute();
}
