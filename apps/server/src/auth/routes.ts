import { codeRequestSchema, MINUTE_MS, type SignIn, signInSchema, verifyRequestSchema } from '@cpr-alert/core';
import pTimeout from 'p-timeout';

import { type Api, noContent } from '@/http/api';
import { HttpError } from '@/http/errors';
import { SEND_TIMEOUT_MS } from '@/notify/notifier';
import { type Services } from '@/services';
import { findOrCreateVolunteer } from '@/volunteers/accounts';

import { CODE_LIFETIME_MS, issueCode, redeemCode } from './codes';
import { toE164 } from './phone';
import { startSession } from './sessions';

/** Not through the outbox: that would store the code, and whoever asked is waiting to hear if it failed. */
async function sendCode({ notifier, log }: Services, phone: string, code: string): Promise<void> {
  const text = `Your CPR Alert sign-in code is ${code}. It lasts ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`;
  try {
    const sending = notifier.sendSms({ phone, kind: 'code', text }, AbortSignal.timeout(SEND_TIMEOUT_MS));
    await pTimeout(Promise.resolve(sending), { milliseconds: SEND_TIMEOUT_MS });
  } catch (error) {
    log.warn({ err: error }, 'A sign-in code could not be sent');
    throw new HttpError(503, 'sms_unavailable', 'The code could not be sent. Try again in a minute.');
  }
}

export function signInRoutes(api: Api, services: Services): void {
  const { store, settings } = services;

  api.post(
    '/auth/code',
    { schema: { summary: 'Send a sign-in code by SMS', body: codeRequestSchema, response: noContent } },
    async (request, reply) => {
      const phone = toE164(request.body.phone, settings.country);
      await sendCode(services, phone, await store.write((write) => issueCode(write, phone)));
      return reply.code(204).send();
    }
  );

  api.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session token',
        body: verifyRequestSchema,
        response: { 200: signInSchema },
      },
    },
    async (request) => {
      const phone = toE164(request.body.phone, settings.country);
      const outcome = await store.write(async (write): Promise<SignIn | HttpError> => {
        const refusal = await redeemCode(write, phone, request.body.code);
        if (refusal) return refusal;
        const { id, registeredAt } = await findOrCreateVolunteer(write, phone);
        return { token: await startSession(write, id), registered: registeredAt !== null };
      });
      if (outcome instanceof HttpError) throw outcome;
      return outcome;
    }
  );
}
