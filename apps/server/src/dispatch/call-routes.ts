import { answerInputSchema, type Call, callSchema, callsQuerySchema, refusedAnswerSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { writeAs } from '@/auth/sessions';
import { type Api, idParams, sentAsBuilt } from '@/http/api';
import { type Services } from '@/services';

import { applyAnswer } from './answers';
import { listCalls, listRecentCalls, readCall } from './timeline';
import { whyNotNeeded } from './wording';

function whyRefused({ response, closeReason, cancelReason }: Call): string {
  if (closeReason || cancelReason) return `You are no longer needed. ${whyNotNeeded(closeReason, cancelReason)}`;
  if (response === 'expired') return 'The time to answer this alarm has passed.';
  if (response === 'none') return 'You have not accepted this alarm.';
  return `You have already ${response} this alarm.`;
}

export function callRoutes(api: Api, services: Services): void {
  api.get(
    '/alarms',
    {
      ...sentAsBuilt,
      config: { routine: true },
      schema: {
        summary: 'List your latest calls, newest first',
        querystring: callsQuerySchema,
        response: { 200: z.array(callSchema) },
      },
    },
    ({ session, query }) => (query.scope === 'recent' ? listRecentCalls : listCalls)(services, session.volunteerId)
  );

  api.get(
    '/alarms/:id',
    {
      config: { routine: true },
      schema: { summary: 'Read one of your calls', params: idParams, response: { 200: callSchema } },
    },
    ({ session, params }) => readCall(services, session.volunteerId, params.id)
  );

  api.post(
    '/alarms/:id/respond',
    {
      config: { lane: 'answer' },
      schema: {
        summary: 'Accept, decline, withdraw or arrive',
        params: idParams,
        body: answerInputSchema,
        response: { 200: callSchema, 409: refusedAnswerSchema },
      },
    },
    async ({ session, params, body }, reply) => {
      const answer = { alarmId: params.id, volunteerId: session.volunteerId, action: body.action };
      const { call, refused } = await writeAs(services.store, session, (write) => applyAnswer(services, write, answer));
      return refused ? reply.code(409).send({ ...call, error: 'answer_refused', message: whyRefused(call) }) : call;
    }
  );
}
