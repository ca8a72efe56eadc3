import { HEARTBEAT_INTERVAL } from '@crowd/core';
import { SEEDED } from '@crowd/core/testing';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { TestSocket } from '../testing/test-socket';
import { AUTH_DEADLINE } from './conversation';

const server = await serveForTests();
const user = await server.signUp();
const ABRUPT_CLOSE = 1006;

afterEach(() => vi.useRealTimers());

test("a scan reaches its city's sockets and no others, and names nobody", async () => {
  const place = await server.addPlace({ city: 'GOA' });
  const [inGoa, inDelhi] = [await user.listen('GOA'), await user.listen('DEL')];
  await server.count(place, 35);

  expect(await inGoa.next('place.level')).toEqual({
    type: 'place.level',
    city: 'GOA',
    place: expect.objectContaining({ id: place.id, version: 1, level: 'packed', medianCount: 35 }),
  });
  await inDelhi.flush();
  expect(inDelhi.heard('place.level')).toEqual([]);
});

test('switching city leaves the old one, and replays what a list could still be missing', async () => {
  const [left, joined] = [
    await server.addPlace({ city: 'GGN' }),
    await server.addPlace({ city: 'BOM' }),
  ];
  const socket = await user.listen('GGN');
  await server.count(joined, 5);
  socket.send({ type: 'subscribe', city: 'BOM' });
  await socket.next('ready');
  await server.count(left, 5);
  await socket.flush();

  expect(socket.heard('place.level').map(({ place }) => place.id)).toEqual([joined.id]);
});

test('a wrong token, or one with no profile yet, is closed as signed out', async () => {
  for (const token of ['made-up', (await server.signIn('new@example.com')).token]) {
    const socket = await TestSocket.open(server.url);
    socket.send({ type: 'auth', token, city: 'BLR' });
    expect(await socket.closed).toBe(4401);
    expect(socket.events).toEqual([]);
  }
});

test('any odd message closes that socket alone', async () => {
  const bystander = await user.listen();
  const odd = fc.oneof(
    fc.json(),
    fc.string({ unit: 'binary' }),
    fc.uint8Array(),
    fc.constantFrom('x'.repeat(5000), '{"type":"subscribe","city":"PUNE"}', '{"type":"auth"}'),
  );
  await fc.assert(
    fc.asyncProperty(odd, fc.boolean(), async (message, signedIn) => {
      const socket = signedIn ? await user.listen() : await TestSocket.open(server.url);
      socket.raw.send(message);
      expect([1008, 1009]).toContain(await socket.closed);
    }),
    { ...SEEDED, numRuns: 60 },
  );
  await bystander.flush();
});

test('a socket that floods is dropped', async () => {
  const socket = await user.listen();
  for (let sent = 0; sent < 200; sent++) socket.send({ type: 'ping' });
  expect(await socket.closed).toBe(ABRUPT_CLOSE);
});

test('a socket that never signs in is dropped, and so is one that stops answering', async () => {
  vi.useFakeTimers({
    toFake: ['setInterval', 'clearInterval', 'setTimeout'],
    shouldAdvanceTime: true,
  });
  const [stranger, silent] = [await TestSocket.open(server.url), await user.listen()];
  silent.raw.pause();

  vi.advanceTimersByTime(AUTH_DEADLINE);
  expect(await stranger.closed).toBe(ABRUPT_CLOSE);
  vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL);
  silent.raw.resume();
  expect(await silent.closed).toBe(ABRUPT_CLOSE);
});

test('a reader that falls far behind is dropped, and the others hear everything', async () => {
  const [slow, quick] = [await user.listen('DEL'), await user.listen('DEL')];
  slow.raw.pause();
  const event = { type: 'places.changed', city: 'DEL', padding: 'x'.repeat(50_000) };
  for (let sent = 0; sent < 400; sent++) {
    server.context.bus.deliverHere({ kind: 'city', event });
    await quick.next('places.changed');
  }
  slow.raw.resume();

  expect(await slow.closed).toBe(ABRUPT_CLOSE);
  expect(slow.heard('places.changed').length).toBeLessThan(400);
});
