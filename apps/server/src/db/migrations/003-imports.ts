import { type Kysely } from 'kysely';

import { type StoreDialect } from '../dialect';

export async function createImportedTables(_db: Kysely<unknown>, _dialect: StoreDialect): Promise<void> {}
