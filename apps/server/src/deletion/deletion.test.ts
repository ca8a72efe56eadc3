import { CITIES, DAY, HOUR, MINUTE, offsetByMetres } from '@crowd/core';
import { beforeEach, expect, test } from 'vitest';
import { addModerator } from '../moderation/operator-tasks';
import { dumpTables } from '../testing/dump-tables';
import { APPROVE, scanNewPlaces, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { inboxOf, TestPlan } from '../testing/social';
import { FRIDAY_EVENING, ist } from '../testing/test-clock';
import { purgeDeletedAccounts } from './purge-accounts';

const server = await serveForTests();
const { clock } = server;
beforeEach(() => clock.set(FRIDAY_EVENING));

async function tablesHolding(...traces) {
  const dump = Object.entries(await dumpTables(server.context.db));
  const holds = (row) => traces.some((trace) => row.includes(trace));
  return dump.flatMap(([table, rows]) => (rows.some(holds) ? table : [])).sort();
}

/** Gives everything that could identify the person. */
async function useEveryFeature(user, place, [friend, guest, stranger]) {
  const moderator = await signUpModerator(server);
  const pixels = 'fedcba98'.repeat(32);
  const stood = offsetByMetres(place, 37.123, 11.456);
  await user.put('/me/avatar', { pixels });
  await user.patch('/me', { freeTonight: true, shareLocation: true });
  const { pushToken } = (await user.put('/me/push-token')).body;
  await user.put(`/places/${place.id}/watch`);
  const retry = { 'idempotency-key': 'a-telltale-key' };
  await user.post(`/places/${place.id}/scans`, { count: 33, ...stood }, retry);

  const own = await TestPlan.make(server, { owner: user, places: [place], going: [friend, guest] });
  await own.promote(user, friend);
  await own.arrive(user, place);
  const joined = await TestPlan.make(server, { owner: guest, places: [place], going: [user] });
  await joined.promote(guest, user);
  await joined.invite(user, friend);
  await user.post('/friends/requests', { handle: moderator.handle });
  await user.post('/reports', { userId: stranger.id, kind: 'person', note: 'A telltale report' });
  await stranger.post('/reports', {
    userId: user.id,
    kind: 'avatar',
    note: `About ${user.handle}`,
  });
  await user.put(`/me/blocks/${stranger.id}`);

  const fix = { placeId: place.id, type: 'area', note: 'A telltale note' };
  const approved = await user.post('/fixes', { ...fix, proposed: { area: 'Corrected' } });
  await moderator.post(`/fixes/${approved.body.fix.id}/review`, APPROVE);
  await user.post('/fixes', { ...fix, proposed: { area: 'Waiting' } });

  await addModerator(server.context, user.email);
  const theirs = await friend.post('/fixes', { ...fix, note: '', proposed: { area: 'Theirs' } });
  await user.post(`/fixes/${theirs.body.fix.id}/review`, { ...APPROVE, decision: 'reject' });
  const [scanId] = await scanNewPlaces(server, stranger, 1);
  await user.post(`/scans/${scanId}/void`, { reason: 'Made up' });
  await server.signIn(user.email);
  await server.anonymous.post('/auth/code', { email: user.email });

  const position = Object.values(stood).map((degrees) => String(degrees).slice(0, 10));
  const { id, email, handle, displayName } = user.user;
  return {
    own,
    traces: [id, email, handle, displayName, pixels, pushToken, 'telltale', ...position],
  };
}

test('someone who used every feature is unseen at once, and leaves no trace but counts', async () => {
  const place = await server.addPlace(CITIES.BLR.centre);
  const user = await server.signUp({ handle: 'zarvani', displayName: 'Quillon Vex' });
  const others = await server.signUpMany(3);
  const [friend, guest] = others;
  const { own, traces } = await useEveryFeature(user, place, others);
  // A new table that refers to people must be filled above and named here.
  expect(await tablesHolding(...traces)).toEqual(
    `blocks friendships notifications place_fixes plan_members plans reports scan_reviews scans
     sessions sign_in_codes user_badges users watches`.split(/\s+/),
  );

  const socket = await user.listen();
  const { status, body } = await user.delete('/me');
  expect([status, body.user.deletionRequestedAt]).toEqual([200, new Date(clock.now()).toJSON()]);
  expect(await socket.closed).toBe(4401);
  expect((await user.get('/me')).status).toBe(401);
  expect((await own.seenBy(guest)).ownerId).toBe(friend.id);
  const moderator = await signUpModerator(server);
  for (const viewer of others) {
    const paths = ['/friends', '/friends/search?q=zar', '/plans', '/me/blocks'];
    const seen = await Promise.all(paths.map(async (path) => (await viewer.get(path)).body));
    const text = JSON.stringify([seen, await inboxOf(viewer)]);
    expect(traces.filter((trace) => text.includes(trace))).toEqual([]);
  }
  expect((await moderator.get('/moderation')).body).toMatchObject({
    fixes: [],
    reports: [{ note: 'A telltale report' }],
  });

  clock.advance(5 * HOUR);
  await server.runJobs();
  expect(await tablesHolding(...traces)).toEqual([]);
  const { place: kept, usually } = (await friend.get(`/places/${place.id}`)).body;
  expect(kept).toMatchObject({ lastCount: 33, area: 'Corrected' });
  expect(usually).toContainEqual({ hour: 19, avgCount: 33, samples: 1 });
});

test("signing up again starts from nothing, but keeps the day's scan limits", async () => {
  const user = await server.signUp();
  await scanNewPlaces(server, user, 6);
  await user.delete('/me');
  clock.set(ist('2027-01-08 23:59'));
  await server.runJobs();
  const again = await server.signUp({ email: user.email, handle: user.handle });
  const place = await server.addPlace();
  expect(again.user.xp).toBe(0);
  expect((await again.scan(place, 5)).body.code).toBe('daily_limit');

  clock.advance(HOUR);
  await server.runJobs();
  expect(await tablesHolding(user.id)).toEqual([]);
  expect((await again.scan(place, 5)).status).toBe(201);
});

test('a cooldown that runs past midnight holds the purge back', async () => {
  clock.set(ist('2027-01-08 23:55'));
  const [user, place] = [await server.signUp(), await server.addPlace()];
  await user.scan(place, 5);
  await user.delete('/me');
  clock.advance(19 * MINUTE);
  await server.runJobs();
  const again = await server.signUp({ email: user.email });
  expect((await again.scan(place, 5)).body.code).toBe('cooldown');
});

test('the purge catches up after downtime, and may run twice at once', async () => {
  const users = await server.signUpMany(5);
  const place = await server.addPlace();
  for (const user of users) await user.scan(place, 5).then(() => user.delete('/me'));
  await server.stop();
  clock.advance(40 * DAY);
  await server.resume();
  await Promise.all([purgeDeletedAccounts(server.context), purgeDeletedAccounts(server.context)]);
  // The server's own run may still hold the last of them.
  await expect.poll(() => tablesHolding(...users.map(({ id }) => id))).toEqual([]);
});

test("a purged person's scan can still be voided", async () => {
  const [user, moderator] = [await server.signUp(), await signUpModerator(server)];
  const [scanId] = await scanNewPlaces(server, user, 1);
  await user.delete('/me');
  clock.advance(DAY);
  await server.runJobs();
  expect((await moderator.post(`/scans/${scanId}/void`, { reason: 'Made up' })).status).toBe(204);
});
