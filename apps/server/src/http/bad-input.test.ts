import { MINUTE } from '@crowd/core';
import { SEEDED } from '@crowd/core/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { MODERATOR_EMAIL } from '../testing/test-server';

// Each route of /openapi.json starts from a request that is nearly right, so that odd values get
// past the first check. The caller is a moderator with a friend, a plan, a scan and a fix.

const server = await serveForTests();
const [caller, friend] = [await server.signUp({ email: MODERATOR_EMAIL }), await server.signUp()];
const place = await server.addPlace();
await caller.post('/friends/requests', { handle: friend.handle });
await friend.post(`/friends/requests/${caller.id}/accept`);
const startAt = new Date(server.clock.now() + 10 * MINUTE).toISOString();
const rename = { type: 'name', placeId: place.id, proposed: { name: 'Renamed' } };
const { plan } = (
  await caller.post('/plans', { placeIds: [place.id], startAt, inviteeIds: [friend.id] })
).body;
const ids = {
  places: place.id,
  plans: plan.id,
  scans: (await friend.scan(place, 12)).body.scan.id,
  fixes: (await friend.post('/fixes', rename)).body.fix.id,
};
const GOOD_VALUES = {
  ...rename,
  ...{ lat: place.lat, lng: place.lng, count: 12, city: 'BLR', q: 'test', period: 'all' },
  ...{ startAt, placeIds: [place.id], inviteeIds: [friend.id], userId: friend.id, going: true },
  ...{ email: 'new@example.com', code: '123456', birthDate: '1990-01-01', handle: 'someone' },
  ...{ displayName: 'Name', pixels: 'a'.repeat(256), ids: [], kind: 'person', note: 'Note' },
  ...{ decision: 'approve', reason: 'Reason', action: 'dismiss' },
};
const ENDS_THE_SESSION = ['delete /me', 'post /auth/sign-out'];

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'; drop table users; --", '<b>x</b>'],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59+23:59', '0000-01-01', 'constructor'],
    ...['a'.repeat(33), 'é'.repeat(3000), 'a'.repeat(20_000)],
  ),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    -1,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
    [[]],
    [null],
    ['nobody'],
    Array(999).fill('a'),
  ),
  oddText.map((text) => [text]),
  oddText.map((name) => ({ name })),
);
const oddBytes = fc.oneof(
  fc.uint8Array(),
  fc.json(),
  fc.constantFrom('{', '{"__proto__":{"a":1}}', '['.repeat(8000), '{"count":1e999}'),
);
const inUrl = (text) => encodeURIComponent(text.toWellFormed()).slice(0, 6000);

function requestsFor(path, { parameters = [], requestBody }) {
  const schema = requestBody?.content['application/json'].schema;
  const variants = schema ? (schema.oneOf ?? schema.anyOf ?? [schema]) : [];
  const fields = Object.keys(variants[0]?.properties ?? {});
  const targets = [...parameters, ...fields.map((name) => ({ in: 'body', name })), { in: 'bytes' }];

  return fc
    .tuple(fc.constantFrom(...targets), oddText, oddValue, oddBytes)
    .map(([target, text, value, bytes]) => {
      const pick = (name, good) =>
        target.in !== 'body' && target.name === name ? inUrl(text) : good;
      const good = (name) => (name === 'id' ? ids[path.split('/')[1]] : GOOD_VALUES[name]);
      const query = parameters
        .filter((parameter) => parameter.in === 'query')
        .flatMap(({ name }) => (pick(name, good(name)) ? `${name}=${pick(name, good(name))}` : []));
      const body = Object.fromEntries(fields.map((name) => [name, good(name)]));
      if (target.in === 'body') body[target.name] = value;
      return {
        url: `${path.replace(/{(\w+)}/g, (_, name) => pick(name, good(name) ?? 'nobody'))}?${query.join('&')}`,
        headers: target.in === 'header' ? { [target.name]: inUrl(text) } : {},
        body: target.in === 'bytes' ? bytes : JSON.stringify(body),
      };
    });
}

const { paths } = (await server.anonymous.get('/openapi.json')).body;
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ method, path, operation })),
);

let writingRoutes = 0;

describe.each(operations)('$method $path', ({ method, path, operation }) => {
  const isPublic = ['/auth/code', '/auth/verify', '/health'].includes(path);

  test.runIf(!isPublic)('needs a session', async () => {
    const answer = await server.anonymous.call(method.toUpperCase(), path.replace(/{\w+}/g, 'a'));
    expect(answer).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test.runIf(!ENDS_THE_SESSION.includes(`${method} ${path}`))(
    'takes odd input or refuses it with a code, and a refusal changes nothing',
    async () => {
      // A restart clears the flood guard, which would otherwise refuse the rest unread.
      if (method !== 'get' && ++writingRoutes % 6 === 0) await server.restart();
      let before = await dumpTables(server.context.db);
      await fc.assert(
        fc.asyncProperty(requestsFor(path, operation), async ({ url, headers, body }) => {
          const response = await fetch(server.url + url, {
            method: method.toUpperCase(),
            headers: {
              ...headers,
              authorization: `Bearer ${caller.token}`,
              'content-type': 'application/json',
            },
            body: method === 'get' ? undefined : body,
          });
          const text = await response.text();
          expect(response.status, text).toBeLessThan(500);
          expect(text).not.toContain('Too many requests');
          if (!response.ok) {
            expect(JSON.parse(text)).toMatchObject({
              code: expect.any(String),
              message: expect.any(String),
            });
          }
          if (method === 'get') return;
          const after = await dumpTables(server.context.db);
          if (!response.ok) expect(after).toEqual(before);
          before = after;
        }),
        { ...SEEDED, numRuns: 40 },
      );
    },
  );
});

test.each([
  ['/nowhere', {}, 404],
  ['/places/%E0%A4%A', {}, 400],
  [`/places/${'a'.repeat(101)}`, {}, 400],
  ['/app/..%2f..%2fpackage.json', {}, 404],
  ['/app/a%00.js', {}, 404],
  ['/auth/code', { method: 'POST', body: 'email=a@example.com' }, 415],
  [
    '/auth/code',
    { method: 'POST', body: new Blob(['1'.repeat(1e6)], { type: 'application/json' }) },
    413,
  ],
])('%s is refused in the same form', async (path, options, status) => {
  const response = await fetch(server.url + path, options);
  expect([response.status, Object.keys(await response.json())]).toEqual([
    status,
    ['code', 'message'],
  ]);
  expect(response.headers.has('x-server-time')).toBe(true);
});

test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
  'a call with no body works though its client labels it %s',
  async (type) => {
    const user = await server.signUp();
    const path = `/places/${(await server.addPlace()).id}/watch`;
    for (const method of ['PUT', 'DELETE']) {
      expect((await user.call(method, path, undefined, { 'content-type': type })).status).toBe(204);
    }
  },
);

test('an account that floods the server with writes is told to wait', async () => {
  const flooder = await server.signUp();
  // Signing up was the first of its 300.
  for (let sent = 1; sent < 300; sent++) expect((await flooder.patch('/me', {})).status).toBe(200);
  expect((await flooder.patch('/me', {})).body.code).toBe('rate_limited');
});
