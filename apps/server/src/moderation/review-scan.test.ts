import { DAY, HOUR, MINUTE } from '@crowd/core';
import { beforeEach, expect, test } from 'vitest';
import { APPROVE, REJECT, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { inboxOf } from '../testing/social';

const server = await serveForTests();
const { clock } = server;
const [moderator, colleague] = [await signUpModerator(server), await signUpModerator(server)];
let user, place;

beforeEach(async () => {
  clock.advance(DAY);
  user = await server.signUp();
  place = await server.addPlace();
});

async function flag(by = user) {
  await server.count(place, 10, 12, 14);
  const { scan } = (await by.scan(place, 100)).body;
  expect(scan.flagged).toBe(true);
  return scan;
}
const review = ({ id }, verdict = APPROVE, by = moderator) =>
  by.post(`/scans/${id}/review`, verdict);
const page = async () => (await user.get(`/places/${place.id}`)).body;
const queue = async () =>
  (await moderator.get('/moderation')).body.scans.filter(({ placeId }) => placeId === place.id);

test('the queue shows the counts around a scan, and not who made any or from where', async () => {
  const scan = await flag();
  await server.count(place, 13);
  const [{ around, ...item }] = await queue();
  const { id, count, createdAt } = scan;
  expect(item).toEqual({
    ...{ id, count, createdAt, status: 'flagged' },
    ...{ placeId: place.id, placeName: place.name, capacityEstimate: 40 },
  });
  expect(around.map((near) => near.count)).toEqual([10, 12, 14, 100, 13]);
  const { scans } = (await moderator.get(`/places/${place.id}/scans`)).body;
  expect(scans).toEqual([...around].reverse());
  expect(Object.keys(scans[0]).sort()).toEqual(['count', 'createdAt', 'id', 'status']);
  expect((await user.get(`/places/${place.id}/scans`)).status).toBe(403);
});

test('a late approval gives XP, badge and profile once, and does not make the count fresh', async () => {
  const scan = await flag();
  clock.advance(3 * HOUR);
  const answers = await Promise.all([review(scan), review(scan, APPROVE, colleague)]);

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await user.me()).xp).toBe(10);
  expect((await user.get('/me/badges')).body.badges[0].earnedAt).not.toBeNull();
  const { place: shown, usually } = await page();
  expect(shown).toMatchObject({ level: 'unknown', lastCountAt: scan.createdAt });
  expect(usually.find(({ hour }) => hour === 19).samples).toBe(4);
  expect(await queue()).toEqual([]);
});

test('an approval that changes the level notifies nobody', async () => {
  await server.count(place, 10, 10, 10);
  clock.advance(10 * MINUTE);
  const { scan } = (await user.scan(place, 100)).body;
  clock.advance(21 * MINUTE);
  const watcher = await server.signUp();
  await watcher.put(`/places/${place.id}/watch`);
  await review(scan);
  expect((await page()).place.level).toBe('packed');
  expect([...(await inboxOf(watcher)), ...(await inboxOf(user))]).toEqual([]);
});

test('of two moderators who disagree, the first decides', async () => {
  const scan = await flag();
  const [yes, no] = await Promise.all([review(scan), review(scan, REJECT, colleague)]);
  expect([yes.status, no.status].sort()).toEqual([204, 409]);
  expect((await user.me()).xp).toBe(yes.status === 204 ? 10 : 0);
});

test('an unusual scan already has its XP: approval adds none, and a void can still follow', async () => {
  const { scan } = (await user.scan(place, 81)).body;
  expect(await queue()).toMatchObject([{ id: scan.id, status: 'accepted' }]);
  await review(scan);
  expect(await queue()).toEqual([]);
  expect((await user.me()).xp).toBe(15);
  await moderator.post(`/scans/${scan.id}/void`, { reason: 'On second thoughts' });
  expect((await user.me()).xp).toBe(0);
});

test('an approved scan stays approved when a neighbour is voided', async () => {
  await server.count(place, 11);
  const scan = await flag();
  await review(scan);
  const { scans } = (await moderator.get(`/places/${place.id}/scans`)).body;
  await moderator.post(`/scans/${scans.at(-1).id}/void`, { reason: 'Made up' });
  expect((await user.me()).xp).toBe(10);
});

test('a moderator cannot approve their own scan', async () => {
  const scan = await flag(moderator);
  expect((await review(scan)).status).toBe(403);
  expect((await review(scan, APPROVE, colleague)).status).toBe(204);
});

test("a place's counts come in pages that miss none", async () => {
  await server.count(place, ...Array(51).fill(10));
  const first = (await moderator.get(`/places/${place.id}/scans`)).body;
  const rest = await moderator.get(`/places/${place.id}/scans?before=${first.scans.at(-1).id}`);
  expect([first.more, rest.body.more]).toEqual([true, false]);
  expect(new Set([...first.scans, ...rest.body.scans].map(({ id }) => id)).size).toBe(51);
});
