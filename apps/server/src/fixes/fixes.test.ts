import { CITIES, offsetByMetres } from '@crowd/core';
import { beforeEach, expect, test } from 'vitest';
import { shippedFiles } from '../shipped-files';
import { APPROVE, REJECT, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { inboxOf, TestPlan } from '../testing/social';
import { loadCatalogue } from '../venues/load-catalogue';

const server = await serveForTests();
const [moderator, colleague] = [await signUpModerator(server), await signUpModerator(server)];
let user, place;

beforeEach(async () => {
  user = await server.signUp();
  place = await server.addPlace(CITIES.BLR.centre);
});

const suggest = (type, proposed, rest = {}) =>
  user.post('/fixes', { placeId: place.id, type, proposed, ...rest });
const suggestNew = (name, rest = {}) =>
  user.post('/fixes', {
    type: 'new_place',
    proposed: { name, category: 'gym', ...CITIES.BLR.centre, ...rest },
  });
const review = ({ body }, verdict = APPROVE, by = moderator) =>
  by.post(`/fixes/${body.fix.id}/review`, verdict);
const shown = async (id = place.id) => (await user.get(`/places/${id}`)).body.place;
const listed = async (id) =>
  (await user.get('/places?city=BLR')).body.places.find((each) => each.id === id);
const queued = async ({ body }) =>
  (await moderator.get('/moderation')).body.fixes.find(({ id }) => id === body.fix.id);

test('acceptance 10: a name is unchanged until a moderator approves the fix', async () => {
  const socket = await user.listen();
  const sent = await suggest('name', { name: '  Paper  Lantern ' }, { note: 'New sign' });
  expect(sent).toMatchObject({ status: 201, body: { fix: { status: 'pending' } } });
  expect((await shown()).name).toBe(place.name);
  expect((await listed(place.id)).name).toBe(place.name);
  expect(await queued(sent)).toMatchObject({
    place: { name: place.name },
    proposed: { name: 'Paper Lantern' },
    note: 'New sign',
  });

  expect((await review(sent)).body.fix).toMatchObject({ status: 'approved', reason: 'Checked' });
  await socket.next('places.changed');
  expect((await shown()).name).toBe('Paper Lantern');
  expect((await listed(place.id)).name).toBe('Paper Lantern');
  const found = await user.get('/places/search?city=BLR&q=paper lantern');
  expect(found.body.places[0].id).toBe(place.id);
  expect(await inboxOf(user)).toMatchObject([{ title: 'Your suggestion was approved' }]);
  expect(await queued(sent)).toBeUndefined();
});

test('a rejection changes nothing, and the author reads the reason as it was typed', async () => {
  const reason = `<b>"It's"</b> \\ $1; -- नहीं`;
  await review(await suggest('area', { area: 'Elsewhere' }), { ...REJECT, reason });
  expect((await shown()).area).toBe(place.area);
  expect((await user.get('/me/fixes')).body.fixes).toMatchObject([
    { status: 'rejected', reason, placeName: place.name },
  ]);
  expect(await inboxOf(user)).toMatchObject([{ body: `${place.name}: ${reason}` }]);
});

test('a review needs a moderator and a reason, and the queue names no author', async () => {
  const sent = await suggest('area', { area: 'Elsewhere' });
  expect((await review(sent, APPROVE, user)).status).toBe(403);
  expect((await user.get('/moderation')).status).toBe(403);
  expect((await review(sent, { decision: 'approve', reason: ' ' })).status).toBe(422);
  expect(JSON.stringify(await queued(sent))).not.toContain(user.id);
});

test('of two moderators at once, one decides and the other gets 409', async () => {
  const sent = await suggest('area', { area: 'Elsewhere' });
  const [yes, no] = await Promise.all([review(sent), review(sent, REJECT, colleague)]);
  expect([yes.status, no.status].sort()).toEqual([200, 409]);
  expect((await shown()).area).toBe(yes.status === 200 ? 'Elsewhere' : place.area);
  expect(await inboxOf(user)).toHaveLength(1);
});

test('a corrected pin makes the place scannable, and fixes add up', async () => {
  const door = { ...offsetByMetres(place, 400), id: place.id };
  expect((await user.scan(door, 5)).body.code).toBe('too_far');
  await review(await suggest('name', { name: 'Moved' }));
  await review(await suggest('position', { lat: door.lat, lng: door.lng }));
  expect((await user.scan(door, 5)).body.place).toMatchObject({ name: 'Moved' });
});

test('"not real" ends watches and plans, and tells them once however many report it', async () => {
  const [watcher, owner, guest] = await server.signUpMany(3);
  await watcher.put(`/places/${place.id}/watch`);
  await guest.put(`/places/${place.id}/watch`);
  const plan = await TestPlan.make(server, { owner, places: [place], going: [guest] });
  const reports = [await suggest('not_real'), await suggest('not_real', {}, { note: 'Shut' })];
  const rename = await suggest('name', { name: 'Too late' });
  await Promise.all([review(reports[0]), review(reports[1], APPROVE, colleague)]);

  expect((await shown()).status).toBe('removed');
  expect(await listed(place.id)).toBeUndefined();
  expect((await plan.seenBy(owner)).status).toBe('cancelled');
  expect((await watcher.get('/me/watches')).body.places).toEqual([]);
  for (const each of [watcher, owner, guest]) {
    expect(await inboxOf(each, 'place_removed')).toHaveLength(1);
  }
  expect((await suggest('name', { name: 'Later' })).body.code).toBe('place_removed');
  expect((await review(rename)).body.code).toBe('place_removed');
  expect((await review(rename, REJECT)).status).toBe(200);
});

test('a new place is listed on approval, once though two people suggest it', async () => {
  const sent = [await suggestNew('Iron Attic'), await suggestNew('iron-attic')];
  expect((await queued(sent[0])).nearby.length).toBeGreaterThan(0);
  const answers = await Promise.all([review(sent[0]), review(sent[1], APPROVE, colleague)]);
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['place_exists', undefined]);

  const { placeId, proposed } = answers.find(({ status }) => status === 200).body.fix;
  expect(await listed(placeId)).toMatchObject({ ...proposed, city: 'BLR', level: 'unknown' });
  expect((await user.scan(await shown(placeId), 12)).status).toBe(201);
  expect((await suggestNew('IRON ATTIC')).body.code).toBe('place_exists');
});

test('a new place outlives a catalogue update', async () => {
  const { placeId } = (await review(await suggestNew('Quiet Loft'))).body.fix;
  const before = await shown(placeId);
  await loadCatalogue(server.context, shippedFiles.catalogue);
  expect(await shown(placeId)).toEqual(before);
  expect(await listed(placeId)).toBeDefined();
});

test.each([
  ['a long note', () => suggest('not_real', {}, { note: 'x'.repeat(201) }), '200 characters'],
  ['a blank name', () => suggest('name', { name: ' ' }), 'Enter the name'],
  ['the same name', () => suggest('name', { name: place.name }), 'already'],
  ['an unknown type', () => suggest('hours', {}), 'Choose one of'],
  ['a pin in another city', () => suggest('position', CITIES.GOA.centre), 'outside Bengaluru'],
  ['a new place at sea', () => suggestNew('Raft', { lat: 10, lng: 65 }), 'outside the five'],
])('%s is refused with its cause', async (_, send, cause) => {
  expect(await send()).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining(cause) },
  });
  expect((await user.get('/me/fixes')).body.fixes).toEqual([]);
});

test('a double tap makes one suggestion, and one person can have only 30 waiting', async () => {
  const send = (name) => suggest('name', { name }, { note: 'x'.repeat(200) });
  const [first, second] = await Promise.all([send('Twice'), send('Twice')]);
  expect(second.body.fix.id).toBe(first.body.fix.id);
  const more = await Promise.all(Array.from({ length: 30 }, (_, index) => send(`No. ${index}`)));
  expect(more.filter(({ status }) => status === 429)).toHaveLength(1);
});

test("a new place may name its city, which must be its pin's", async () => {
  expect(await suggestNew('Named City Gym', { city: 'GOA' })).toMatchObject({
    status: 422,
    body: { message: 'That spot is outside Goa.' },
  });
  const { fix } = (await review(await suggestNew('Named City Gym', { city: 'BLR' }))).body;
  expect(await shown(fix.placeId)).toMatchObject({ name: 'Named City Gym', city: 'BLR' });
});

test.each([{}, null, undefined])('"not real" may propose %j', async (proposed) => {
  expect((await suggest('not_real', proposed)).body.fix.proposed).toEqual({});
});
