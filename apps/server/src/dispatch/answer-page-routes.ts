import { answerInputSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { type Api } from '@/http/api';
import { toHttpError } from '@/http/error-handler';
import { sendPage } from '@/http/page';
import { type Services } from '@/services';

import { unknownAlarm } from './alarm-store';
import { answerUrl, holderOf, type LinkHolder } from './answer-link';
import { answerPage, noticePage } from './answer-page';
import { applyAnswer } from './answers';
import { readCall } from './timeline';

const linkParams = z.object({ token: z.string() });

/** The page behind the link in an SMS. Give it a scope of its own: it turns errors into pages. */
export function answerPageRoutes(api: Api, services: Services): void {
  const pagePath = (token: string): string => new URL(answerUrl(services.publicUrl(), token)).pathname;
  const requireHolder = (token: string): LinkHolder => {
    const holder = holderOf(services.sign, token);
    if (!holder) throw unknownAlarm();
    return holder;
  };

  api.setErrorHandler((error, request, reply) => {
    const { statusCode } = toHttpError(error, request.log);
    const page =
      statusCode < 500
        ? noticePage('This link is not valid', 'Open the whole link from your text message, or open the app.')
        : noticePage('That did not go through', 'Reload this page. If it fails again, call the emergency number.');
    return sendPage(reply.code(statusCode), page);
  });

  api.get(
    '/a/:token',
    { schema: { summary: 'The page behind the link in an alarm SMS', params: linkParams } },
    async ({ params: { token } }, reply) => {
      const { volunteerId, alarmId } = requireHolder(token);
      return sendPage(reply, answerPage(await readCall(services, volunteerId, alarmId), pagePath(token)));
    }
  );

  api.post(
    '/a/:token/:action',
    { schema: { summary: 'Answer from that page', params: linkParams.extend(answerInputSchema.shape) } },
    async ({ params: { token, action } }, reply) => {
      const answer = { ...requireHolder(token), action };
      await services.store.write((write) => applyAnswer(services, write, answer));
      // A refused answer needs no message of its own: the page shows how things stand.
      return reply.redirect(pagePath(token), 303);
    }
  );
}
