import {
  CERTIFICATE_YEARS,
  MINIMUM_AGE,
  type Moment,
  type Profile,
  type ProfileInput,
  type RegistrationProblem,
  registrationProblems,
  standingOf,
  statusOf,
  toIso,
} from '@cpr-alert/core';

import { notSignedIn } from '@/auth/sessions';
import { type Db } from '@/db/schema';
import { type Write } from '@/db/store';
import { HttpError } from '@/http/errors';
import { stampVolunteer } from '@/roster/stamps';

import { changeDetails, parseDetails } from './details';

const PROBLEM_MESSAGES: Record<RegistrationProblem['code'], string> = {
  too_young: `You must be at least ${MINIMUM_AGE} years old to volunteer.`,
  certificate_in_future: 'The date of your CPR certificate cannot be in the future.',
  certificate_expired: `Your CPR certificate is more than ${CERTIFICATE_YEARS} years old. Renew it to volunteer.`,
};

export async function readProfile(db: Db, volunteerId: string, moment: Moment): Promise<Profile> {
  const row = await db
    .selectFrom('volunteers')
    .leftJoin('devices', 'devices.volunteerId', 'volunteers.id')
    .innerJoin('slots', 'slots.id', 'detailsSlot')
    .select(['content', 'cprCertDate', 'volunteerCode', 'pausedUntil', 'createdAt', 'locationMode', 'photoRevision'])
    .where('volunteers.id', '=', volunteerId)
    .executeTakeFirstOrThrow(notSignedIn);

  const { phone, firstName, lastName, birthDate } = parseDetails(row.content);
  const { cprCertDate, volunteerCode, pausedUntil, photoRevision } = row;
  return {
    id: volunteerId,
    phone,
    firstName,
    lastName,
    birthDate,
    cprCertDate,
    volunteerCode,
    pausedUntil,
    photoPath: photoRevision === null ? null : `/profile/photo?v=${photoRevision}`,
    status: statusOf(standingOf({ ...row, availableNow: true, blocks: [] }), moment),
    locationMode: row.locationMode ?? 'none',
    createdAt: toIso(row.createdAt),
  };
}

export async function saveProfile(write: Write, volunteerId: string, input: ProfileInput): Promise<Profile> {
  const { db, moment } = write;
  const [problem] = registrationProblems(input, moment.date);
  if (problem) throw new HttpError(422, problem.code, PROBLEM_MESSAGES[problem.code], { field: problem.field });

  const { firstName, lastName, birthDate, cprCertDate } = input;
  await changeDetails(write, volunteerId, () => ({ firstName, lastName, birthDate }));
  await db
    .updateTable('volunteers')
    .set(({ fn, val }) => ({
      cprCertDate,
      registeredAt: fn.coalesce('registeredAt', val(moment.now)),
    }))
    .where('id', '=', volunteerId)
    .execute();
  await stampVolunteer(write, volunteerId);
  return readProfile(db, volunteerId, moment);
}
