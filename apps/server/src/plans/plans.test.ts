import { DAY, HOUR, MINUTE } from '@crowd/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { transact } from '../db/transact';
import { withdrawPerson } from '../friends/withdraw-person';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { befriend, inboxOf, TestPlan } from '../testing/social';
import { FRIDAY_EVENING } from '../testing/test-clock';
import { withdrawPlace } from './withdraw-place';

const server = await serveForTests();
const { clock } = server;
let owner, b, c, cafe, pub, plan;

beforeEach(async () => {
  clock.set(FRIDAY_EVENING);
  [owner, b, c] = await server.signUpMany(3);
  [cafe, pub] = [await server.addPlace(), await server.addPlace({ city: 'GOA' })];
  plan = await TestPlan.make(server, { owner, places: [cafe], going: [b, c] });
});

const inAWhile = (delay) => new Date(clock.now() + delay).toISOString();
const refusal = (status, code) => ({ status, body: { code } });
const draft = (more = {}) => ({ placeIds: [cafe.id], startAt: inAWhile(HOUR), ...more });

describe('making a plan', () => {
  test('the owner starts as going, and an invitee is told and sees the crew', async () => {
    const { status, body } = await owner.post('/plans', draft({ inviteeIds: [b.id, b.id] }));

    expect(status).toBe(201);
    expect(body.plan).toMatchObject({
      ownerId: owner.id,
      coOwnerIds: [],
      placeIds: [cafe.id],
      status: 'active',
      members: [
        { userId: owner.id, status: 'going' },
        { userId: b.id, status: 'invited' },
      ],
    });
    expect((await b.get('/plans')).body.plans.at(-1)).toEqual(body.plan);
    expect((await inboxOf(b))[0]).toMatchObject({
      title: `${owner.handle} invited you`,
      body: `${cafe.name}, Fri 8 Jan, 20:00.`,
      planId: body.plan.id,
    });
  });

  test('a time with an offset is the same instant', async () => {
    const { body } = await owner.post('/plans', draft({ startAt: '2027-01-08T21:00:00+05:30' }));
    expect(body.plan.startAt).toBe('2027-01-08T15:30:00.000Z');
  });

  test('a refused plan leaves nothing behind', async () => {
    const stranger = await server.signUp();
    const before = await dumpTables(server.context.db);
    const cases = [
      [{ inviteeIds: [b.id, stranger.id] }, 403, 'cannot_invite'],
      [{ inviteeIds: ['nobody'] }, 403, 'cannot_invite'],
      [{ inviteeIds: Array.from({ length: 20 }, (_, n) => `u${n}`) }, 422, 'invalid_input'],
      [{ placeIds: [] }, 422, 'invalid_input'],
      [{ placeIds: [...'abcdef'] }, 422, 'invalid_input'],
      [{ placeIds: ['nowhere'] }, 404, 'not_found'],
      [{ startAt: inAWhile(-31 * MINUTE) }, 422, 'invalid_input'],
      [{ startAt: inAWhile(91 * DAY) }, 422, 'invalid_input'],
      [{ startAt: 'tonight' }, 422, 'invalid_input'],
    ];
    for (const [fault, status, code] of cases) {
      expect(await owner.post('/plans', draft(fault))).toMatchObject(refusal(status, code));
    }
    expect(await dumpTables(server.context.db)).toEqual(before);
  });

  test('cancelling tells the others once and takes it off every list', async () => {
    await owner.delete(plan.path);
    await owner.delete(plan.path);

    expect((await plan.seenBy(b)).status).toBe('cancelled');
    expect(await inboxOf(b, 'plan_cancelled')).toHaveLength(1);
    expect((await b.get('/plans')).body.plans).toEqual([]);
    expect(await plan.answer(b, true)).toMatchObject(refusal(409, 'plan_over'));
  });
});

describe('editing', () => {
  test('acceptance 8: a co-owner changes the time, the others are told, and a member may not', async () => {
    const socket = await c.listen();
    await plan.promote(owner, b);
    const startAt = inAWhile(2 * HOUR);

    expect((await b.patch(plan.path, { startAt })).status).toBe(200);
    expect((await plan.seenBy(c)).startAt).toBe(startAt);
    expect((await socket.next('notification')).notification).toMatchObject({
      title: 'Plan has a new time',
      body: `${cafe.name}, Fri 8 Jan, 21:00.`,
    });
    const told = await Promise.all([owner, b, c].map((user) => inboxOf(user, 'plan_changed')));
    expect(told.map(({ length }) => length)).toEqual([1, 0, 1]);
    expect(await c.patch(plan.path, { startAt })).toMatchObject(refusal(403, 'forbidden'));
  });

  test('venues keep their order, across cities, with their live levels', async () => {
    await server.count(pub, 35);
    const { body } = await owner.patch(plan.path, { placeIds: [pub.id, cafe.id] });

    expect(body.plan.places).toMatchObject([{ id: pub.id, level: 'packed' }, { id: cafe.id }]);
    expect((await plan.seenBy(b)).placeIds).toEqual([pub.id, cafe.id]);
  });

  test('an edit from an old copy gets 409, but an answer makes no copy old', async () => {
    const etag = (await owner.get(plan.path)).headers.get('etag');
    await plan.answer(c, false);
    const edit = (hours, tag) =>
      owner.patch(plan.path, { startAt: inAWhile(hours * HOUR) }, { 'if-match': tag });

    expect((await edit(1, etag)).status).toBe(200);
    expect(await edit(2, etag)).toMatchObject(refusal(409, 'stale_edit'));
    expect((await plan.seenBy(b)).startAt).toBe(inAWhile(HOUR));
    expect((await edit(3, '2')).status).toBe(200);
    expect((await edit(4, 'W/"3"')).status).toBe(200);
  });

  test('an edit that changes nothing tells nobody', async () => {
    const { body } = await owner.patch(plan.path, { placeIds: [cafe.id] });
    expect(body.plan.version).toBe(1);
    expect(await inboxOf(b, 'plan_changed')).toEqual([]);
  });
});

describe('people', () => {
  test('a co-owner invites their own friends, and not those of the owner or blocked by them', async () => {
    const [ofB, ofOwner, unwelcome] = await server.signUpMany(3);
    await befriend(b, ofB, unwelcome);
    await befriend(owner, ofOwner);
    await owner.put(`/me/blocks/${unwelcome.id}`);
    await plan.promote(owner, b);

    expect((await plan.invite(b, ofB)).status).toBe(200);
    expect(await plan.invite(b, ofOwner)).toMatchObject(refusal(403, 'cannot_invite'));
    expect(await plan.invite(b, unwelcome)).toMatchObject(refusal(403, 'cannot_invite'));
  });

  test('someone who left can come back only by a new invitation', async () => {
    expect((await plan.answer(b, false)).body).toEqual({ plan: null });
    expect(await plan.statuses(owner, b)).toEqual(['left']);
    expect((await plan.answer(b, true)).status).toBe(404);
    await plan.invite(owner, b, c);
    expect(await plan.statuses(b, b, c)).toEqual(['invited', 'going']);
  });

  test('a co-owner can remove a member, but never the owner', async () => {
    await plan.promote(owner, b);
    expect((await b.delete(`${plan.path}/members/${owner.id}`)).status).toBe(403);
    expect((await b.delete(`${plan.path}/members/${c.id}`)).status).toBe(200);
    expect((await c.get(plan.path)).status).toBe(404);
  });

  test('the earliest promoted inherits, and with no co-owner the plan is cancelled', async () => {
    const d = await server.signUp();
    await befriend(owner, d);
    await plan.invite(owner, d);
    await plan.promote(owner, c);
    await plan.promote(owner, b);

    await plan.answer(owner, false);
    expect(await plan.seenBy(b)).toMatchObject({ ownerId: c.id, coOwnerIds: [b.id] });
    expect((await inboxOf(c))[0].title).toBe('The plan is yours now');
    await plan.answer(b, false);
    await plan.answer(c, false);
    expect((await plan.seenBy(d)).status).toBe('cancelled');
  });

  test('a departing owner hands over and is named nowhere', async () => {
    await plan.promote(owner, b);
    const solo = await TestPlan.make(server, { owner, places: [cafe], invited: [c] });
    await owner.put(`/places/${cafe.id}/watch`);

    await transact(server.context, (work) => withdrawPerson(server.context, work, owner.id));

    expect(await plan.seenBy(c)).toMatchObject({ ownerId: b.id, status: 'active' });
    expect(await solo.seenBy(c)).toMatchObject({ ownerId: null, status: 'cancelled' });
    const { users, sessions, sign_in_codes, ...rest } = await dumpTables(server.context.db);
    expect(JSON.stringify(rest)).not.toMatch(new RegExp(`${owner.id}|${owner.handle}`));
  });
});

describe('endings', () => {
  test('an unfinished plan closes six hours after its start, and is forgotten after 30 days', async () => {
    clock.advance(6 * HOUR + 30 * MINUTE - 1);
    expect((await b.get('/plans')).body.plans).toHaveLength(1);
    clock.advance(1);
    expect((await b.get('/plans')).body.plans).toEqual([]);
    expect(await plan.seenBy(b)).toMatchObject({ status: 'done', madeIt: false });
    const late = await owner.patch(plan.path, { startAt: inAWhile(HOUR) });
    expect(late).toMatchObject(refusal(409, 'plan_over'));

    clock.advance(30 * DAY);
    await server.runJobs();
    expect(JSON.stringify(await dumpTables(server.context.db))).not.toContain(plan.id);
  });

  test('a removed place leaves plans and watches, and each person is told once', async () => {
    const watcher = await server.signUp();
    const crawl = await TestPlan.make(server, { owner, places: [cafe, pub], going: [b] });
    for (const user of [b, watcher]) await user.put(`/places/${cafe.id}/watch`);

    await transact(server.context, (work) => withdrawPlace(server.context, work, cafe));

    expect(await plan.seenBy(b)).toMatchObject({ status: 'cancelled', placeIds: [] });
    expect(await crawl.seenBy(b)).toMatchObject({ status: 'active', placeIds: [pub.id] });
    for (const user of [owner, b, c, watcher]) {
      const news = (await inboxOf(user)).filter(({ kind }) => !/invit|friend/.test(kind));
      expect(news).toMatchObject([{ kind: 'place_removed', title: `${cafe.name} was removed` }]);
      expect((await user.get('/me/watches')).body.places).toEqual([]);
    }
  });
});
