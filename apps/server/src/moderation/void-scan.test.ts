import { BOARD_STEP, DAY, MINUTE } from '@crowd/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scanNewPlaces, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { ist } from '../testing/test-clock';

const server = await serveForTests();
const { clock } = server;
const { db } = server.context;
const LATE_EVENING = ist('2027-01-08 22:30');
const WEEK = (7 * DAY) / MINUTE;
const moderator = await signUpModerator(server);
const voidScan = (id, by = moderator) => by.post(`/scans/${id}/void`, { reason: 'Made up' });

async function newWorld() {
  const places = [await server.addPlace(), await server.addPlace()];
  return { users: await server.signUpMany(6), places };
}

/** All that scans bear on, without the ids that differ between worlds. */
async function stateOf({ users, places }) {
  await server.runJobs();
  const state = [];
  for (const { id } of places) {
    const where = (table) => db.selectFrom(table).where('placeId', '=', id);
    const crowd = ['level', 'medianCount', 'lastCount', 'lastCountAt', 'learnedCapacity'];
    state.push(
      await db.selectFrom('places').select(crowd).where('id', '=', id).execute(),
      await where('hourlyProfiles')
        .select(['weekday', 'hour', 'avgCount', 'samples', 'lastSampleAt', 'earlier'])
        .orderBy('lastSampleAt')
        .execute(),
      await where('scans')
        .select(['count', 'status', 'xp', 'acceptedAt'])
        .where('status', '<>', 'void')
        .orderBy('sequence')
        .execute(),
    );
  }
  for (const user of users) {
    const { evidence, advice, scanLimit } = (await user.get(`/places/${places[0].id}`)).body;
    const { badges } = (await user.get('/me/badges')).body;
    const { me } = (await user.get('/leaderboard?city=BLR')).body;
    state.push({ evidence, advice, scanLimit, badges, xp: (await user.me()).xp, week: me.xp });
  }
  return state;
}

/** Steps are [minutes to wait, user, place, count]. One world voids a scan that the other lacks. */
async function expectAsIfNeverMade(steps, bad) {
  clock.set(LATE_EVENING);
  const [withIt, without] = [await newWorld(), await newWorld()];
  let scanId;
  for (const [index, [minutes, user, place, count]] of steps.entries()) {
    clock.advance(minutes * MINUTE);
    const scanIn = ({ users, places }) => users[user].scan(places[place], count);
    const { body } = await scanIn(withIt);
    if (index === bad) scanId = body.scan?.id;
    else if (body.scan) await scanIn(without);
  }
  if (scanId) {
    expect(await stateOf(withIt)).not.toEqual(await stateOf(without));
    expect((await voidScan(scanId)).status).toBe(204);
  }
  expect(await stateOf(withIt)).toEqual(await stateOf(without));
}

const inTurn = (...counts) => counts.map((count, user) => [1, user, 0, count]);

test.each([
  ['the only scan', inTurn(30), 0],
  ['the scan that took the bonus', inTurn(30, 12, 14), 0],
  ['the scan that set the capacity', inTurn(20, 300, 22, 24, 26, 28), 1],
  [
    'one of three weeks at the same hour',
    [0, WEEK, WEEK].map((wait, n) => [wait, n, 0, 10 * n]),
    1,
  ],
  ['a flagged scan', inTurn(10, 10, 10, 200), 3],
  ['a scan that got an honest one flagged', inTurn(0, 0, 0, 40, 41), 2],
  ['a scan that shielded another from a flag', inTurn(10, 10, 90, 95, 100), 2],
])('voiding %s leaves things as if it had never been made', (_, steps, bad) =>
  expectAsIfNeverMade(steps, bad),
);

test('so does voiding any scan of any history', { timeout: 240_000 }, () => {
  const wait = fc.constantFrom(0, 1, 2, 5, 5, 21, 30, 46, 119, 120, WEEK);
  const count = fc.constantFrom(0, 3, 10, 12, 31, 40, 150);
  const step = fc.tuple(wait, fc.nat(5), fc.constantFrom(0, 0, 0, 0, 1), count);
  const history = fc.array(step, { minLength: 10, maxLength: 16 });
  return fc.assert(fc.asyncProperty(history, fc.nat(9), expectAsIfNeverMade), {
    seed: 6,
    numRuns: 8,
  });
});

test('a void takes back a badge and locks an accessory again', async () => {
  clock.set(ist('2027-01-08 12:00'));
  const user = await server.signUp();
  const scanIds = await scanNewPlaces(server, user, 10);
  await user.put('/me/avatar', { pixels: 'a'.repeat(256), accessories: ['santa_hat'] });
  const earned = async () =>
    (await user.get('/me/badges')).body.badges.flatMap(({ id, earnedAt }) => (earnedAt ? id : []));
  expect(await earned()).toEqual(['first_scan', 'ten_places']);

  const socket = await user.listen();
  await Promise.all(scanIds.slice(0, 3).map((id) => voidScan(id)));
  await socket.next('account.changed');
  expect(await earned()).toEqual(['first_scan']);
  expect(await user.me()).toMatchObject({ xp: 105, avatar: { accessories: ['santa_hat'] } });
  await voidScan(scanIds[3]);
  expect(await user.me()).toMatchObject({
    xp: 90,
    avatar: { pixels: 'a'.repeat(256), accessories: [] },
  });
});

test('a void gives back the scan of the day, once, and only a moderator can make it', async () => {
  const user = await server.signUp();
  const [scanId] = await scanNewPlaces(server, user, 6);
  const place = await server.addPlace();
  expect((await voidScan(scanId, user)).status).toBe(403);
  expect((await user.scan(place, 5)).body.code).toBe('daily_limit');

  const answers = await Promise.all([voidScan(scanId), voidScan(scanId)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await user.me()).xp).toBe(75);
  expect((await user.scan(place, 5)).status).toBe(201);
});

test("other people's boards show a void only from the next cut-off", async () => {
  const [user, onlooker] = [await server.signUp({ city: 'GOA' }), await server.signUp()];
  const [scanId] = await scanNewPlaces(server, user, 1);
  const rows = async () => (await onlooker.get('/leaderboard?city=GOA&period=all')).body.rows;
  clock.advance(BOARD_STEP);
  expect(await rows()).toHaveLength(1);
  await voidScan(scanId);
  expect(await rows()).toHaveLength(1);
  clock.advance(BOARD_STEP);
  expect(await rows()).toEqual([]);
});
