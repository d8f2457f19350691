import { locationInputSchema, locationReplySchema } from '@cpr-alert/core';

import { notSignedIn } from '@/auth/sessions';
import { GroupCommit } from '@/db/group-commit';
import { type Api, sentAsBuilt } from '@/http/api';
import { type Services } from '@/services';

import { type LocationPost, storeFixes } from './fixes';

export function locationRoutes(api: Api, { store }: Services): void {
  const posts = new GroupCommit((group: LocationPost[]) => store.write((write) => storeFixes(write, group)));

  api.post(
    '/device/location',
    {
      ...sentAsBuilt,
      config: { routine: true },
      schema: { summary: 'Report where you are', body: locationInputSchema, response: { 200: locationReplySchema } },
    },
    async ({ session, body }) => {
      const reply = await posts.add({ session, fix: { ...body, at: Date.parse(body.at) } });
      if (!reply) throw notSignedIn();
      return reply;
    }
  );
}
