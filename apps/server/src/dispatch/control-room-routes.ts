import { type Alarm, alarmInputSchema, closeAlarm, endInputSchema, reportSchema } from '@cpr-alert/core';

import { type Api, idParams, sentAsBuilt } from '@/http/api';
import { type Services } from '@/services';

import { loadAlarm } from './alarm-store';
import { changeAlarm } from './changes';
import { raiseAlarm } from './raise';
import { toReport } from './report';

export function controlRoomRoutes(api: Api, services: Services): void {
  const { db, store } = services;

  api.post(
    '/dispatch/alarms',
    {
      ...sentAsBuilt,
      schema: {
        summary: 'Raise an alarm; a repeat of the same incident alerts nobody twice',
        body: alarmInputSchema,
        response: { 200: reportSchema, 201: reportSchema },
      },
    },
    async ({ body }, reply) => {
      const { record, isNew } = await store.write((write) => raiseAlarm(services, write, body), 'controlRoom');
      return reply.code(isNew ? 201 : 200).send(toReport(record));
    }
  );

  api.get(
    '/dispatch/alarms/:id',
    { schema: { summary: 'See who was alerted and who is coming', params: idParams, response: { 200: reportSchema } } },
    async ({ params }) => toReport(await loadAlarm(db, params.id))
  );

  api.post(
    '/dispatch/alarms/:id/end',
    { schema: { summary: 'End an alarm', params: idParams, body: endInputSchema, response: { 200: reportSchema } } },
    async ({ params, body }) => {
      const close = (alarm: Alarm): Alarm => closeAlarm(alarm, body.reason);
      return toReport(await store.write((write) => changeAlarm(services, write, params.id, close), 'controlRoom'));
    }
  );
}
