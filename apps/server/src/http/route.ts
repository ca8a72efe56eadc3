import { refusalSchema, type Endpoint, type ParsedRequestOf, type ReplyOf } from '@crowd/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { authorise } from './authorise';
import type { RateLimits } from './rate-limits';

type Caller<E extends Endpoint> = E extends { access: 'public' }
  ? object
  : E extends { access: 'verified' }
    ? { session: Session }
    : { session: Session; userId: string };

type Call<E extends Endpoint> = ParsedRequestOf<E> &
  Caller<E> & { context: Context; request: FastifyRequest; reply: FastifyReply };

type Handler<E extends Endpoint> = (call: Call<E>) => Promise<ReplyOf<E> | FastifyReply>;

export type Route = (app: FastifyInstance, context: Context, limits: RateLimits) => void;

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

/** Replies pass through the endpoint's schema, so a field that it does not name never leaves. */
export function route<E extends Endpoint>(endpoint: E, handler: Handler<E>): Route {
  const { method, path, summary, access = 'user', params, query, headers, body } = endpoint;
  const status = endpoint.reply ? (endpoint.status ?? 200) : 204;
  const schema = {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(headers && { headers }),
    ...(body && { body }),
    response: { [status]: endpoint.reply ?? z.void(), default: refusalSchema },
  };

  return (app, context, limits) =>
    app.route({
      method,
      url: path,
      schema,
      // Before the body is read, so that strangers cost as little as possible.
      async onRequest(request) {
        await limits.checkAddress(request);
        if (access === 'public') return;
        request.session = await authorise(context, access, request.headers.authorization);
        await limits.checkAccount(request);
      },
      handler(request, reply) {
        const { params, query, headers, body, session } = request;
        const userId = session?.userId;
        const call = { params, query, headers, body, session, userId, context, request, reply };
        reply.code(status);
        return handler(call as unknown as Call<E>);
      },
    });
}
