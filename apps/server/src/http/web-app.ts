import { existsSync } from 'node:fs';
import path from 'node:path';

import serveStatic from '@fastify/static';

import { type Api } from './api';
import { HttpError } from './errors';

/** The build puts the web app beside the server's bundle. */
const WEB_ROOT = path.join(import.meta.dirname, '../web');

/** Serves the app's web build. Its routes exist only in the browser, so any page asked for gets its one document. */
export async function serveWebApp(api: Api): Promise<void> {
  const isBuilt = existsSync(path.join(WEB_ROOT, 'index.html'));
  if (isBuilt) await api.register(serveStatic, { root: WEB_ROOT });

  api.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (wantsPage && isBuilt) return reply.sendFile('index.html');
    const hint = wantsPage ? ' The web app is not built: run npm run build.' : '';
    throw new HttpError(404, 'not_found', `There is no such route.${hint}`);
  });
}
