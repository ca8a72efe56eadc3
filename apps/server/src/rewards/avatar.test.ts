import { DAY } from '@crowd/core';
import { expect, test } from 'vitest';
import { scanNewPlaces } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';

const server = await serveForTests();
const pixels = '0123456789abcdef'.repeat(16);

test('acceptance 11: the Santa hat is locked at 90 XP and can be worn at 100', async () => {
  const user = await server.signUp();
  const wear = (...accessories) => user.put('/me/avatar', { pixels, accessories });
  await scanNewPlaces(server, user, 6);
  expect((await user.me()).xp).toBe(90);
  expect(await wear('santa_hat')).toMatchObject({
    status: 409,
    body: { code: 'accessory_locked', message: 'Santa hat unlocks at 100 XP.' },
  });
  expect((await user.me()).avatar).toEqual(user.user.avatar);

  server.clock.advance(DAY);
  const place = await server.addPlace();
  await server.count(place, 10);
  await user.scan(place, 10);
  expect((await wear('santa_hat', 'shades')).status).toBe(409);
  expect((await wear('santa_hat')).status).toBe(200);
  expect(await user.me()).toMatchObject({
    xp: 100,
    avatar: { pixels, accessories: ['santa_hat'] },
  });
});

test.each([
  { pixels: pixels.slice(1) },
  { pixels: `${pixels}0` },
  { pixels: pixels.replace('a', 'g') },
  { pixels, accessories: ['halo'] },
  { pixels, accessories: ['santa_hat', 'crown'] },
  { pixels, accessories: ['shades', 'shades'] },
  { pixels, xp: 5000 },
])('malformed avatar %# is refused and the old one stays', async (body) => {
  const user = await server.signUp();
  expect((await user.put('/me/avatar', body)).body.code).toBe('invalid_input');
  expect(await user.me()).toEqual(user.user);
});

test('upper-case digits are the same drawing', async () => {
  const user = await server.signUp();
  const { body } = await user.put('/me/avatar', { pixels: pixels.toUpperCase() });
  expect(body.user.avatar.pixels).toBe(pixels);
});

test.each([{ role: 'moderator' }, { xp: 100 }, { avatarAccessories: ['crown'] }])(
  'nobody can give themselves %j',
  async (gift) => {
    const user = await server.signUp();
    expect((await user.patch('/me', gift)).status).toBe(422);
    expect(await user.me()).toEqual(user.user);
    const profile = { birthDate: '1990-01-01', city: 'BLR', handle: 'keen', displayName: 'Keen' };
    const newcomer = await server.signIn(`new.${user.email}`);
    expect((await newcomer.post('/users', { ...profile, ...gift })).status).toBe(422);
  },
);

test('every badge is listed, with when it was earned', async () => {
  const user = await server.signUp();
  await scanNewPlaces(server, user, 1);
  expect((await user.get('/me/badges')).body.badges).toMatchObject([
    { id: 'first_scan', earnedAt: new Date(server.clock.now()).toISOString() },
    { id: 'ten_places', earnedAt: null },
    { id: 'night_owl', earnedAt: null },
  ]);
});
