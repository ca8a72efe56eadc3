import { expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { MODERATOR_EMAIL } from '../testing/test-server';

const server = await serveForTests();

test('each approved fix shows at once in a list and a search that were already built', async () => {
  const [user, moderator] = [
    await server.signUp(),
    await server.signUp({ email: MODERATOR_EMAIL }),
  ];
  const place = await server.addPlace({ name: 'Walrus Room' });
  const names = async (path) => (await user.get(path)).body.places.map(({ name }) => name);
  const seen = async () => ({
    listed: await names('/places?city=BLR'),
    walrus: await names('/places/search?city=BLR&q=walrus'),
    penguin: await names('/places/search?city=BLR&q=penguin'),
  });
  const approve = async (suggestion) => {
    const { fix } = (await user.post('/fixes', suggestion)).body;
    await moderator.post(`/fixes/${fix.id}/review`, { decision: 'approve', reason: 'Checked' });
  };

  expect(await seen()).toEqual({ listed: ['Walrus Room'], walrus: ['Walrus Room'], penguin: [] });
  await approve({ type: 'name', placeId: place.id, proposed: { name: 'Penguin Room' } });
  expect(await seen()).toEqual({ listed: ['Penguin Room'], walrus: [], penguin: ['Penguin Room'] });
  await approve({ type: 'not_real', placeId: place.id });
  expect(await seen()).toEqual({ listed: [], walrus: [], penguin: [] });
  const { lat, lng } = place;
  await approve({ type: 'new_place', proposed: { name: 'Walrus Gym', category: 'gym', lat, lng } });
  expect(await seen()).toEqual({ listed: ['Walrus Gym'], walrus: ['Walrus Gym'], penguin: [] });
});
