import {
  LONGEST_POLL_S,
  pushAckSchema,
  pushQuerySchema,
  type PushReply,
  pushReplySchema,
  SECOND_MS,
  toIso,
} from '@cpr-alert/core';

import { requireSession } from '@/auth/sessions';
import { GroupCommit } from '@/db/group-commit';
import { type Api, noContent, sentAsBuilt } from '@/http/api';
import { type Services } from '@/services';

import { acknowledge, type Acknowledgement } from './acknowledgements';
import { listPushes } from './inbox';

export function pushRoutes(api: Api, services: Services): void {
  const { db, store, clock, longPolls, turns } = services;
  const acknowledgements = new GroupCommit((group: Acknowledgement[]) =>
    store.write(async (write) => {
      await acknowledge(services, write, group);
      return group;
    })
  );

  api.get(
    '/push',
    {
      ...sentAsBuilt,
      config: { routine: true, lane: 'poll' },
      schema: {
        summary: 'Wait for alarms, cancellations and closings',
        querystring: pushQuerySchema,
        response: { 200: pushReplySchema },
      },
    },
    async ({ session, query }, reply) => {
      const read = async (): Promise<PushReply> => {
        const now = clock.now();
        return { serverTime: toIso(now), messages: await listPushes(db, session.volunteerId, query.after, now) };
      };

      // Watching starts before the first read, so a push that lands between the two is not missed.
      const watch = longPolls.watch(session.volunteerId, Math.min(query.waitS, LONGEST_POLL_S) * SECOND_MS);
      reply.raw.once('close', () => watch.end());
      const waiting = await read();
      if (waiting.messages.length > 0 || query.waitS === 0) return waiting;

      await turns.wait((await watch.done) === 'alarm' ? 'alarm' : 'poll');
      const [woken] = await Promise.all([read(), requireSession(db, session.tokenHash)]);
      return woken;
    }
  );

  api.post(
    '/push/ack',
    {
      config: { routine: true },
      schema: { summary: 'Confirm that pushes were shown', body: pushAckSchema, response: noContent },
    },
    async ({ session, body }, reply) => {
      await acknowledgements.add({ volunteerId: session.volunteerId, ids: body.ids });
      return reply.code(204).send();
    }
  );
}
