import { DAY, MINUTE, offsetByMetres, SECOND } from '@crowd/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';

const server = await serveForTests();
const { clock } = server;
let place, user;

beforeEach(async () => {
  clock.advance(DAY);
  place = await server.addPlace();
  user = await server.signUp();
});

const page = async () => (await user.get(`/places/${place.id}`)).body;
const listed = async () =>
  (await user.get('/places?city=BLR')).body.places.find(({ id }) => id === place.id);

describe('a place', () => {
  test('acceptance 5: counts of 10, 12 and 14 at capacity 40 are quiet', async () => {
    await server.count(place, 10, 12, 14);

    expect(await page()).toMatchObject({
      place: { level: 'quiet', medianCount: 12, lastCount: 14, capacityEstimate: 40 },
      evidence: { counts: 3, earlyEstimate: true },
      advice: { verdict: 'go_now', outlook: 'no_data' },
    });
  });

  test('acceptance 6: 50 minutes after the last count the level is unknown everywhere', async () => {
    await server.count(place, 35);
    const socket = await user.listen();
    expect((await listed()).level).toBe('packed');
    clock.advance(50 * MINUTE);

    const expired = { id: place.id, level: 'unknown', medianCount: null, lastCount: 35 };
    expect((await page()).place).toMatchObject(expired);
    expect(await listed()).toMatchObject(expired);
    const event = await socket.next(
      'place.level',
      (e) => e.place.id === place.id && e.place.version > 1,
    );
    expect(event.place).toMatchObject(expired);
  });

  test('stops being an early estimate at 20 scans from 3 people, for 60 days', async () => {
    const people = await server.signUpMany(2);
    for (let round = 0; round < 10; round++) {
      for (const person of people) await person.scan(place, 20);
      clock.advance(DAY);
    }
    expect((await page()).evidence.earlyEstimate).toBe(true);
    await server.count(place, 20);
    expect(await page()).toMatchObject({
      place: { capacityEstimate: 20 },
      evidence: { earlyEstimate: false },
    });
    clock.advance(59 * DAY);
    expect(await page()).toMatchObject({
      place: { capacityEstimate: 40 },
      evidence: { earlyEstimate: true },
    });
  });

  test('offers quieter places of its kind, within a walk, with fresh counts, nearest first', async () => {
    const near = async (name, metres, count, category = 'cafe') => {
      const at = offsetByMetres(place, 0, metres);
      await server.count(await server.addPlace({ name, category, ...at }), count);
    };
    await near('Stale', 50, 1);
    clock.advance(31 * MINUTE);
    await near('Quiet', 900, 1);
    await near('Filling', 300, 20);
    await near('Packed', 60, 39);
    await near('Too far', 1100, 1);
    await near('A gym', 70, 1, 'gym');
    const offered = async () => (await page()).quieterNearby.map(({ name }) => name);

    expect(await offered()).toEqual([]);
    await server.count(place, 38);
    expect(await offered()).toEqual(['Filling', 'Quiet']);
  });
});

describe("a city's list", () => {
  test('answers 304 until something changes, and is at most 2 s behind', async () => {
    await server.runJobs();
    const first = await user.get('/places?city=BLR');
    const unchanged = { 'if-none-match': first.headers.get('etag') };
    clock.advance(10 * SECOND);
    expect((await user.get('/places?city=BLR', unchanged)).status).toBe(304);
    expect(Date.parse((await user.get('/places?city=BLR')).body.asOf)).toBe(clock.now());

    await server.count(place, 20);
    clock.advance(2 * SECOND);
    expect((await user.get('/places?city=BLR', unchanged)).status).toBe(200);
    expect(await listed()).toMatchObject({ level: 'filling', version: 1 });
  });

  test("leaves a count that is a day old to the place's own page", async () => {
    await server.count(place, 20);
    clock.advance(DAY - 2 * SECOND);
    expect((await listed()).lastCount).toBe(20);
    clock.advance(2 * SECOND);
    expect(await listed()).toMatchObject({ lastCount: null, lastCountAt: null });
    expect((await page()).place.lastCount).toBe(20);
  });

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('to a client that takes "%s" is sent as %s', async (accepted, encoding) => {
    const { headers, body } = await user.get('/places?city=BLR', { 'accept-encoding': accepted });
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(body.places.map(({ id }) => id)).toContain(place.id);
  });
});
