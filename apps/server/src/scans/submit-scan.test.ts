import { DAY, describeAge, HOUR, MINUTE } from '@crowd/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { FRIDAY_EVENING, ist } from '../testing/test-clock';

const server = await serveForTests();
const { clock } = server;
let place, user;

beforeEach(async () => {
  clock.set(FRIDAY_EVENING);
  place = await server.addPlace();
  user = await server.signUp();
});

const page = async (id = place.id) => (await user.get(`/places/${id}`)).body;
const addPlaces = (length) => Promise.all(Array.from({ length }, () => server.addPlace()));

describe('where and when a scan counts', () => {
  test('acceptance 2: a count of 30 from 100 m is accepted, earns XP and is "just now"', async () => {
    const { status, body } = await user.scan(place, 30, 100);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      scan: { count: 30, flagged: false },
      xpGained: 15,
      badges: [{ id: 'first_scan' }],
      place: { level: 'filling', lastCount: 30, capacityEstimate: 40 },
    });
    expect((await user.me()).xp).toBe(15);
    expect(describeAge(Date.parse((await page()).place.lastCountAt), clock.now())).toBe('just now');
  });

  test('acceptance 3: five minutes later the page and the scan both name the 20-minute limit', async () => {
    await user.scan(place, 30);
    clock.advance(5 * MINUTE);
    const limit = { code: 'cooldown', retryAt: new Date(ist('2027-01-08 19:20')).toISOString() };

    expect((await page()).scanLimit).toEqual(limit);
    expect(await user.scan(place, 30)).toMatchObject({
      status: 409,
      body: { ...limit, message: expect.stringContaining('20 minutes') },
    });
    clock.advance(15 * MINUTE - 1);
    expect((await user.scan(place, 30)).status).toBe(409);
    clock.advance(1);
    expect((await user.scan(place, 30)).status).toBe(201);
  });

  test('acceptance 4: from 400 m a scan is refused and changes nothing, and 150 m passes', async () => {
    const before = await dumpTables(server.context.db);
    for (const metres of [400, 150.01]) {
      expect(await user.scan(place, 30, metres)).toMatchObject({
        status: 422,
        body: { code: 'too_far' },
      });
    }
    expect(await dumpTables(server.context.db)).toEqual(before);
    expect((await user.scan(place, 30, 150)).status).toBe(201);
  });

  test('the seventh scan of an IST day waits for midnight', async () => {
    for (const other of await addPlaces(6)) expect((await user.scan(other, 5)).status).toBe(201);

    expect((await user.scan(place, 5)).body).toMatchObject({
      code: 'daily_limit',
      retryAt: new Date(ist('2027-01-09 00:00')).toISOString(),
    });
    clock.set(ist('2027-01-09 00:00'));
    expect((await user.scan(place, 5)).status).toBe(201);
  });

  test('a removed place and an unknown one each say so', async () => {
    const { db } = server.context;
    await db.updateTable('places').set({ status: 'removed' }).where('id', '=', place.id).execute();

    expect((await user.scan(place, 5)).body.code).toBe('place_removed');
    expect((await user.scan({ ...place, id: 'nowhere' }, 5)).status).toBe(404);
  });

  test.each([
    { count: -1 },
    { count: 501 },
    { count: 1.5 },
    { count: '3' },
    { lat: 91 },
    { photo: 'x' },
  ])('a body with %j is invalid input', async (change) => {
    const body = { count: 3, lat: place.lat, lng: place.lng, ...change };
    expect(await user.post(`/places/${place.id}/scans`, body)).toMatchObject({
      status: 422,
      body: { code: 'invalid_input', message: expect.stringContaining(Object.keys(change)[0]) },
    });
  });
});

describe('requests in parallel or repeated', () => {
  test('ten parallel scans by one user earn XP once', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => user.scan(place, 12)));

    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(9).fill(409)]);
    expect((await user.me()).xp).toBe(15);
    expect((await page()).evidence.counts).toBe(1);
  });

  test('parallel scans of ten places stop at the daily limit', async () => {
    const answers = await Promise.all((await addPlaces(10)).map((other) => user.scan(other, 12)));

    expect(answers.filter(({ status }) => status === 201)).toHaveLength(6);
    expect((await user.me()).xp).toBe(90);
  });

  test('ten people at once all count, and one gets the bonus', async () => {
    const people = await server.signUpMany(10);
    const answers = await Promise.all(people.map((person) => person.scan(place, 12)));

    expect(answers.map(({ body }) => body.xpGained).sort()).toEqual([...Array(9).fill(10), 15]);
    expect(await page()).toMatchObject({ place: { version: 10 }, evidence: { counts: 10 } });
  });

  test('a retry with the same key gets the first result, and the key fits no other scan', async () => {
    const { lat, lng } = place;
    const send = (count) =>
      user.post(`/places/${place.id}/scans`, { count, lat, lng }, { 'Idempotency-Key': 'one' });
    const [first, retry] = await Promise.all([send(12), send(12)]);

    expect([first.status, retry.status]).toEqual([201, 201]);
    expect(retry.body).toEqual(first.body);
    expect((await user.me()).xp).toBe(15);
    expect((await send(13)).status).toBe(422);
  });
});

describe('rewards and flags', () => {
  test('the bonus returns exactly two hours after the last accepted scan', async () => {
    await server.count(place, 10);
    clock.advance(2 * HOUR - 1);
    expect((await user.scan(place, 10)).body.xpGained).toBe(10);
    clock.advance(2 * HOUR);
    expect((await user.scan(place, 10)).body.xpGained).toBe(15);
  });

  test('each badge comes once: at the first scan, after 23:00, and at the tenth place', async () => {
    const earned = [];
    clock.set(ist('2027-01-08 22:58'));
    for (const [index, other] of (await addPlaces(11)).entries()) {
      if (index === 6) clock.advance(DAY);
      earned.push((await user.scan(other, 5)).body.badges.map(({ id }) => id).join());
      clock.advance(MINUTE);
    }
    expect(earned).toEqual([
      'first_scan',
      '',
      'night_owl',
      '',
      '',
      '',
      '',
      '',
      '',
      'ten_places',
      '',
    ]);
  });

  test('over three times the median is flagged: it gives nothing, yet uses up the cooldown', async () => {
    await server.count(place, 10, 10, 10);
    const before = await page();

    expect((await user.scan(place, 31)).body).toMatchObject({
      scan: { flagged: true },
      xpGained: 0,
      badges: [],
    });
    expect(await page()).toEqual({
      ...before,
      scanLimit: expect.objectContaining({ code: 'cooldown' }),
    });
    expect((await user.me()).xp).toBe(0);
  });

  test('over twice the capacity stays accepted, and waits for a moderator too', async () => {
    const { scan } = (await user.scan(place, 81)).body;
    const stored = server.context.db.selectFrom('scans').selectAll().where('id', '=', scan.id);

    expect(await stored.executeTakeFirst()).toMatchObject({
      status: 'accepted',
      needsReview: true,
    });
  });
});
