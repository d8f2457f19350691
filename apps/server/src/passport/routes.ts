import { type PassportToken, passportTokenSchema, toIso } from '@cpr-alert/core';
import { z } from 'zod';

import { type Api } from '@/http/api';
import { toHttpError } from '@/http/error-handler';
import { html, sendPage } from '@/http/page';
import { type Services } from '@/services';
import { readProfile } from '@/volunteers/profile';

import { checkPage, notValidPage } from './check-page';
import { readPhoto } from './photos';
import { claimOf, passportToken, TOKEN_LIFETIME_MS } from './token';

const SCAN_AGAIN = 'Ask the volunteer to open the passport in the app, and scan it again.';

export function passportRoutes(api: Api, { db, store, sign, publicUrl }: Services): void {
  api.get(
    '/passport-token',
    { schema: { summary: "A short-lived code for your passport's QR", response: { 200: passportTokenSchema } } },
    async ({ session: { volunteerId } }): Promise<PassportToken> => {
      const moment = store.moment();
      const { volunteerCode } = await readProfile(db, volunteerId, moment);
      const validUntil = moment.now + TOKEN_LIFETIME_MS;
      const code = passportToken(sign, { volunteerCode, validUntil });
      return { volunteerId, code, validUntil: toIso(validUntil), url: `${publicUrl()}/check/${code}` };
    }
  );
}

/** The page behind the QR code. Give it a scope of its own: it turns errors into pages. */
export function checkPageRoutes(api: Api, { db, store, sign }: Services): void {
  api.setErrorHandler((error, request, reply) =>
    sendPage(
      reply.code(toHttpError(error, request.log).statusCode),
      html`<h1>Could not check this passport</h1>
        <p>Reload this page to try again.</p>`
    )
  );

  api.get(
    '/check/:token',
    { schema: { summary: "The page behind a passport's QR code", params: z.object({ token: z.string() }) } },
    async ({ params }, reply) => {
      const moment = store.moment();
      const claim = claimOf(sign, params.token);
      if (!claim) return sendPage(reply.code(404), notValidPage(`This server did not make this code. ${SCAN_AGAIN}`));
      if (moment.now >= claim.validUntil)
        return sendPage(reply.code(410), notValidPage(`This code is too old. ${SCAN_AGAIN}`));

      const found = await db
        .selectFrom('volunteers')
        .select('id')
        .where('volunteerCode', '=', claim.volunteerCode)
        .executeTakeFirst();
      const holder = found && { ...(await readProfile(db, found.id, moment)), photo: await readPhoto(db, found.id) };
      return sendPage(reply.code(holder ? 200 : 404), checkPage(holder, moment.date));
    }
  );
}
