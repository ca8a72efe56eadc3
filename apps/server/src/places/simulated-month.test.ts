import { DAY, HOUR, MINUTE } from '@crowd/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { ist } from '../testing/test-clock';

// The reference below is the specification worked out the plain way, from the whole list of
// accepted counts each time. It shares no code with the rules that it checks.

const DEFAULTS = { cafe: 40, pub: 120 };
const within = (counts, now, span) =>
  counts.filter(({ at }) => now - at < span).map((c) => c.count);
const ascending = (numbers) => [...numbers].sort((a, b) => a - b);
const slotOf = (at) => new Date(at + 5.5 * HOUR).toUTCString().replace(/,.* (\d\d):.*/, ' $1');

function median(numbers) {
  const sorted = ascending(numbers);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

function usual(counts, at) {
  const samples = counts.filter((c) => slotOf(c.at) === slotOf(at)).map((c) => c.count);
  const avgCount = samples.length ? samples.reduce((avg, n) => 0.8 * avg + 0.2 * n) : null;
  return { avgCount, samples: samples.length };
}

function reference({ category }, counts, now) {
  const window = ascending(within(counts, now, 60 * DAY));
  const percentile = window.find((_, index) => (index + 1) / window.length >= 0.95);
  const capacity = window.length < 5 ? DEFAULTS[category] : Math.max(10, percentile);
  const recent = within(counts, now, 30 * MINUTE);
  const heads = recent.length ? median(recent) : (within(counts, now, 45 * MINUTE).at(-1) ?? null);
  const ratio = heads / capacity;
  const level =
    heads === null ? 'unknown' : ratio < 0.4 ? 'quiet' : ratio > 0.75 ? 'packed' : 'filling';

  const [thisHour, nextHour] = [usual(counts, now), usual(counts, now + HOUR)];
  const current = heads ?? (thisHour.samples >= 3 ? thisHour.avgCount : null);
  const eases = nextHour.samples > 0 && (current - nextHour.avgCount) / capacity > 0.15 - 1e-9;
  const verdict = current === null ? null : eases ? 'wait' : 'go_now';
  return { level, heads, capacity, thisHour, verdict };
}

const server = await serveForTests();

test('level, capacity, profile and advice match a plain reference over a month, with restarts', async () => {
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed: 20270106, numRuns: 20_000 });
  const roll = (sides) => dice.pop() % sides;
  const places = [await server.addPlace(), await server.addPlace({ category: 'pub' })];
  const accepted = new Map(places.map((place) => [place, []]));
  const people = await server.signUpMany(30);
  const seen = new Set();

  async function compare(place) {
    const now = server.clock.now();
    const { thisHour, ...expected } = reference(place, accepted.get(place), now);
    const { body } = await people[0].get(`/places/${place.id}`);
    const { level, medianCount: heads, capacityEstimate: capacity } = body.place;
    expect({ level, heads, capacity, verdict: body.advice?.verdict ?? null }).toEqual(expected);
    expect(body.usually.find(({ hour }) => hour === Number(slotOf(now).slice(-2)))).toMatchObject({
      samples: thisHour.samples,
      avgCount: thisHour.avgCount === null ? null : expect.closeTo(thisHour.avgCount, 6),
    });

    await server.runJobs();
    const stored = server.context.db.selectFrom('places').selectAll().where('id', '=', place.id);
    await expect
      .poll(() => stored.executeTakeFirst(), { timeout: 10_000 })
      .toMatchObject({ level, medianCount: heads });
    seen.add(level).add(expected.verdict);
  }

  async function scan(place) {
    const now = server.clock.now();
    const count = roll(10) === 0 ? 200 + roll(300) : roll(DEFAULTS[place.category]);
    const { status, body } = await people[roll(people.length)].scan(place, count);
    if (status !== 201) return expect(['cooldown', 'daily_limit']).toContain(body.code);
    const recent = within(accepted.get(place), now, 30 * MINUTE);
    const flagged = recent.length >= 3 && count > (median(recent) * 3 || 10);
    expect(body.scan.flagged).toBe(flagged);
    if (flagged) seen.add('flagged');
    else accepted.get(place).push({ count, at: now });
  }

  for (let day = 0; day < 31; day++) {
    if (day % 10 === 9) await server.restart();
    server.clock.set(ist('2027-01-09 22:00') + day * DAY);
    for (let step = 0; step < 16; step++) {
      server.clock.advance([0, 1, 1, 2, 2, 5, 5, 15, 30][roll(9)] * MINUTE);
      const place = places[Math.min(1, roll(4))];
      if (roll(4) > 0) await scan(place);
      await compare(place);
    }
  }
  // The month's counts then leave the 60-day window, a few days at a time.
  server.clock.advance(28 * DAY);
  people[0] = await server.signUp();
  for (let step = 0; step < 17; step++) {
    server.clock.advance(2 * DAY);
    for (const place of places) await compare(place);
  }

  expect(seen).toEqual(
    new Set(['quiet', 'filling', 'packed', 'unknown', 'wait', 'go_now', null, 'flagged']),
  );
});
