import { sql } from 'kysely';

import { chunks } from '@/db/chunks';
import { type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export type NewMessage = Omit<Tables['outbox'], 'id' | 'dueAt'>;

/** Queues messages with the change that causes them. A push is also listed for the phone's long poll at once. */
export async function enqueue(write: Write, messages: readonly NewMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const { db, moment } = write;

  // Ids come from under the lock, so they commit in order and a reader can follow them with a cursor.
  const { lastMessageId } = await db
    .updateTable('counter')
    .set({ lastMessageId: sql`${sql.ref('lastMessageId')} + ${messages.length}` })
    .returning('lastMessageId')
    .executeTakeFirstOrThrow();
  const firstId = lastMessageId - messages.length + 1;

  for (const rows of chunks(
    messages.map((message, index) => ({ ...message, id: firstId + index, dueAt: moment.now }))
  )) {
    await db.insertInto('outbox').values(rows).execute();
  }
  const pushColumns = ['id', 'volunteerId', 'alarmId', 'round', 'kind', 'expiresAt'] as const;
  await db
    .insertInto('pushes')
    .columns(pushColumns)
    .expression(db.selectFrom('outbox').select(pushColumns).where('id', '>=', firstId).where('channel', '=', 'push'))
    .execute();
  write.announceMessages();
}
