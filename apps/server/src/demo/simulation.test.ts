import { CITY_CODES } from '@crowd/core';
import { expect, onTestFinished, test } from 'vitest';
import { shippedFiles } from '../shipped-files';
import { serveForTests } from '../testing/serve-for-tests';
import { startSimulation } from './simulation';

const server = await serveForTests({
  replacements: { catalogue: shippedFiles.catalogue, demo: true },
});
const patiently = { timeout: 30_000 };

test('a visitor to the demo finds living cities, friends and a plan that comes together', async () => {
  onTestFinished(await startSimulation(server));
  const visitor = await server.signUp();
  const read = async (path) => (await visitor.get(path)).body;

  expect(await read('/health')).toMatchObject({ demo: true });
  for (const city of CITY_CODES) {
    const levels = async () =>
      new Set((await read(`/places?city=${city}`)).places.map((p) => p.level));
    await expect
      .poll(levels, patiently)
      .toEqual(new Set(['quiet', 'filling', 'packed', 'unknown']));
  }
  expect((await read('/leaderboard?city=BLR&period=week')).rows.length).toBeGreaterThan(10);

  await expect.poll(async () => (await read('/plans')).plans, patiently).toHaveLength(1);
  const [{ id, places }] = (await read('/plans')).plans;
  const { friends, incoming } = await read('/friends');
  expect([friends.filter(({ freeUntil }) => freeUntil).length, incoming.length]).toEqual([2, 1]);
  expect((await read(`/places/${places[0].id}`)).usually.every((h) => h.samples >= 3)).toBe(true);

  await visitor.post(`/plans/${id}/response`, { going: true });
  await visitor.post(`/plans/${id}/arrival`, {
    lat: places[0].lat,
    lng: places[0].lng,
    manual: true,
  });
  await expect.poll(async () => (await read(`/plans/${id}`)).plan.madeIt, patiently).toBe(true);
});
