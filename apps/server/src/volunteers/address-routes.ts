import { type AddressInput, addressInputSchema, addressSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { writeAs } from '@/auth/sessions';
import { geocode } from '@/gazetteer/geocode';
import { type Api, idParams, noContent } from '@/http/api';
import { type Services } from '@/services';

import { addAddress, changeAddress, type GeocodedAddress, listAddresses, removeAddress } from './addresses';

export function addressRoutes(api: Api, { db, store }: Services): void {
  const locate = async (typed: AddressInput): Promise<GeocodedAddress> => ({ ...typed, ...(await geocode(db, typed)) });

  api.get(
    '/addresses',
    { schema: { summary: 'List your addresses', response: { 200: z.array(addressSchema) } } },
    ({ session }) => listAddresses(db, session.volunteerId)
  );

  api.post(
    '/addresses',
    { schema: { summary: 'Add an address', body: addressInputSchema, response: { 201: addressSchema } } },
    async ({ session, body }, reply) => {
      const address = await locate(body);
      return reply
        .code(201)
        .send(await writeAs(store, session, (write) => addAddress(write, session.volunteerId, address)));
    }
  );

  api.put(
    '/addresses/:id',
    {
      schema: {
        summary: 'Change an address',
        params: idParams,
        body: addressInputSchema,
        response: { 200: addressSchema },
      },
    },
    async ({ session, params, body }) => {
      const address = await locate(body);
      return writeAs(store, session, (write) =>
        changeAddress(write, session.volunteerId, { ...address, id: params.id })
      );
    }
  );

  api.delete(
    '/addresses/:id',
    { schema: { summary: 'Delete an address', params: idParams, response: noContent } },
    async ({ session, params }, reply) => {
      await writeAs(store, session, (write) => removeAddress(write, session.volunteerId, params.id));
      return reply.code(204).send();
    }
  );
}
