import { BOARD_ROWS, DAY, HOUR, MINUTE } from '@crowd/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scanNewPlaces } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { FRIDAY_EVENING, ist } from '../testing/test-clock';

const server = await serveForTests();
const { clock } = server;
const boardOf = async (user, period = 'week', city = 'BLR') =>
  (await user.get(`/leaderboard?city=${city}&period=${period}`)).body;
const rowsFor = async (...query) =>
  (await boardOf(...query)).rows.map(({ rank, id, xp }) => [rank, id, xp]);
let ann, bob, cat;
let weeks = 0;

// Each test has weeks of its own, so it starts with an empty weekly board.
beforeEach(async () => {
  clock.set(FRIDAY_EVENING + ++weeks * 14 * DAY);
  [ann, bob, cat] = await server.signUpMany(3);
});
afterEach(() => vi.unstubAllEnvs());

async function rankThree() {
  await scanNewPlaces(server, ann, 3);
  await scanNewPlaces(server, bob, 2);
  await scanNewPlaces(server, cat, 1);
  clock.advance(6 * HOUR);
  expect((await boardOf(cat)).me.rank).toBe(3);
}

test('your own row is live, and other people see it only from the next cut-off', async () => {
  await scanNewPlaces(server, ann, 1);
  expect(await boardOf(ann)).toMatchObject({ rows: [{ id: ann.id }], me: { rank: 1, xp: 15 } });
  clock.advance(5 * HOUR - 1);
  expect(await boardOf(bob)).toMatchObject({ rows: [], me: { rank: null, xp: 0 } });

  clock.advance(1);
  await scanNewPlaces(server, ann, 1);
  expect(await rowsFor(bob)).toEqual([[1, ann.id, 15]]);
  expect(await rowsFor(ann)).toEqual([[1, ann.id, 30]]);
  expect((await boardOf(bob)).countedUpTo).toBe(new Date(clock.now()).toISOString());
});

test('hiding and showing again gives away no newer XP', async () => {
  await rankThree();
  await scanNewPlaces(server, ann, 1);
  await ann.patch('/me', { hiddenFromBoard: true });
  expect(await rowsFor(cat)).toEqual([
    [1, bob.id, 30],
    [2, cat.id, 15],
  ]);
  expect((await boardOf(ann)).me).toMatchObject({ rank: null, xp: 60 });
  await ann.patch('/me', { hiddenFromBoard: false });
  expect((await rowsFor(cat))[0]).toEqual([1, ann.id, 45]);
});

test('a row shows the person and nothing else of their account', async () => {
  await rankThree();
  const { rows, me } = await boardOf(bob);
  const fields = ['avatar', 'displayName', 'handle', 'id', 'rank', 'xp'];
  for (const row of [...rows, me]) expect(Object.keys(row).sort()).toEqual(fields);
});

test('a tie goes to who got there first, for a live row too', async () => {
  await scanNewPlaces(server, ann, 1);
  await scanNewPlaces(server, bob, 2);
  await scanNewPlaces(server, cat, 1);
  clock.advance(MINUTE);
  await scanNewPlaces(server, ann, 1);
  clock.advance(6 * HOUR);
  await scanNewPlaces(server, cat, 1);
  expect(await rowsFor(cat)).toEqual([
    [1, bob.id, 30],
    [2, ann.id, 30],
    [3, cat.id, 30],
  ]);
});

test('a block hides each from the other at once, and leaves no gap', async () => {
  await rankThree();
  await ann.put(`/me/blocks/${cat.id}`);
  expect(await rowsFor(cat)).toEqual([
    [1, bob.id, 30],
    [2, cat.id, 15],
  ]);
  expect((await boardOf(cat)).me.rank).toBe(2);
  expect(await rowsFor(ann)).toHaveLength(2);
  expect(await rowsFor(bob)).toHaveLength(3);
});

test('deleting an account takes it off at once', async () => {
  await rankThree();
  await ann.delete('/me');
  expect((await rowsFor(cat))[0]).toEqual([1, bob.id, 30]);
  expect((await boardOf(cat)).me.rank).toBe(2);
});

test('XP from anywhere goes to the home city, and moves with it', async () => {
  await ann.scan(await server.addPlace({ city: 'GOA' }), 10);
  clock.advance(6 * HOUR);
  expect(await boardOf(ann, 'week', 'GOA')).toMatchObject({ rows: [], me: null });
  expect(await rowsFor(bob)).toEqual([[1, ann.id, 15]]);
  await ann.patch('/me', { city: 'GOA' });
  expect(await rowsFor(bob)).toEqual([]);
  expect(await rowsFor(bob, 'week', 'GOA')).toEqual([[1, ann.id, 15]]);
});

test('your row has its rank even below the last row shown', async () => {
  await server.count(await server.addPlace(), ...Array(BOARD_ROWS + 2).fill(10));
  clock.advance(6 * HOUR);
  const place = await server.addPlace();
  await server.count(place, 10);
  await ann.scan(place, 10);
  const { rows, me } = await boardOf(ann);
  expect(rows).toHaveLength(BOARD_ROWS);
  expect(me).toMatchObject({ rank: BOARD_ROWS + 3, xp: 10 });
});

test.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'the week turns at Monday 00:00 IST on a host in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const monday = ist('2027-01-11 00:00') + weeks * 14 * DAY;
    await ann.patch('/me', { city: 'DEL' });
    clock.set(monday - 1);
    await scanNewPlaces(server, ann, 2);
    expect(await rowsFor(ann, 'week', 'DEL')).toEqual([[1, ann.id, 30]]);

    clock.set(monday);
    expect(await rowsFor(ann, 'week', 'DEL')).toEqual([]);
    await scanNewPlaces(server, ann, 1);
    clock.advance(6 * HOUR);
    expect(await rowsFor(bob, 'week', 'DEL')).toEqual([[1, ann.id, 15]]);
    expect(await rowsFor(bob, 'all', 'DEL')).toContainEqual([expect.any(Number), ann.id, 45]);
  },
);
