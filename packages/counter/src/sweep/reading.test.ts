import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dim } from '../testing/dim';
import { crowd, dotFinder, hold, pan, photograph, plain } from '../testing/painted-room';
import { BLACK, film, hall, headingsOf, last, readings } from '../testing/sweeps';

describe('hints', () => {
  test('a steady pan gets none', () => {
    expect(new Set(readings(film(hall, pan(0, 2))).map(({ hint }) => hint))).toEqual(
      new Set([null]),
    );
  });

  test('a fast pan is told to slow down until it does, and keeps its count', () => {
    const all = readings(film(hall, [...pan(0, 2, 0.33), ...hold(2)]));
    expect(all[3]).toMatchObject({ hint: 'slower', settled: false });
    expect(all.at(-1)).toMatchObject({ hint: null, estimate: { count: 18 } });
  });

  test('a slow phone is told to slow down when its frames barely overlap', () => {
    expect(last(film(hall, pan(0, 1, 0.5)), { frameMs: 2000 }).hint).toBe('slower');
  });

  test('the gyroscope places a swing too fast for the pictures to follow', () => {
    const path = [0, 0, 1, 2, 2];
    const all = readings(film(hall, path), { headings: headingsOf(path) });
    expect(all[2].hint).toBe('slower');
    expect(all.at(-1).estimate.count).toBe(18);
  });

  test.each([
    ['too_dark', 'a black frame', BLACK],
    ['too_dark', 'a room at a fiftieth of its brightness', dim(photograph(hall, 0), 1 / 50, 1)],
    [
      'too_dark',
      'a murky room where nobody can be made out',
      dim(photograph({ people: [] }, 0), 1 / 14, 1),
    ],
    ['lens_covered', 'a finger with light behind it', plain(170, 40, 30)],
    ['lens_covered', 'a palm', dim(plain(40, 30, 28), 1, 2)],
  ])('%s, for %s, never reads as 0', (hint, _, pixels) => {
    expect(last(Array(10).fill(pixels))).toMatchObject({
      hint,
      estimate: null,
      settled: false,
      coverage: 0,
    });
  });

  test('no dim, featureless frame reads as 0, however grainy', () => {
    const level = fc.integer({ min: 0, max: 40 });
    fc.assert(
      fc.property(level, level, level, fc.nat(12), (red, green, blue, noise) => {
        expect(last([dim(plain(red, green, blue), 1, noise)]).estimate).toBeNull();
      }),
      { seed: 6, numRuns: 150 },
    );
  });

  test('one person who steps before a blank wall is counted', () => {
    const wall = (people) => film({ people, bare: [0, 1] }, hold(0));
    expect(
      last([...wall([]), ...wall([{ x: 0.5, y: 0.5 }]), ...wall([{ x: 0.5, y: 0.5 }])]).estimate
        .count,
    ).toBe(1);
  });

  test('a covered lens keeps the count so far, and counting goes on after it', () => {
    const all = readings([
      ...film(hall, pan(0, 1)),
      ...Array(20).fill(plain(170, 40, 30)),
      ...film(hall, pan(1, 2)),
    ]);
    expect(all[28]).toMatchObject({
      hint: 'lens_covered',
      estimate: { count: 12 },
      marks: [],
      settled: false,
    });
    expect(all.at(-1)).toMatchObject({ hint: null, estimate: { count: 18 } });
  });

  test('a dim room is brightened and counted', () => {
    expect(last([dim(photograph(hall, 0), 1 / 12, 0)])).toMatchObject({
      hint: null,
      estimate: { count: 6 },
    });
  });

  test('a room under red light is no finger', () => {
    const room = photograph({ people: [] }, 0);
    const data = room.data.map((value, i) => (i % 3 === 0 ? value : value / 8));
    expect(last([{ ...room, data }]).hint).toBeNull();
  });
});

describe('the result', () => {
  test('settles on the sixth frame of a still view', () => {
    expect(readings(film(hall, hold(0, 7))).map(({ settled }) => settled)).toEqual([
      false,
      false,
      false,
      false,
      false,
      true,
      true,
    ]);
  });

  test('does not settle while new people come into view, and does once the pan stops', () => {
    const all = readings(film({ people: crowd(90, 0, 5) }, [...pan(0, 4, 0.1), ...hold(4)]));
    expect(all.slice(0, 41).some(({ settled }) => settled)).toBe(false);
    expect(all.at(-1).settled).toBe(true);
  });

  test('follows people who arrive while the camera watches', () => {
    expect(
      last([...film({ people: [] }, hold(0, 30)), ...film(hall, hold(0, 50))]).estimate.count,
    ).toBe(6);
  });

  test('says "at least" for a dense view, and not for as many people spread round a room', () => {
    expect(last(film({ people: crowd(63, 0.05, 0.95) }, [0])).estimate).toMatchObject({
      count: 63,
      atLeast: true,
    });
    const spread = last(film({ people: crowd(63, 0, 3) }, pan(0, 2))).estimate;
    expect(spread.count).toBeGreaterThanOrEqual(62);
    expect(spread.atLeast).toBe(false);
  });

  test('marks each sure person where they stand, at every scale and in the mirror', () => {
    for (const { marks } of readings(film({ people: [{ x: 0.2, y: 0.7 }] }, hold(0, 6)))) {
      expect(marks).toHaveLength(1);
      expect(marks[0].x + marks[0].width / 2).toBeCloseTo(0.2, 1);
      expect(marks[0].y + marks[0].height / 2).toBeCloseTo(0.7, 1);
    }
  });

  test('a mark outlasts two frames that miss its person, and moves with the pan', () => {
    const all = readings([
      ...film({ people: [{ x: 0.8, y: 0.5 }] }, [0]),
      ...film({ people: [] }, [0.1, 0.2, 0.3]),
    ]);
    expect(
      all.map(({ marks }) => marks.map(({ x, width }) => Math.round((x + width / 2) * 10))),
    ).toEqual([[8], [7], [6], []]);
  });

  test('a few faint boxes are nobody, and many are a crowd, unmarked', () => {
    const faint = (boxes) =>
      last(film({ people: crowd(boxes, 0.05, 0.95) }, [0]), { run: dotFinder(-1.75) });
    expect(faint(2).estimate.count).toBe(0);
    expect(faint(60).estimate.count).toBeGreaterThan(30);
    expect(faint(60).marks).toEqual([]);
  });
});
