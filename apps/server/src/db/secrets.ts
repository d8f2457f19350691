import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

import { type Db } from './schema';

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(given)), Buffer.from(sha256(expected)));
}

/** Signs what the server hands out in links. `purpose` keeps a signature made for one use from passing for another. */
export type Signer = (purpose: 'answer-link' | 'passport', content: Buffer) => Buffer;

/** The key lives in the database, so that every node honours every link. */
export async function loadSigner(db: Db): Promise<Signer> {
  const { value: key } = await db.transaction().execute((transaction) =>
    transaction
      .insertInto('secrets')
      .values({ name: 'signing', value: randomSecret() })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'signing' }))
      .returning('value')
      .executeTakeFirstOrThrow()
  );
  return (purpose, content) => createHmac('sha256', key).update(`${purpose}:`).update(content).digest();
}
