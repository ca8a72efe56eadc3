import { BOARD_STEP, DAY, MINUTE } from '@crowd/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { scanNewPlaces, signUpModerator } from '../testing/moderation';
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

  test("hiding on one takes a row off the other's board", async () => {
    const [user, viewer] = await one.signUpMany(2);
    await scanNewPlaces(one, user, 1);
    one.clock.advance(BOARD_STEP);
    const rows = async () =>
      (await viewer.on(two).get('/leaderboard?city=BLR')).body.rows.filter(
        ({ id }) => id === user.id,
      );
    expect(await rows()).toHaveLength(1);
    await user.patch('/me', { hiddenFromBoard: true });
    await expect.poll(rows).toEqual([]);
  });

  test('voids that race each other and new scans leave one bonus, and XP that adds up', async () => {
    const [moderator, place] = [await signUpModerator(one), await one.addPlace()];
    const [early, late] = [await one.signUpMany(6), await one.signUpMany(6)];
    const scanIds = [];
    for (const user of early) scanIds.push((await user.scan(place, 20)).body.scan.id);
    const answers = await Promise.all([
      ...scanIds.map((id, n) =>
        moderator.on(n % 2 ? one : two).post(`/scans/${id}/void`, { reason: 'Made up' }),
      ),
      ...late.map((user, n) => user.on(n % 2 ? one : two).scan(place, 20)),
    ]);

    expect(answers.filter(({ status }) => status >= 300)).toEqual([]);
    const xpOf = (users) => Promise.all(users.map(async (user) => (await user.me()).xp));
    expect(await xpOf(early)).toEqual([0, 0, 0, 0, 0, 0]);
    expect((await xpOf(late)).sort()).toEqual([10, 10, 10, 10, 10, 15]);
  });

  test('both may purge at once', async () => {
    const [users, place] = [await one.signUpMany(8), await one.addPlace()];
    for (const user of users) await user.scan(place, 5).then(() => user.delete('/me'));
    one.clock.advance(DAY);
    await Promise.all([one.runJobs(), two.runJobs()]);
    const scans = one.context.db.selectFrom('scans').where('placeId', '=', place.id);
    await expect
      .poll(() => scans.select(['count', 'userId', 'lat']).execute())
      .toEqual(Array(8).fill({ count: 5, userId: null, lat: null }));
  });
});
