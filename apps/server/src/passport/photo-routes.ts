import { MAX_PHOTO_BYTES, photoSchema, type Profile, profileSchema } from '@cpr-alert/core';

import { type Session, writeAs } from '@/auth/sessions';
import { type Api } from '@/http/api';
import { sendError } from '@/http/error-handler';
import { HttpError } from '@/http/errors';
import { type Services } from '@/services';
import { readProfile } from '@/volunteers/profile';

import { readPhoto, savePhoto } from './photos';
import { photoTooLarge, toPortrait } from './portrait';

/** Base64 takes a third more, and some encoders add line breaks. */
const UPLOAD_LIMIT_BYTES = 1.5 * MAX_PHOTO_BYTES;

export function photoRoutes(api: Api, { db, store }: Services): void {
  const replacePhoto = (session: Session, jpeg: Buffer | null): Promise<Profile> =>
    writeAs(store, session, async (write) => {
      await savePhoto(write, session.volunteerId, jpeg);
      return readProfile(write.db, session.volunteerId, write.moment);
    });

  api.get(
    '/profile/photo',
    { schema: { summary: 'Read your passport photo', response: { 200: photoSchema } } },
    async ({ session }) => {
      const base64 = await readPhoto(db, session.volunteerId);
      if (!base64) throw new HttpError(404, 'no_photo', 'You have no photo.');
      return { base64 };
    }
  );

  api.put(
    '/profile/photo',
    {
      bodyLimit: UPLOAD_LIMIT_BYTES,
      errorHandler: (error, request, reply) =>
        sendError(error.statusCode === 413 ? photoTooLarge() : error, request, reply),
      schema: { summary: 'Set your passport photo', body: photoSchema, response: { 200: profileSchema } },
    },
    async ({ session, body }) => replacePhoto(session, await toPortrait(Buffer.from(body.base64, 'base64')))
  );

  api.delete(
    '/profile/photo',
    { schema: { summary: 'Remove your passport photo', response: { 200: profileSchema } } },
    ({ session }) => replacePhoto(session, null)
  );
}
