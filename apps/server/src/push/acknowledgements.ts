import { confirmShown } from '@cpr-alert/core';

import { chunks } from '@/db/chunks';
import { prepared } from '@/db/prepared';
import { type Tables } from '@/db/schema';
import { type Write } from '@/db/store';
import { changeAlarm } from '@/dispatch/changes';
import { type Services } from '@/services';

export interface Acknowledgement {
  readonly volunteerId: string;
  readonly ids: readonly number[];
}

const pushesWith = prepared((db, ids: readonly number[]) => db.selectFrom('pushes').selectAll().where('id', 'in', ids));
const removePushes = prepared((db, ids: readonly number[]) => db.deleteFrom('pushes').where('id', 'in', ids));

/** Removes the pushes named, as far as they are those of whoever names them. */
async function takePushes({ db }: Write, acknowledgements: readonly Acknowledgement[]): Promise<Tables['pushes'][]> {
  const named = new Set(acknowledgements.flatMap(({ volunteerId, ids }) => ids.map((id) => `${volunteerId} ${id}`)));
  const taken: Tables['pushes'][] = [];
  for (const ids of chunks(acknowledgements.flatMap((acknowledgement) => acknowledgement.ids))) {
    const pushes = await pushesWith(db, ids);
    taken.push(...pushes.filter(({ id, volunteerId }) => named.has(`${volunteerId} ${id}`)));
  }
  for (const ids of chunks(taken.map(({ id }) => id))) await removePushes(db, ids);
  return taken.sort((a, b) => a.id - b.id);
}

export async function acknowledge(
  services: Services,
  write: Write,
  acknowledgements: readonly Acknowledgement[]
): Promise<void> {
  const offers = (await takePushes(write, acknowledgements)).filter(({ kind }) => kind === 'alarm');
  for (const alarmId of new Set(offers.map((offer) => offer.alarmId))) {
    const shown = offers.filter((offer) => offer.alarmId === alarmId);
    const rounds = new Map(shown.map(({ volunteerId, round }) => [volunteerId, round]));
    await changeAlarm(services, write, alarmId, (alarm) => confirmShown(alarm, rounds));
  }
}
