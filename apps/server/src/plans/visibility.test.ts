import * as core from '@crowd/core';
import { describe, expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { befriend, TestPlan } from '../testing/social';

const server = await serveForTests();

/** Each role by its part in a plan and its tie to the subject, who is going to that plan. */
const ROLES = {
  stranger: { part: null, tie: null },
  'pending friend': { part: null, tie: 'pending' },
  friend: { part: null, tie: 'friend' },
  'blocked person': { part: 'going', tie: 'blocked' },
  invitee: { part: 'invited', tie: null },
  member: { part: 'going', tie: null },
  'member who is a friend': { part: 'going', tie: 'friend' },
  'member who is a pending friend': { part: 'going', tie: 'pending' },
  'former member': { part: 'left', tie: 'friend' },
  'co-owner': { part: 'co-owner', tie: null },
  owner: { part: 'owner', tie: 'friend' },
};

async function stage({ part, tie }) {
  const [owner, subject, someone] = await server.signUpMany(3);
  const viewer = part === 'owner' ? owner : someone;
  const cafe = await server.addPlace();
  const guests = part && part !== 'owner' ? [viewer] : [];
  const plan = await TestPlan.make(server, {
    owner,
    places: [cafe],
    going: [subject],
    invited: guests,
  });
  if (part && part !== 'invited') await plan.answer(viewer, part !== 'left');
  if (part === 'co-owner') await plan.promote(owner, viewer);
  if (tie === 'friend') await befriend(viewer, subject);
  if (tie === 'pending') await viewer.post('/friends/requests', { handle: subject.handle });
  if (tie === 'blocked') await subject.put(`/me/blocks/${viewer.id}`);
  return { owner, subject, viewer, cafe, plan };
}

/** Every read in the contract, so that a route added later is covered too. */
const READS = Object.values(core).filter(
  (item) => item?.method === 'GET' && item.access !== 'public',
);

async function readEverything({ viewer, subject, cafe, plan }) {
  const query = `?city=BLR&period=all&q=${subject.handle}`;
  const replies = {};
  for (const { path } of READS) {
    const id = path.startsWith('/plans') ? plan.id : cafe.id;
    const { status, headers, body } = await viewer.get(path.replace(':id', id) + query);
    // The city's list may lag, and this test keeps adding places.
    if (path !== '/places') replies[path] = { status, etag: headers.get('etag'), body };
  }
  return replies;
}

describe.each(Object.entries(ROLES))('a %s', (_, role) => {
  const isFriend = role.tie === 'friend';
  const isIn = role.part !== null && role.part !== 'left';
  const edits = role.part === 'owner' || role.part === 'co-owner';

  test('learns "free" and "arrived" only as a friend, and never a position, e-mail or birth date', async () => {
    const scene = await stage(role);
    const { owner, subject, viewer, cafe, plan } = scene;
    const socket = await viewer.listen();
    const learnt = [];
    async function notices(happening) {
      const before = await readEverything(scene);
      const heardBefore = socket.events.length;
      expect((await happening()).status).toBe(200);
      await socket.flush();
      const after = await readEverything(scene);
      const events = socket.events
        .slice(heardBefore)
        .filter(({ type }) => !/^(pong|place)/.test(type));
      learnt.push(after, events);
      const differs = (path) => JSON.stringify(before[path]) !== JSON.stringify(after[path]);
      return [...Object.keys(after).filter(differs), ...events.map(({ type }) => type)].sort();
    }
    const PLAN_NEWS = ['/me/notifications', '/plans', '/plans/:id', 'notification', 'plan.changed'];

    expect(await notices(() => subject.patch('/me', { freeTonight: true }))).toEqual(
      isFriend ? ['/friends', 'friends.changed'] : [],
    );
    const startAt = new Date(server.clock.now()).toISOString();
    expect(await notices(() => owner.patch(plan.path, { startAt }))).toEqual(
      role.part === 'owner' ? ['/plans', '/plans/:id', 'plan.changed'] : isIn ? PLAN_NEWS : [],
    );
    expect(await notices(() => plan.arrive(subject, cafe, { metres: 33 }))).toEqual(
      isFriend && isIn ? PLAN_NEWS : [],
    );

    const all = JSON.stringify(learnt);
    expect(all).not.toContain(subject.email);
    expect(all).not.toContain(String(core.offsetByMetres(cafe, 33).lat).slice(0, 9));
    expect(all.split(subject.user.birthDate)).toHaveLength(all.split(viewer.email).length);
    expect(all.includes(subject.id)).toBe(role.tie !== 'blocked');
  });

  test('may do to the plan only what that part allows', async () => {
    const { subject, viewer, cafe, plan } = await stage(role);
    const member = isIn ? 200 : 404;
    const editor = edits ? 200 : isIn ? 403 : 404;
    const attempts = [
      [() => viewer.get(plan.path), member],
      [() => viewer.patch(plan.path, { placeIds: [cafe.id] }), editor],
      [() => plan.invite(viewer), editor],
      [() => plan.promote(viewer, subject), editor],
      [
        () => plan.arrive(viewer, cafe, { metres: 500 }),
        role.part === 'invited' ? 409 : isIn ? 422 : 404,
      ],
      [() => plan.answer(viewer, true), member],
      [() => viewer.delete(`${plan.path}/members/${subject.id}`), editor],
      [() => viewer.delete(plan.path), role.part === 'owner' ? 200 : isIn ? 403 : 404],
    ];
    for (const [attempt, status] of attempts) {
      expect((await attempt()).status, String(attempt)).toBe(status);
    }
  });
});

test('when strangers finish a plan, only those who are there get the banner or any sign of it', async () => {
  const scene = await stage(ROLES.invitee);
  const { owner, subject, viewer, cafe, plan } = scene;
  await plan.promote(owner, viewer);
  for (const user of [viewer, subject]) await user.delete(`/friends/${owner.id}`);
  const socket = await viewer.listen();
  const before = await readEverything(scene);

  for (const user of [subject, owner]) await plan.arrive(user, cafe);
  await socket.flush();

  expect(await readEverything(scene)).toEqual(before);
  expect([socket.heard('plan.changed'), socket.heard('notification')]).toEqual([[], []]);
  expect((await viewer.patch(plan.path, { placeIds: [cafe.id] })).status).toBe(200);
  expect((await plan.seenBy(subject)).madeIt).toBe(true);
  expect(await plan.statuses(subject, subject, owner)).toEqual(['arrived', 'going']);
});
