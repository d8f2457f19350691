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

const pushesFor = prepared((db, volunteerIds: readonly string[]) =>
  db.selectFrom('pushes').selectAll().where('volunteerId', 'in', volunteerIds)
);
const removePushes = prepared((db, ids: readonly number[]) => db.deleteFrom('pushes').where('id', 'in', ids));

/** Removes the pushes named, as far as they are those of whoever names them. Naming many costs no more reads. */
async function takePushes({ db }: Write, acknowledgements: readonly Acknowledgement[]): Promise<Tables['pushes'][]> {
  const byVolunteer = new Map<string, Acknowledgement[]>();
  for (const one of acknowledgements)
    byVolunteer.set(one.volunteerId, [...(byVolunteer.get(one.volunteerId) ?? []), one]);
  const isNamed = ({ id, volunteerId }: Tables['pushes']): boolean =>
    byVolunteer.get(volunteerId)?.some(({ ids }) => ids.includes(id)) ?? false;

  const taken: Tables['pushes'][] = [];
  for (const ids of chunks([...byVolunteer.keys()])) taken.push(...(await pushesFor(db, ids)).filter(isNamed));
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
