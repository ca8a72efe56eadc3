import { DAY, MINUTE } from '@crowd/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/scratch-database';
import { TestServer } from '../testing/test-server';

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let one, two, user, place;

  beforeAll(async () => {
    one = await TestServer.start();
    two = await TestServer.start({ beside: one });
  });
  afterAll(async () => {
    await two.close();
    await one.close();
  });
  beforeEach(async () => {
    one.clock.advance(DAY);
    user = await one.signUp();
    place = await one.addPlace();
  });

  const onBoth = (times, call) =>
    Promise.all(Array.from({ length: times }, (_, n) => call(n % 2 ? one : two, n)));
  const successes = (answers) => answers.filter(({ status }) => status < 300);

  test('the cooldown, the daily limit and the limit on codes hold across them', async () => {
    expect(successes(await onBoth(10, (server) => user.on(server).scan(place, 9)))).toHaveLength(1);
    const others = await onBoth(10, () => one.addPlace());
    expect(successes(await onBoth(10, (s, n) => user.on(s).scan(others[n], 9)))).toHaveLength(5);
    const ask = (server) => server.anonymous.post('/auth/code', { email: 'both@example.com' });
    expect(successes(await onBoth(10, ask))).toHaveLength(5);
  });

  test("a scan on one reaches the other's sockets and list", async () => {
    const socket = await user.on(two).listen();
    const listed = async () =>
      (await user.on(two).get('/places?city=BLR')).body.places.find(({ id }) => id === place.id);
    await expect.poll(listed).toMatchObject({ level: 'unknown' });
    await user.scan(place, 39);

    await socket.next('place.level', (event) => event.place.id === place.id);
    await expect.poll(listed, { timeout: 5000 }).toMatchObject({ level: 'packed' });
  });

  test('signing out on one ends the session and the socket on the other', async () => {
    const socket = await user.on(two).listen();
    await user.post('/auth/sign-out');

    expect(await socket.closed).toBe(4401);
    expect((await user.on(two).get('/places?city=BLR')).status).toBe(401);
  });

  test('a level expires once, and a watcher is told of a change once, though both servers work', async () => {
    const sockets = await onBoth(2, (server) => user.on(server).listen());
    await user.put(`/places/${place.id}/watch`);
    const scanners = await one.signUpMany(4);
    await onBoth(4, (server, n) => scanners[n].on(server).scan(place, 39));
    one.clock.advance(45 * MINUTE);
    await onBoth(4, (server) => server.runJobs());

    const isExpiry = (event) => event.place.id === place.id && event.place.level === 'unknown';
    for (const socket of sockets) {
      await socket.next('place.level', isExpiry);
      await socket.flush();
      expect(socket.heard('place.level').filter(isExpiry)).toHaveLength(1);
      expect(socket.heard('notification')).toHaveLength(1);
    }
    expect((await user.get('/me/notifications')).body.notifications).toHaveLength(1);
  });
});
