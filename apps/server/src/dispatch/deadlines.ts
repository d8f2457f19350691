import { type Instant } from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Services } from '@/services';

import { changeAlarm } from './changes';

const alarmsDue = prepared((db, now: Instant) =>
  db.selectFrom('alarms').select('id').where('dueAt', '<=', now).orderBy('dueAt')
);

/** Follows up, expires and closes whatever is due, and says whether anything was. */
export async function applyDueDeadlines(services: Services): Promise<boolean> {
  const { db, store, clock, log } = services;
  const due = await alarmsDue(db, clock.now());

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
