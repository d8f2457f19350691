import { batched } from '@/db/batched';
import { chunks } from '@/db/chunks';
import { prepared } from '@/db/prepared';
import { type Db } from '@/db/schema';
import { randomSecret, sha256 } from '@/db/secrets';
import { type Store, type Write } from '@/db/store';
import { HttpError } from '@/http/errors';

export interface Session {
  readonly tokenHash: string;
  readonly volunteerId: string;
  /** Orders a volunteer's sign-ins. */
  readonly revision: number;
}

export function notSignedIn(): HttpError {
  return new HttpError(401, 'unauthorized', 'You are not signed in.');
}

/** Gives the token, which exists only in this reply: the store keeps its hash. */
export async function startSession({ db, revision }: Write, volunteerId: string): Promise<string> {
  const token = randomSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), volunteerId, revision })
    .execute();
  return token;
}

const sessionsAmong = prepared((db, tokenHashes: readonly string[]) =>
  db.selectFrom('sessions').selectAll().where('tokenHash', 'in', tokenHashes)
);
const sessionsWith = batched(sessionsAmong, ({ tokenHash }) => tokenHash);

export async function requireSession(db: Db, tokenHash: string): Promise<Session> {
  const [session] = await sessionsWith(db, tokenHash);
  if (!session) throw notSignedIn();
  if (session.replaced) {
    throw new HttpError(401, 'signed_in_elsewhere', 'You signed in on another phone, so this one was signed out.');
  }
  return session;
}

/** A write on a volunteer's behalf. The session is checked again under the lock: it may have ended since the guard. */
export function writeAs<Result>(
  store: Store,
  session: Session,
  work: (write: Write) => Promise<Result>
): Promise<Result> {
  return store.write(async (write) => {
    await requireSession(write.db, session.tokenHash);
    return work(write);
  });
}

/** Those of these sessions that have not ended, by token hash. */
export async function liveSessions(db: Db, sessions: readonly Session[]): Promise<Set<string>> {
  const live = new Set<string>();
  for (const hashes of chunks(sessions.map(({ tokenHash }) => tokenHash))) {
    for (const { tokenHash, replaced } of await sessionsAmong(db, hashes)) if (!replaced) live.add(tokenHash);
  }
  return live;
}

/** Ends the volunteer's earlier sign-ins, and says whether there were any. */
export async function replaceOlderSessions({ db }: Write, { volunteerId, revision }: Session): Promise<boolean> {
  const replaced = await db
    .updateTable('sessions')
    .set({ replaced: 1 })
    .where('volunteerId', '=', volunteerId)
    .where('revision', '<', revision)
    .where('replaced', '=', 0)
    .returning('tokenHash')
    .execute();
  return replaced.length > 0;
}

export async function endSession({ db }: Write, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
