import { listPlaces } from '@crowd/core';
import { negotiate } from '@fastify/accept-negotiator';
import { route } from '../http/route';
import { ENCODINGS } from './list-snapshot';

export default route(listPlaces, async ({ context, query, request, reply }) => {
  const snapshot = await context.cityLists.snapshotOf(query.city);
  reply.header('etag', snapshot.etag).header('vary', 'accept-encoding');
  if (request.headers['if-none-match']?.includes(snapshot.etag)) return reply.code(304).send();

  const encoding = negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
  const body = await snapshot.bodyIn(encoding);
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(body);
});
