import {
  availabilityInputSchema,
  availabilitySchema,
  deviceInputSchema,
  isPaused,
  profileInputSchema,
  profileSchema,
} from '@cpr-alert/core';

import { writeAs } from '@/auth/sessions';
import { leaveInPeace } from '@/dispatch/answers';
import { type Api, noContent } from '@/http/api';
import { type Services } from '@/services';

import { deleteAccount } from './accounts';
import { readAvailability, saveAvailability } from './availability';
import { registerDevice, signOut } from './device';
import { readProfile, saveProfile } from './profile';

export function accountRoutes(api: Api, services: Services): void {
  const { db, dialect, store } = services;
  const { timeZone } = services.settings;

  api.get('/profile', { schema: { summary: 'Read your profile', response: { 200: profileSchema } } }, ({ session }) =>
    readProfile(db, session.volunteerId, store.moment())
  );

  api.put(
    '/profile',
    {
      schema: {
        summary: 'Register, or change your profile',
        body: profileInputSchema,
        response: { 200: profileSchema },
      },
    },
    ({ session, body }) => writeAs(store, session, (write) => saveProfile(write, session.volunteerId, body))
  );

  api.get(
    '/availability',
    { schema: { summary: 'Read when you can be called', response: { 200: availabilitySchema } } },
    async ({ session }) => ({ ...(await readAvailability(db, session.volunteerId)), timeZone })
  );

  api.put(
    '/availability',
    {
      schema: {
        summary: 'Set when you can be called',
        body: availabilityInputSchema,
        response: { 200: availabilitySchema },
      },
    },
    async ({ session, body }) => {
      await writeAs(store, session, async (write) => {
        await saveAvailability(write, session.volunteerId, body);
        if (isPaused(body, write.moment)) await leaveInPeace(services, write, session.volunteerId);
      });
      return { ...body, timeZone };
    }
  );

  api.put(
    '/device',
    { schema: { summary: 'Make this phone your one device', body: deviceInputSchema, response: noContent } },
    async ({ session, body }, reply) => {
      await writeAs(store, session, (write) => registerDevice(write, session, body));
      return reply.code(204).send();
    }
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session, with its device and fix', response: noContent } },
    async ({ session }, reply) => {
      await writeAs(store, session, (write) => signOut(write, session));
      return reply.code(204).send();
    }
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete your account', response: noContent } },
    async ({ session }, reply) => {
      await writeAs(store, session, (write) => deleteAccount(services, write, session.volunteerId));
      await dialect.scrub(db);
      return reply.code(204).send();
    }
  );
}
