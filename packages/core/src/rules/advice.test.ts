import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FRIDAY_EVENING as NOW, ist, SEEDED } from '../testing/instants';
import { DAY, HOUR, MINUTE } from '../time';
import { adviceFor, describeAdvice } from './advice';
import { bestTimeToday, compareWithUsual, trendOf } from './evidence';
import { isOpenAt } from './opening-hours';
import { addSample, usualToday } from './profile';

const WEEK = 7 * DAY;
const fold = (counts, at, from) =>
  counts.reduce((slot, count) => addSample(slot, { count, at }), from);
/** Last week's samples for the hour so many hours from now. */
const usually = (hoursAhead, count, samples = 3) =>
  fold(Array(samples).fill(count), NOW + hoursAhead * HOUR - WEEK);
const words = (medianCount, profile, now = NOW) => {
  const advice = adviceFor({ medianCount, capacity: 40, profile }, now);
  return advice && Object.values(describeAdvice(advice)).join(': ');
};

describe('the hourly profile', () => {
  test('starts at its first sample and then moves a fifth of the way', () => {
    expect(fold([30], NOW)).toMatchObject({ weekday: 5, hour: 19, avgCount: 30, samples: 1 });
    expect(fold([30, 10], NOW)).toMatchObject({ avgCount: 26, samples: 2 });
  });

  test('stays between its smallest and largest sample', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(500), { minLength: 1 }), (counts) => {
        expect(fold(counts, NOW).avgCount).toBeGreaterThanOrEqual(Math.min(...counts));
        expect(fold(counts, NOW).avgCount).toBeLessThanOrEqual(Math.max(...counts));
      }),
      SEEDED,
    );
  });

  test("at 02:00 the chart still shows Friday's night whole, with gaps and not zeros", () => {
    const chart = usualToday([usually(0, 20), usually(6, 0)], ist('2027-01-09 02:00'));
    expect([chart.length, chart[0].hour, chart[23].hour]).toEqual([24, 6, 5]);
    expect(chart.filter(({ avgCount }) => avgCount !== null)).toEqual([
      { hour: 19, avgCount: 20, samples: 3 },
      { hour: 1, avgCount: 0, samples: 3 },
    ]);
  });
});

describe('advice', () => {
  test('a drop of exactly 0.15 is "Give it an hour" at every size, and less is not', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 500 }), fc.nat(400), (capacity, extra) => {
        const medianCount = 75 + extra;
        const verdictFor = (drop) =>
          adviceFor({ medianCount, capacity, profile: [usually(1, medianCount - drop)] }, NOW)
            .verdict;
        expect(verdictFor(capacity * 0.15)).toBe('wait');
        expect(verdictFor(capacity * 0.15 - 0.001)).toBe('go_now');
      }),
      SEEDED,
    );
  });

  test('gives its reason', () => {
    expect(words(35, [usually(1, 10)])).toBe('Give it an hour: It usually eases in the next hour');
    expect(words(35, [usually(1, 35)])).toBe('Go now: Packed, and not expected to ease');
    expect(words(10, [usually(1, 30)])).toBe('Go now: It usually gets busier in the next hour');
    expect(words(10, [])).toBe('Go now: There is no data for later');
    expect(words(35, [])).toBe('Go now: Packed, and not expected to ease (no data for later)');
  });

  test('with no level, needs three samples this hour and says where it comes from', () => {
    expect(words(null, [usually(0, 30, 2), usually(1, 5)])).toBeNull();
    expect(words(null, [usually(0, 30), usually(1, 5)])).toMatch(
      /^Give it.*from the usual pattern/,
    );
  });

  test('late on Saturday the next hour is on Sunday', () => {
    expect(words(30, [usually(29, 5)], ist('2027-01-09 23:30'))).toMatch(/^Give it an hour/);
  });
});

describe('evidence', () => {
  const ago = (minutes, count) => ({ count, at: NOW - minutes * MINUTE });

  test.each([
    ['rising', [ago(40, 10), ago(1, 16)]],
    ['steady', [ago(40, 10), ago(1, 15)]],
    ['falling', [ago(40, 30), ago(1, 16)]],
    [null, [ago(5, 10), ago(1, 30)]],
    [null, [ago(95, 10), ago(1, 30)]],
    [null, [ago(80, 10), ago(45, 30)]],
  ])('the trend is %s for %j', (trend, counts) => {
    expect(trendOf(counts, 40, NOW)).toBe(trend);
  });

  test("tonight is compared with earlier weeks, never with tonight's own counts", () => {
    const versus = (medianCount, slot) =>
      compareWithUsual({ medianCount, capacity: 40, profile: [slot] }, NOW);
    const manyTonight = Array(20).fill(30);

    expect(versus(30, fold(manyTonight, NOW, usually(0, 10)))).toBe('busier');
    expect(versus(30, fold(manyTonight, NOW))).toBeNull();
    expect([versus(12, usually(0, 10)), versus(2, usually(0, 10))]).toEqual(['usual', 'quieter']);
  });

  test('the best time is the quietest hour still to come that has a pattern and is open', () => {
    const profile = [
      usually(-2, 1),
      usually(0, 30),
      usually(1, 2, 2),
      usually(2, 20),
      usually(4, 9),
    ];
    const fridayUntil23 = [[4 * 1440, 4 * 1440 + 23 * 60]];

    expect(bestTimeToday(profile, undefined, NOW)).toEqual({ at: NOW + 4 * HOUR, avgCount: 9 });
    expect(bestTimeToday(profile, fridayUntil23, NOW).at).toBe(NOW + 2 * HOUR);
    expect(bestTimeToday([usually(1, 5)], undefined, NOW)).toBeNull();
    expect(isOpenAt(fridayUntil23, ist('2027-01-08 22:59:59'))).toBe(true);
  });
});
