import { REFUSAL_STATUS, SECOND, type RefusalBody } from '@crowd/core';
import type { FastifyError, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { DatabaseUnavailable } from '../db/errors';
import { Refusal } from './refusal';

export const MAX_BODY_BYTES = 16 * 1024;

function describeInvalidInput({ validation = [], validationContext }: FastifyError): Refusal {
  if (validationContext === 'params') return new Refusal('not_found', 'That was not found.');
  const problems = validation.slice(0, 3).map(({ instancePath, message = '' }) => {
    const field = instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return `${field}: ${message.slice(0, 200)}`;
  });
  return new Refusal('invalid_input', problems.join('; '));
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailable) {
    return new Refusal('unavailable', 'The service is briefly unavailable. Try again shortly.');
  }
  if (error.validation) return describeInvalidInput(error);
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal('too_large', `A request body may be at most ${MAX_BODY_BYTES} bytes.`);
  }
  if (status < 500) return new Refusal('bad_request', error.message.slice(0, 200));
  return new Refusal('internal', 'Something went wrong on our side.');
}

export function sendError(context: Context, error: unknown, reply: FastifyReply): FastifyReply {
  const { code, message, retryAt } = asRefusal(error as FastifyError);
  const status = REFUSAL_STATUS[code];
  const body: RefusalBody = { code, message };
  if (retryAt !== undefined) {
    body.retryAt = new Date(retryAt).toISOString();
    reply.header('retry-after', Math.ceil((retryAt - context.clock.now()) / SECOND));
  }
  if (status >= 500) {
    context.log.error({ err: error, route: reply.request.routeOptions.url }, 'Request failed');
  }
  return reply.code(status).type('application/json').send(JSON.stringify(body));
}
