import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { shippedFiles } from '../shipped-files';
import { notFound, Refusal } from './refusal';

export const WEB_APP_PATH = '/app/';
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

export function isWebAppBuilt(): boolean {
  return existsSync(join(shippedFiles.webApp, 'index.html'));
}

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app'])
    app.get(path, hidden, (_, reply) => reply.redirect(WEB_APP_PATH));

  await app.register(fastifyStatic, {
    root: shippedFiles.webApp,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const lifetime = NAMED_BY_CONTENT.test(file) ? 'max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', lifetime);
      response.setHeader('vary', 'accept-encoding');
    },
  });

  app.get<{ Params: { '*': string } }>(`${WEB_APP_PATH}*`, hidden, (request, reply) => {
    if (!isWebAppBuilt()) {
      throw new Refusal('not_found', 'The web app is not built. Run "npm run build:web".');
    }
    const path = request.params['*'];
    if (path.includes('\0') || path.includes('../')) throw notFound('file');
    // The API's "no-store" would override each file's own lifetime.
    reply.removeHeader('cache-control');
    // Anything that is not a file is one of the app's own screens.
    return reply.header('x-frame-options', 'DENY').sendFile(extname(path) ? path : 'index.html');
  });
}
