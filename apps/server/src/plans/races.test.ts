import { HOUR } from '@crowd/core';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { transact } from '../db/transact';
import { serveForTests } from '../testing/serve-for-tests';
import { befriend, inboxOf, TestPlan } from '../testing/social';
import { TestServer } from '../testing/test-server';
import { lockPlans } from './plan-store';
import { withdrawPlace } from './withdraw-place';

const server = await serveForTests();
// On PostgreSQL the rivals go through different servers. PGlite has room for only one.
const second = server.database.env.DATABASE_URL
  ? await TestServer.start({ beside: server })
  : server;
afterAll(() => (second === server ? undefined : second.close()));
let owner, b, c, cafe, plan;

beforeEach(async () => {
  [owner, b, c] = await server.signUpMany(3);
  b = b.on(second);
  cafe = await server.addPlace();
  plan = await TestPlan.make(server, { owner, places: [cafe], going: [b, c] });
  await plan.promote(owner, b);
});

const AGAIN = { repeats: 2 };
const inHours = (hours) => new Date(server.clock.now() + hours * HOUR).toISOString();
const statusesOf = async (...answers) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();

test('of parallel edits from one copy, one is saved and told', AGAIN, async () => {
  const edit = (hours) =>
    (hours % 2 ? owner : b).patch(plan.path, { startAt: inHours(hours) }, { 'if-match': '"1"' });

  expect(await statusesOf(...[1, 2, 3, 4].map(edit))).toEqual([200, 409, 409, 409]);
  expect((await plan.seenBy(c)).version).toBe(2);
  expect(await inboxOf(c, 'plan_changed')).toHaveLength(1);
});

test('parallel edits of time and venues without If-Match both hold, within five venues', async () => {
  const ids = (await Promise.all([...'abcdefgh'].map(() => server.addPlace()))).map(({ id }) => id);
  const [first, last] = [ids.slice(0, 5), ids.slice(3)];
  await Promise.all([
    owner.patch(plan.path, { placeIds: first }),
    b.patch(plan.path, { placeIds: last }),
    b.patch(plan.path, { startAt: inHours(3) }),
  ]);

  const { placeIds, startAt, version } = await plan.seenBy(c);
  expect([first, last]).toContainEqual(placeIds);
  expect([startAt, version]).toEqual([inHours(3), 4]);
});

test('two last arrivals at once give everyone one banner and one notification', AGAIN, async () => {
  const socket = await b.listen();
  await plan.arrive(c, cafe);
  await Promise.all([owner, b, owner, b].map((user) => plan.arrive(user, cafe)));

  for (const user of [owner, b, c]) {
    expect(await plan.seenBy(user)).toMatchObject({ status: 'done', madeIt: true });
    expect(await inboxOf(user, 'made_it')).toHaveLength(1);
  }
  await socket.next('notification', ({ notification }) => notification.kind === 'made_it');
});

test('two scans at once give a watcher one notification', AGAIN, async () => {
  await c.put(`/places/${cafe.id}/watch`);
  expect(await statusesOf(owner.scan(cafe, 38), b.scan(cafe, 39))).toEqual([201, 201]);
  expect(await inboxOf(c, 'watch')).toHaveLength(1);
});

test('parallel invitations stop at twenty people', async () => {
  const guests = await server.signUpMany(20);
  const inviterOf = (index) => (index % 2 ? owner : b);
  await Promise.all(guests.map((guest, index) => befriend(inviterOf(index), guest)));
  const statuses = await statusesOf(
    ...guests.map((guest, index) => plan.invite(inviterOf(index), guest)),
  );

  expect(statuses).toEqual([...Array(17).fill(200), 409, 409, 409]);
  expect((await plan.seenBy(c)).members).toHaveLength(20);
});

test('a double tap makes one plan and one invitation', AGAIN, async () => {
  const draft = { placeIds: [cafe.id], startAt: inHours(1), inviteeIds: [c.id] };
  const taps = await Promise.all(
    [owner, owner.on(second)].map((user) =>
      user.post('/plans', draft, { 'idempotency-key': 'tap' }),
    ),
  );

  expect(taps[0]).toMatchObject({ status: 201, body: taps[1].body });
  const invitations = await inboxOf(c, 'invitation');
  expect(invitations.map(({ planId }) => planId)).toEqual([taps[0].body.plan.id, plan.id]);
});

test('the owner and the heir leaving at once cancel the plan once', AGAIN, async () => {
  await Promise.all([plan.answer(owner, false), plan.answer(b, false)]);
  expect((await plan.seenBy(c)).status).toBe('cancelled');
  expect(await inboxOf(c, 'plan_cancelled')).toHaveLength(1);
});

test('two people asking each other at once become friends', AGAIN, async () => {
  await Promise.all([
    b.post('/friends/requests', { handle: c.handle }),
    c.post('/friends/requests', { handle: b.handle }),
  ]);
  expect((await c.get('/friends')).body.friends.map(({ id }) => id)).toContain(b.id);
});

test('an invitation that races a block does not outlive it', AGAIN, async () => {
  const guest = await server.signUp();
  await befriend(b, guest);
  await Promise.all([plan.invite(b, guest), guest.put(`/me/blocks/${b.id}`)]);
  expect([(await guest.get('/plans')).body.plans, await inboxOf(guest)]).toEqual([[], []]);
});

test.skipIf(second === server)(
  'news of an arrival does not outlive a block that it races',
  async () => {
    const waiters = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
    const waiting = async () => (await waiters.execute(server.context.db)).rows.length;
    const calls = [];
    await transact(server.context, async ({ db }) => {
      await lockPlans(db, [plan.id]);
      for (const call of [() => plan.arrive(c, cafe), () => c.put(`/me/blocks/${owner.id}`)]) {
        calls.push(call());
        await expect.poll(waiting, { timeout: 15_000 }).toBe(calls.length);
      }
    });

    expect(await statusesOf(...calls)).toEqual([200, 204]);
    expect(await inboxOf(owner, 'arrival')).toEqual([]);
  },
);

test(
  'a venue or a watch that races the removal of its place does not outlive it',
  AGAIN,
  async () => {
    const pub = await server.addPlace();
    await Promise.all([
      b.patch(plan.path, { placeIds: [cafe.id, pub.id] }),
      c.put(`/places/${pub.id}/watch`),
      transact(server.context, async (work) => {
        await work.db
          .updateTable('places')
          .set({ status: 'removed' })
          .where('id', '=', pub.id)
          .execute();
        await withdrawPlace(server.context, work, pub);
      }),
    ]);

    expect((await plan.seenBy(c)).placeIds).toEqual([cafe.id]);
    expect((await c.get('/me/watches')).body.places).toEqual([]);
  },
);
