import { maxHeaderSize } from 'node:http';

import fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { aedRoutes } from '@/aeds/routes';
import { areaRoutes } from '@/area/routes';
import { guardWithDispatchKey, guardWithSession } from '@/auth/guards';
import { signInRoutes } from '@/auth/routes';
import { answerPageRoutes } from '@/dispatch/answer-page-routes';
import { callRoutes } from '@/dispatch/call-routes';
import { controlRoomRoutes } from '@/dispatch/control-room-routes';
import { faqRoutes } from '@/faq/routes';
import { locationRoutes } from '@/locations/routes';
import { photoRoutes } from '@/passport/photo-routes';
import { checkPageRoutes, passportRoutes } from '@/passport/routes';
import { pushRoutes } from '@/push/routes';
import { type Services } from '@/services';
import { accountRoutes } from '@/volunteers/account-routes';
import { addressRoutes } from '@/volunteers/address-routes';

import { type Api } from './api';
import { applyConventions } from './conventions';
import { sendError } from './error-handler';
import { healthRoutes } from './health';
import { publishOpenApi } from './openapi';
import { limitRate, SIGN_IN_LIMIT, VOLUNTEER_LIMIT } from './rate-limits';
import { serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Given to Fastify at once, so that it does not load Ajv, which is slow. Its types know only Ajv's compilers. */
const ZOD_COMPILERS: object = { buildValidator: () => validatorCompiler, buildSerializer: () => serializerCompiler };

export type Routes = (api: Api, services: Services) => void;

const OPEN_ROUTES: Routes[] = [healthRoutes, answerPageRoutes, checkPageRoutes];
const VOLUNTEER_ROUTES: Routes[] = [
  accountRoutes,
  addressRoutes,
  locationRoutes,
  pushRoutes,
  callRoutes,
  aedRoutes,
  areaRoutes,
  faqRoutes,
  passportRoutes,
  photoRoutes,
];

/** A route is guarded by the scope that it is listed in, so none can forget its guard. */
export async function buildApi(
  services: Services,
  dispatchKey: string,
  moreControlRoomRoutes: Routes[] = []
): Promise<Api> {
  const { db, log, settings } = services;
  const api: Api = fastify({
    loggerInstance: log as FastifyBaseLogger,
    // No line is logged per request id, and a logger for each held poll adds up.
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    return503OnClosing: false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A link that got mangled must still reach its page, which says that it is not valid.
    routerOptions: { maxParamLength: maxHeaderSize },
    trustProxy: settings.trustProxy,
    frameworkErrors: sendError,
    schemaController: { compilersFactory: ZOD_COMPILERS },
  }).withTypeProvider<ZodTypeProvider>();
  applyConventions(api);
  await publishOpenApi(api);
  await serveWebApp(api);

  for (const routes of OPEN_ROUTES) await api.register(async (scope: Api) => routes(scope, services));

  await api.register(async (scope: Api) => {
    if (!settings.testEndpoints) await limitRate(scope, SIGN_IN_LIMIT);
    signInRoutes(scope, services);
  });

  await api.register(async (scope: Api) => {
    scope.addHook('onRequest', (request) => services.turns.wait(request.routeOptions.config.lane));
    guardWithSession(scope, db);
    if (!settings.testEndpoints) await limitRate(scope, VOLUNTEER_LIMIT);
    for (const routes of VOLUNTEER_ROUTES) routes(scope, services);
  });

  await api.register(async (scope: Api) => {
    guardWithDispatchKey(scope, dispatchKey);
    for (const routes of [controlRoomRoutes, ...moreControlRoomRoutes]) routes(scope, services);
  });

  return api;
}
