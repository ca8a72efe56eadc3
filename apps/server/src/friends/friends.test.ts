import { HOUR } from '@crowd/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { befriend, inboxOf, TestPlan } from '../testing/social';
import { FRIDAY_EVENING } from '../testing/test-clock';

const server = await serveForTests();
let a, b, c;

beforeEach(async () => {
  server.clock.set(FRIDAY_EVENING);
  [a, b, c] = await server.signUpMany(3);
});

const NOBODY = { friends: [], incoming: [], outgoing: [] };
const circle = async (user) => (await user.get('/friends')).body;
const ask = (user, handle) => user.post('/friends/requests', { handle });
const search = async (user, q) =>
  (await user.get(`/friends/search?q=${encodeURIComponent(q)}`)).body.people.map(
    ({ handle }) => handle,
  );

describe('requests', () => {
  test('a handle typed any way reaches its owner once, and only they can accept', async () => {
    await ask(a, ` @${b.handle.toUpperCase()} `);
    await ask(a, b.handle);

    expect(await inboxOf(b)).toMatchObject([{ kind: 'friend_request' }]);
    expect(await circle(b)).toMatchObject({ ...NOBODY, incoming: [{ id: a.id }] });
    expect(await circle(a)).toMatchObject({ ...NOBODY, outgoing: [{ id: b.id }] });
    expect((await a.post(`/friends/requests/${b.id}/accept`)).status).toBe(404);
    expect((await c.post(`/friends/requests/${a.id}/accept`)).status).toBe(404);
    expect((await b.post(`/friends/requests/${a.id}/accept`)).status).toBe(200);
    expect(await circle(a)).toMatchObject({ ...NOBODY, friends: [{ id: b.id }] });
  });

  test('your own handle and an unknown one are refused by name', async () => {
    expect((await ask(a, a.handle)).body.message).toBe('That is your own handle.');
    expect((await ask(a, 'nobody_here')).body.message).toBe('Nobody has that handle.');
  });

  test('declining and unfriending end it on both sides, with no notification left', async () => {
    await ask(a, b.handle);
    await befriend(c, b);
    await b.delete(`/friends/${a.id}`);
    await c.delete(`/friends/${b.id}`);
    for (const user of [a, b, c]) {
      expect([await circle(user), await inboxOf(user)]).toEqual([NOBODY, []]);
    }
  });
});

test('search goes by the start of a handle, and takes no wildcards', async () => {
  for (const handle of ['zed_1', 'zeda1', 'zed']) await server.signUp({ handle });
  expect(await search(a, '@ZED')).toEqual(['zed', 'zed_1', 'zeda1']);
  expect(await search(a, 'zed_')).toEqual(['zed_1']);
  for (const q of ['%', '', '@', "' or 1=1", 'ज़ेड', a.handle])
    expect(await search(a, q)).toEqual([]);
});

test('a friend is free until the next 06:00', async () => {
  await befriend(a, b);
  await b.patch('/me', { freeTonight: true });
  server.clock.advance(11 * HOUR - 1);
  expect((await circle(a)).friends[0].freeUntil).toBe('2027-01-09T00:30:00.000Z');
  server.clock.advance(1);
  expect((await circle(a)).friends[0].freeUntil).toBeNull();
});

describe('blocking', () => {
  test('it works both ways, looks like an unknown handle, and only the blocker can lift it', async () => {
    await befriend(a, b);
    await a.put(`/me/blocks/${b.id}`);
    await b.delete(`/me/blocks/${a.id}`);

    for (const [user, other] of [
      [a, b],
      [b, a],
    ]) {
      expect(await circle(user)).toEqual(NOBODY);
      expect(await search(user, other.handle)).toEqual([]);
      expect((await ask(user, other.handle)).body).toEqual((await ask(user, 'nobody_here')).body);
    }
    expect((await a.get('/me/blocks')).body.people).toMatchObject([{ id: b.id }]);
    expect([(await b.get('/me/blocks')).body.people, await inboxOf(b)]).toEqual([[], []]);

    await a.delete(`/me/blocks/${b.id}`);
    expect(await search(b, a.handle)).toEqual([a.handle]);
    expect(await circle(a)).toEqual(NOBODY);
  });

  test('a stranger hears nothing of it, and nobody can block themselves', async () => {
    const socket = await b.listen();
    await a.put(`/me/blocks/${b.id}`);
    await socket.flush();
    expect(socket.events.map(({ type }) => type)).toEqual(['ready', 'pong']);
    expect((await a.put(`/me/blocks/${a.id}`)).status).toBe(404);
  });

  test('the two leave each other’s plans, and are hidden from each other in a third’s', async () => {
    const places = [await server.addPlace()];
    const ofA = await TestPlan.make(server, { owner: a, places, going: [b] });
    const ofB = await TestPlan.make(server, { owner: b, places, invited: [a] });
    const ofC = await TestPlan.make(server, { owner: c, places, going: [a, b] });
    await a.put(`/me/blocks/${b.id}`);

    expect([(await b.get(ofA.path)).status, (await a.get(ofB.path)).status]).toEqual([404, 404]);
    expect(await ofC.statuses(a, b, c)).toEqual([undefined, 'going']);
    expect(await ofC.statuses(b, a, c)).toEqual([undefined, 'going']);
    expect(await ofC.statuses(c, a, b)).toEqual(['going', 'going']);
  });

  test.each([
    ['leaves', (plan) => plan.answer(c, false)],
    ['deletes their account', () => c.delete('/me')],
  ])('when the third %s and one of the two inherits, the other is out', async (_, depart) => {
    const places = [await server.addPlace()];
    const plan = await TestPlan.make(server, { owner: c, places, going: [a, b] });
    await plan.promote(c, a);
    await a.put(`/me/blocks/${b.id}`);
    await depart(plan);

    const startAt = new Date(server.clock.now() + HOUR).toISOString();
    expect((await a.patch(plan.path, { startAt })).body.plan.ownerId).toBe(a.id);
    expect((await b.get(plan.path)).status).toBe(404);
    expect(await inboxOf(b, 'plan_changed')).toEqual([]);
  });
});

test('reporting the same thing twice queues it once', async () => {
  const report = (more) => a.post('/reports', { userId: b.id, kind: 'avatar', ...more });
  await report({ note: ' Rude\ndrawing ' });
  await report();

  expect((await report({ note: 'x'.repeat(201) })).status).toBe(422);
  expect((await report({ userId: a.id })).status).toBe(404);
  expect(await server.context.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    { reporterId: a.id, subjectId: b.id, note: 'Rude drawing', status: 'pending' },
  ]);
  expect(await inboxOf(b)).toEqual([]);
});
