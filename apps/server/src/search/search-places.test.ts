import { expect, test } from 'vitest';
import { APPROVE, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';

const server = await serveForTests();
const [user, moderator] = [await server.signUp(), await signUpModerator(server)];

const search = (q, city = 'BLR') => user.get(`/places/search?${new URLSearchParams({ city, q })}`);
const namesFor = async (...query) => (await search(...query)).body.places.map(({ name }) => name);

test('a misspelt name finds the place, with its level as it is now', async () => {
  const place = await server.addPlace({ name: 'Kettle Lane Café' });
  expect((await search('ketle lane')).body.places).toMatchObject([
    { id: place.id, level: 'unknown', rank: 0 },
  ]);
  await server.count(place, 35);
  expect((await search('ketle lane')).body.places).toMatchObject([{ level: 'packed' }]);
});

test('only the chosen city is searched', async () => {
  await server.addPlace({ name: 'Otter', city: 'GOA' });
  expect(await namesFor('otter')).toEqual([]);
  expect(await namesFor('otter', 'GOA')).toEqual(['Otter']);
});

test('an area comes with a position to move the map to', async () => {
  const [area] = (await search('hkv', 'DEL')).body.areas;
  expect(area).toEqual({
    name: expect.stringContaining('Hauz Khas'),
    lat: expect.closeTo(28.55, 1),
    lng: expect.closeTo(77.2, 1),
  });
});

test('an approved rename or removal shows at once', async () => {
  const { id: placeId } = await server.addPlace({ name: 'Heron' });
  const approve = async (fix) =>
    moderator.post(
      `/fixes/${(await user.post('/fixes', { placeId, ...fix })).body.fix.id}/review`,
      APPROVE,
    );
  expect(await namesFor('heron')).toEqual(['Heron']);
  await approve({ type: 'name', proposed: { name: 'Stork' } });
  expect(await namesFor('stork')).toEqual(['Stork']);
  await approve({ type: 'not_real' });
  expect(await namesFor('stork')).toEqual([]);
});

test('odd text finds nothing, and too much text is refused', async () => {
  for (const q of ['', '%', "'; --", '\\', '😀'])
    expect((await search(q)).body).toEqual({ places: [], areas: [] });
  expect((await search('a'.repeat(101))).body.code).toBe('invalid_input');
});
