import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startScanTraffic } from '../testing/scan-traffic';
import { POSTGRES_URL } from '../testing/scratch-database';
import { spawnServer } from '../testing/server-process';
import { TestClock } from '../testing/test-clock';
import { TestServer } from '../testing/test-server';

/** A database with people and places in it, and no server running on it. */
async function prepare(people) {
  const setup = await TestServer.start({ clock: new TestClock(Date.now(), true) });
  onTestFinished(() => setup.close());
  const users = await setup.signUpMany(people);
  const places = await Promise.all(Array.from({ length: 8 }, () => setup.addPlace()));
  await setup.stop();
  const spawn = async () => {
    const server = await spawnServer(setup.database.env);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  };
  return { setup, users, places, spawn };
}

/** Each acknowledged scan is stored, and everything that a scan changes agrees with the scans. */
async function expectWhole(setup, acknowledged) {
  await setup.resume();
  const { rows } = await sql`select
    (select count(*) from scans where id = any(${acknowledged})) as stored,
    (select count(*) from users
      where xp <> (select coalesce(sum(xp), 0) from scans where user_id = users.id)) as wrong_xp,
    (select count(*) from users where (xp > 0) <> exists(
      select from user_badges where user_id = users.id and badge_id = 'first_scan')) as wrong_badge,
    (select count(*) from places, lateral (
      select count(*) as scans, max(created_at) as last from scans
      where place_id = places.id and status = 'accepted') as made
     where last_count_at is distinct from last or scans <>
      (select coalesce(sum(samples), 0) from hourly_profiles where place_id = places.id)
    ) as wrong_place`.execute(setup.context.db);
  expect(rows).toEqual([{ stored: acknowledged.length, wrongXp: 0, wrongBadge: 0, wrongPlace: 0 }]);
}

test('ten kill -9 under load lose no acknowledged scan and half apply none', async () => {
  const { setup, users, places, spawn } = await prepare(120);
  let server = await spawn();
  const target = { url: server.url };
  const traffic = startScanTraffic(target, users, places);
  onTestFinished(traffic.stop);

  for (let kills = 1; kills <= 10; kills++) {
    await traffic.afterAnother(20 + kills);
    await server.stop('SIGKILL');
    if (kills < 10) target.url = (server = await spawn()).url;
  }
  await traffic.stop();

  expect(traffic.refused.filter(({ body }) => body.code !== 'cooldown')).toEqual([]);
  await expectWhole(setup, traffic.acknowledged);
});

test('SIGTERM finishes the request under way, closes sockets as going away, and exits cleanly', async () => {
  const { setup, users, places, spawn } = await prepare(1);
  const server = await spawn();
  const socket = await users[0].on(server).listen();
  const { id, lat, lng } = places[0];
  const slowScan = request(`${server.url}/places/${id}/scans`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${users[0].token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slowScan, 'continue');
  const unused = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(unused, 'connect');
  await users[0].on(server).me();
  const unusedClosed = once(unused, 'close');

  const exited = server.stop('SIGTERM');
  expect(await socket.closed).toBe(1001);
  await unusedClosed;
  const [response] = await once(slowScan.end(JSON.stringify({ count: 9, lat, lng })), 'response');
  const [body] = await once(response, 'data');

  expect(response.statusCode).toBe(201);
  expect(response.headers.connection).toBe('close');
  expect(await exited).toBe(0);
  await expectWhole(setup, [JSON.parse(body).scan.id]);
});

describe.runIf(POSTGRES_URL && process.env.TEST_PG_CTL)('PostgreSQL', () => {
  const pgCtl = (verb) =>
    execSync(`${process.env.TEST_PG_CTL} ${verb}`, { cwd: '/', stdio: 'ignore' });

  test.each(['fast', 'immediate'])(
    'stopped (%s) under two servers gives clear 503s, and then all recovers, listening included',
    async (mode) => {
      const { setup, users, places, spawn } = await prepare(60);
      const [busy, other] = await Promise.all([spawn(), spawn()]);
      const watcher = users[0].on(other);
      const socket = await watcher.listen();
      const traffic = startScanTraffic(busy, users, places);
      onTestFinished(traffic.stop);
      await traffic.afterAnother(30);

      pgCtl(`stop -m ${mode}`);
      const [health, me] = [await watcher.get('/health'), await watcher.get('/me')];
      await expect.poll(() => traffic.refused.length).toBeGreaterThan(0);
      pgCtl('start');

      for (const answer of [health, me]) {
        expect(answer).toMatchObject({ status: 503, body: { code: 'unavailable' } });
      }
      await traffic.afterAnother(30);
      await traffic.stop();
      await socket.next('ready');
      const { place } = (await users[1].on(busy).scan(places[7], 12)).body;
      await socket.next(
        'place.level',
        (event) => event.place.id === place.id && event.place.version === place.version,
      );
      const codes = new Set(traffic.refused.map(({ body }) => body.code));
      expect(['unavailable', 'cooldown']).toEqual(expect.arrayContaining([...codes]));
      await expectWhole(setup, traffic.acknowledged);
    },
  );
});
