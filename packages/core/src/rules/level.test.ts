import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FRIDAY_EVENING as NOW, SEEDED } from '../testing/instants';
import { MINUTE } from '../time';
import { capacityOf, isEarlyEstimate, learnCapacity } from './capacity';
import { crowdAt, freshnessOf, levelFor, nextCrowdChange, partyPixels } from './level';
import { expireLevel, withLevel } from './place-level';

const ago = (minutes, count) => ({ count, at: NOW - minutes * MINUTE });
const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

describe('level', () => {
  test.each([
    [15.5, 'quiet'],
    [16, 'filling'],
    [30, 'filling'],
    [30.5, 'packed'],
  ])('%d people of 40 is %s', (people, level) => {
    expect(levelFor(people, 40)).toBe(level);
  });

  test('exactly 0.40 and exactly 0.75 are filling at every capacity', () => {
    for (const capacity of upTo(100).map((n) => n * 5)) {
      expect(levelFor((capacity * 2) / 5, capacity)).toBe('filling');
      expect(levelFor((capacity * 3) / 4, capacity)).toBe('filling');
    }
  });

  test('an even median is the mean of the middle two, and older counts are left out', () => {
    const counts = [ago(30, 500), ago(29, 40), ago(9, 9), ago(5, 12), ago(1, 15)];
    expect(crowdAt(counts, 40, NOW)).toEqual({ level: 'quiet', medianCount: 13.5 });
  });

  test('from 30 minutes the latest count stands alone, and from 45 nothing does', () => {
    const counts = [ago(1, 2), ago(1, 2), ago(0, 35)];
    expect(freshnessOf(NOW, NOW + 30 * MINUTE - 1)).toBe('live');
    expect(freshnessOf(NOW, NOW + 30 * MINUTE)).toBe('faded');
    expect(crowdAt(counts, 40, NOW + 45 * MINUTE - 1)).toEqual({
      level: 'packed',
      medianCount: 35,
    });
    expect(crowdAt(counts, 40, NOW + 45 * MINUTE)).toEqual({ level: 'unknown', medianCount: null });
  });

  test('the level never changes before its predicted next change', () => {
    const histories = fc
      .array(fc.tuple(fc.nat(60), fc.nat(500)), { maxLength: 8 })
      .map((pairs) => pairs.map(([minutes, count]) => ago(minutes, count)))
      .map((counts) => counts.sort((a, b) => a.at - b.at));
    fc.assert(
      fc.property(histories, fc.nat(60 * MINUTE), (counts, wait) => {
        const changeAt = nextCrowdChange(counts, NOW) ?? Infinity;
        const later = Math.min(NOW + wait, changeAt - 1);
        expect(changeAt).toBeGreaterThan(NOW);
        expect(crowdAt(counts, 40, later)).toEqual(crowdAt(counts, 40, NOW));
      }),
      SEEDED,
    );
  });

  test('a party has a pixel for every five people or part of five, up to 40', () => {
    expect([null, 0, 1, 5, 5.5, 200, 500].map(partyPixels)).toEqual([0, 0, 1, 1, 2, 40, 40]);
  });
});

describe('a stored copy of a place', () => {
  const lastCountAt = new Date(NOW).toISOString();
  const place = { id: 'a', version: 2, level: 'quiet', medianCount: 4, lastCount: 4, lastCountAt };

  test('goes grey at 45 minutes and keeps its last count', () => {
    expect(expireLevel(place, NOW + 45 * MINUTE - 1)).toBe(place);
    expect(expireLevel(place, NOW + 45 * MINUTE)).toEqual({
      ...place,
      level: 'unknown',
      medianCount: null,
    });
  });

  test('takes only a higher version', () => {
    expect(withLevel(place, { ...place, version: 1, level: 'packed' })).toBe(place);
    expect(withLevel(place, { ...place, version: 3, level: 'packed' }).level).toBe('packed');
  });
});

describe('capacity', () => {
  test("is the category's default below five scans", () => {
    const learnedCapacity = learnCapacity([99, 99, 99, 99]);
    const categories = ['gym', 'cafe', 'pub', 'party'];
    expect(categories.map((category) => capacityOf({ category, learnedCapacity }))).toEqual([
      60, 40, 120, 200,
    ]);
  });

  test('is the maximum up to 19 scans, leaves it out at 20, and is never below 10', () => {
    expect(learnCapacity([100, 9, 20, 3, 11])).toBe(100);
    expect(learnCapacity(upTo(19))).toBe(19);
    expect(learnCapacity(upTo(20))).toBe(19);
    expect(learnCapacity([0, 0, 0, 0, 0])).toBe(10);
  });

  test('is the smallest count that at least 95% of counts do not exceed', () => {
    const lists = fc.array(fc.integer({ min: 10, max: 500 }), { minLength: 5, size: 'medium' });
    fc.assert(
      fc.property(lists, (counts) => {
        const covers = (limit) =>
          counts.filter((n) => n <= limit).length * 20 >= counts.length * 19;
        expect(learnCapacity(counts)).toBe(Math.min(...counts.filter(covers)));
      }),
      SEEDED,
    );
  });

  test('is an early estimate until 20 scans from 3 people', () => {
    expect([isEarlyEstimate(19, 3), isEarlyEstimate(20, 2), isEarlyEstimate(20, 3)]).toEqual([
      true,
      true,
      false,
    ]);
  });
});
