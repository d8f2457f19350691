import { type Api } from './api';
import { sendError } from './error-handler';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Called so often that a success is logged only at the debug level. */
    routine?: boolean;
  }
}

const REPLY_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** Any body is read as JSON, whatever its label, and an empty one as none: an alarm must not fail on a header. */
function readBodiesAsJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : void parseJson(request, body, done)
  );
}

/** Logs the route's pattern and never the URL, which may hold a token or a position. */
function logRequests(api: Api): void {
  api.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    const { url: route, config } = request.routeOptions;
    const level = config.routine && statusCode < 400 ? 'debug' : 'info';
    api.log[level]({ method: request.method, route, statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}

/** What holds for every route. */
export function applyConventions(api: Api): void {
  readBodiesAsJson(api);
  logRequests(api);
  api.setErrorHandler(sendError);
  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(REPLY_HEADERS);
    done();
  });
}
