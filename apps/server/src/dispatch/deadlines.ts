import { type Services } from '@/services';

import { changeAlarm } from './changes';

/** Follows up, expires and closes whatever is due, and says whether anything was. */
export async function applyDueDeadlines(services: Services): Promise<boolean> {
  const { db, store, clock, log } = services;
  const due = await db.selectFrom('alarms').select('id').where('dueAt', '<=', clock.now()).orderBy('dueAt').execute();

  let appliedAny = false;
  for (const { id } of due) {
    try {
      await store.write((write) => changeAlarm(services, write, id), 'dispatch');
      appliedAny = true;
    } catch (error) {
      // It stays due, and must not hold up the alarms behind it.
      log.error({ err: error, alarmId: id }, "An alarm's deadline could not be applied");
    }
  }
  return appliedAny;
}
