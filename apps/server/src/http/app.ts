import { SECOND, SERVER_TIME_HEADER } from '@crowd/core';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { serveEvents } from '../realtime/events-route';
import { drainOnClose } from './draining';
import { MAX_BODY_BYTES, sendError } from './errors';
import { serveOpenApi } from './openapi';
import { createRateLimits } from './rate-limits';
import { notFound, Refusal } from './refusal';
import { routes } from './routes';
import { serveWebApp } from './web-app';

const REQUEST_DEADLINE = 20 * SECOND;
const JSON_TYPE = /^application\/json\s*(;|$)/i;

/** Clients often label a call that has no body, as JSON or as a form, which Fastify would refuse. */
function parseJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, text, done) => {
    if (text === '' || request.is404) return done(null, undefined);
    if (JSON_TYPE.test(request.headers['content-type'] ?? '')) return parse(request, text, done);
    done(new Refusal('unsupported_type', 'Send the body as application/json.'));
  });
}

function addCommonHeaders({ clock }: Context, reply: FastifyReply): FastifyReply {
  return reply.headers({
    [SERVER_TIME_HEADER]: new Date(clock.now()).toISOString(),
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
}

export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_DEADLINE,
    trustProxy: context.settings.trustedProxies,
    // While draining, a request on an open connection is still answered in full.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      void sendError(context, error, addCommonHeaders(context, reply)),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, _request, reply) => sendError(context, error, reply));
  app.setNotFoundHandler((_request, reply) => sendError(context, notFound('address'), reply));
  app.decorateRequest('session', null);
  parseJsonBodies(app);
  drainOnClose(app);

  app.addHook('onRequest', (_request, reply, done) => {
    addCommonHeaders(context, reply);
    done();
  });
  // Any origin may call, since a bearer token is never sent by a browser on its own.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
  });

  const limits = await createRateLimits(app, context.clock);
  await serveOpenApi(app);
  await serveEvents(app, context, limits);
  await serveWebApp(app);
  for (const addRoute of routes) addRoute(app, context, limits);
  return app;
}
