import { HOUR, MINUTE } from '@crowd/core';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { inboxOf } from '../testing/social';
import { FRIDAY_EVENING } from '../testing/test-clock';

const server = await serveForTests();
const { clock } = server;
let watcher, cafe, path;

beforeEach(async () => {
  clock.set(FRIDAY_EVENING);
  watcher = await server.signUp();
  cafe = await server.addPlace();
  path = `/places/${cafe.id}/watch`;
  await server.count(cafe, 28);
  await watcher.put(path);
});

const alerts = async () =>
  (await inboxOf(watcher)).map(({ title }) => title.split(' ').at(-1)).reverse();
const pushesTo = ({ id }) => server.context.push.sent.filter(({ userId }) => userId === id);

/** Waits out the 30 minutes, so that the count sets the level alone. */
async function countAfter(delay, count) {
  clock.advance(delay);
  await server.count(cafe, count);
}

test('acceptance 7: filling to packed sends one notification, and a second change within 2 hours none', async () => {
  const socket = await watcher.listen();
  await server.count(cafe, 38);
  await countAfter(2 * HOUR - 1, 4);
  await socket.flush();

  const told = { title: `${cafe.name} is packed`, body: '33 people counted at 19:00.' };
  const inbox = await inboxOf(watcher);
  expect(inbox).toMatchObject([{ ...told, placeId: cafe.id, read: false }]);
  expect(socket.heard('notification').map(({ notification }) => notification)).toEqual(inbox);
  expect(pushesTo(watcher)).toEqual([{ userId: watcher.id, ...told }]);
});

test('a suppressed change is dropped, not sent late', async () => {
  await server.count(cafe, 38);
  await countAfter(2 * HOUR - MINUTE, 4);
  await countAfter(2 * MINUTE, 5);
  await server.runJobs();
  expect(await alerts()).toEqual(['packed']);
});

test('the same level is not told twice running, and the other is told after exactly 2 hours', async () => {
  await countAfter(HOUR, 4);
  await countAfter(2 * HOUR, 38);
  await countAfter(3 * HOUR, 39);
  expect(await alerts()).toEqual(['quiet', 'packed']);
});

test('the two hours survive unwatching, and are kept for each person and place', async () => {
  const [latecomer, pub] = [await server.signUp(), await server.addPlace()];
  await server.count(cafe, 38);
  await watcher.delete(path);
  await server.runJobs();
  for (const user of [watcher, latecomer]) await user.put(path);
  await watcher.put(`/places/${pub.id}/watch`);

  await countAfter(HOUR, 4);
  expect(await alerts()).toEqual(['packed']);
  expect(await inboxOf(latecomer)).toHaveLength(1);
  await server.count(pub, 1);
  expect((await inboxOf(watcher))[0]).toMatchObject({ body: '1 person counted at 20:00.' });
});

test('watching again changes nothing, and unwatching ends it', async () => {
  await server.count(cafe, 38);
  await watcher.put(path);
  await countAfter(3 * HOUR, 38);
  expect((await watcher.get('/me/watches')).body.places).toMatchObject([{ level: 'packed' }]);
  await watcher.delete(path);
  await countAfter(HOUR, 2);

  expect(await alerts()).toEqual(['packed']);
  expect((await watcher.get('/me/watches')).body.places).toEqual([]);
  expect((await watcher.put('/places/nowhere/watch')).status).toBe(404);
});

test('neither counts growing old nor a flagged scan notifies', async () => {
  await countAfter(20 * MINUTE, 10);
  clock.advance(11 * MINUTE);
  await server.runJobs();
  expect((await watcher.get(`/places/${cafe.id}`)).body.place.level).toBe('quiet');
  await server.count(cafe, 10, 10, 300);
  expect(await alerts()).toEqual([]);
});

test('with notifications off a watch is silent, and other news only reaches the inbox', async () => {
  await watcher.patch('/me', { notificationsOn: false });
  const socket = await watcher.listen();
  await server.count(cafe, 38);
  await (await server.signUp()).post('/friends/requests', { handle: watcher.handle });
  await socket.flush();

  expect(await inboxOf(watcher)).toMatchObject([{ kind: 'friend_request', read: true }]);
  expect([socket.heard('notification'), pushesTo(watcher)]).toEqual([[], []]);
});

test('reading a notification marks only your own copy', async () => {
  const other = await server.signUp();
  await other.put(path);
  await server.count(cafe, 38);
  await other.post('/me/notifications/read', { ids: [(await inboxOf(watcher))[0].id] });

  expect(await inboxOf(other)).toMatchObject([{ read: true }]);
  expect(await inboxOf(watcher)).toMatchObject([{ read: false }]);
});

test('a failing push gateway loses neither the scan nor the notification', async () => {
  const send = vi.spyOn(server.context.push, 'send').mockRejectedValue(new Error('Gateway down'));
  const warn = vi.spyOn(server.context.log, 'warn').mockImplementation(() => {});
  await server.count(cafe, 38);

  expect(await alerts()).toEqual(['packed']);
  expect(warn).toHaveBeenCalledOnce();
  for (const spy of [send, warn]) spy.mockRestore();
});

test('registering keeps the token that the gateway gives', async () => {
  const { body } = await watcher.put('/me/push-token');
  const kept = server.context.db
    .selectFrom('users')
    .select('pushToken')
    .where('id', '=', watcher.id);
  expect(await kept.execute()).toEqual([{ pushToken: expect.stringMatching(/^local-/) }]);
  expect(await kept.execute()).toEqual([body]);
});

test('one scan tells 3,000 watchers, and the local gateway keeps only its latest', async () => {
  const { db, push } = server.context;
  await sql`
    with crowd as (
      insert into users (id, email, handle, display_name, birth_date, city, avatar_pixels,
        avatar_updated_at, created_at)
      select md5(n::text), n || '@example.com', 'many' || n, 'Many', '1990-01-01', 'BLR', '', now(), now()
      from generate_series(2, 3000) as n returning id)
    insert into watches select id, ${cafe.id}, true, 'unknown', null, now() from crowd`.execute(db);
  const socket = await watcher.listen();
  await server.count(cafe, 38);

  await socket.next('notification');
  const stored = await db
    .selectFrom('notifications')
    .select('userId')
    .where('placeId', '=', cafe.id)
    .execute();
  expect(stored).toHaveLength(3000);
  expect(push.sent).toHaveLength(1000);
});
