import { insertRows } from '@/db/insert-rows';
import { prepared } from '@/db/prepared';
import { type Tables } from '@/db/schema';
import { type Write } from '@/db/store';

export type NewMessage = Omit<Tables['outbox'], 'id' | 'dueAt'>;

const PUSH_COLUMNS = ['id', 'volunteerId', 'alarmId', 'round', 'kind', 'expiresAt'] as const;

const listPushesFrom = prepared((db, firstId: number) =>
  db
    .insertInto('pushes')
    .columns(PUSH_COLUMNS)
    .expression(db.selectFrom('outbox').select(PUSH_COLUMNS).where('id', '>=', firstId).where('channel', '=', 'push'))
);

/** Queues messages with the change that causes them. A push is also listed for the phone's long poll at once. */
export async function enqueue(write: Write, messages: readonly NewMessage[]): Promise<void> {
  if (messages.length === 0) return;
  const firstId = write.takeMessageIds(messages.length);
  const rows = messages.map((message, index) => ({ id: firstId + index, dueAt: write.moment.now, ...message }));
  await insertRows(write.db, 'outbox', rows);
  await listPushesFrom(write.db, firstId);
}
