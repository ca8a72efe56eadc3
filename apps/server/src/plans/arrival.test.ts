import { HOUR, MINUTE, offsetByMetres } from '@crowd/core';
import { beforeEach, expect, test } from 'vitest';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { inboxOf, TestPlan } from '../testing/social';
import { FRIDAY_EVENING } from '../testing/test-clock';

const server = await serveForTests();
const { clock } = server;
let owner, b, c, cafe;

beforeEach(async () => {
  clock.set(FRIDAY_EVENING);
  [owner, b, c] = await server.signUpMany(3);
  cafe = await server.addPlace();
});

const AUTOMATIC = { manual: false };
const makePlan = (given) => TestPlan.make(server, { owner, places: [cafe], ...given });
const share = (user) => user.patch('/me', { shareLocation: true });
const codeOf = async (answer) => (await answer).body.code;

test('acceptance 9: two going members come within 75 m, both are arrived, and both get the banner', async () => {
  const plan = await makePlan({ going: [b] });
  const socket = await b.listen();
  await Promise.all([owner, b].map(share));

  await plan.arrive(owner, cafe, { ...AUTOMATIC, metres: 75 });
  await socket.next('plan.changed');
  expect((await inboxOf(b))[0]).toMatchObject({ title: `${owner.handle} has arrived` });
  expect(await plan.seenBy(owner)).toMatchObject({ status: 'active', madeIt: false });
  await plan.arrive(b, cafe, { ...AUTOMATIC, metres: 40 });

  for (const user of [owner, b]) {
    expect(await plan.statuses(user, owner, b)).toEqual(['arrived', 'arrived']);
    expect(await plan.seenBy(user)).toMatchObject({ status: 'done', madeIt: true });
  }
});

test('"I\'m here" works without sharing, under the same distance and window', async () => {
  const plan = await makePlan({ going: [b], invited: [c], startsIn: HOUR });
  clock.advance(30 * MINUTE - 1);
  expect((await plan.arrive(b, cafe)).body).toMatchObject({
    code: 'too_early',
    retryAt: new Date(clock.now() + 1).toISOString(),
  });
  clock.advance(1);

  expect(await codeOf(plan.arrive(b, cafe, AUTOMATIC))).toBe('sharing_off');
  expect(await codeOf(plan.arrive(b, cafe, { metres: 76 }))).toBe('too_far');
  expect(await codeOf(plan.arrive(c, cafe))).toBe('not_going');
  expect(await plan.statuses(owner, b, c)).toEqual(['going', 'invited']);
  expect((await plan.arrive(b, cafe)).status).toBe(200);
});

test('the reading is not stored', async () => {
  await (await makePlan({ going: [b] })).arrive(b, cafe, { metres: 33 });
  const lat = String(offsetByMetres(cafe, 33).lat).slice(0, 9);
  expect(JSON.stringify(await dumpTables(server.context.db))).not.toContain(lat);
});

test('a venue added by someone else counts automatically only once the plan has been opened', async () => {
  const plan = await makePlan({ going: [b, c] });
  const gym = await server.addPlace();
  await share(b);
  await owner.patch(plan.path, { placeIds: [cafe.id, gym.id] });

  expect((await b.get('/plans')).body.plans[0].unseenPlaceIds).toEqual([gym.id]);
  expect(await codeOf(plan.arrive(b, gym, AUTOMATIC))).toBe('venue_unseen');
  expect((await plan.arrive(c, gym)).status).toBe(200);
  await plan.seenBy(b);
  expect((await plan.arrive(b, gym, AUTOMATIC)).status).toBe(200);
});

test('an owner next door does not end the plan until the last invitee has declined', async () => {
  const plan = await makePlan({ invited: [b] });
  await plan.arrive(owner, cafe);
  expect((await plan.seenBy(owner)).status).toBe('active');
  await plan.answer(b, false);
  expect(await plan.seenBy(owner)).toMatchObject({ status: 'done', madeIt: true });
});

test('the last straggler leaving finishes the plan, and the banner stays for six hours', async () => {
  const plan = await makePlan({ going: [b, c] });
  clock.advance(5 * HOUR);
  for (const user of [owner, b]) await plan.arrive(user, cafe);
  await plan.answer(c, false);

  clock.advance(6 * HOUR - 1);
  expect((await b.get('/plans')).body.plans).toMatchObject([{ madeIt: true }]);
  clock.advance(1);
  expect((await b.get('/plans')).body.plans).toEqual([]);
});

test('an invitee can still join a finished plan, and gets the banner only on arriving', async () => {
  const plan = await makePlan({ going: [b], invited: [c] });
  for (const user of [owner, b]) await plan.arrive(user, cafe);

  expect((await plan.answer(c, true)).body.plan).toMatchObject({ status: 'active', madeIt: false });
  expect((await plan.arrive(c, cafe)).body.plan).toMatchObject({ status: 'done', madeIt: true });
  for (const user of [owner, b, c]) expect(await inboxOf(user, 'made_it')).toHaveLength(1);
});

test('unfriending hides an arrival that was already told', async () => {
  const plan = await makePlan({ going: [b] });
  await plan.arrive(b, cafe);
  await b.delete(`/friends/${owner.id}`);

  expect(await plan.statuses(owner, b)).toEqual(['going']);
  expect(await inboxOf(owner, 'arrival')).toEqual([]);
});
