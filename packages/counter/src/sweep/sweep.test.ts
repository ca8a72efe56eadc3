import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dim } from '../testing/dim';
import { crowd, hold, pan, photograph, plain } from '../testing/painted-room';
import { BLACK, counts, film, hall, headingsOf, last, readings } from '../testing/sweeps';

describe('nobody is counted twice', () => {
  test('holding still keeps the count of one view', () => {
    expect(new Set(counts(film(hall, hold(0, 40))))).toEqual(new Set([6]));
  });

  test.each([
    ['right', pan(0, 2)],
    ['left', pan(2, 0)],
    ['from the middle to both sides', [...pan(1, 2), ...pan(2, 0)]],
    ['in steps of over half a frame', pan(0, 2, 0.66)],
  ])('a pan %s counts the whole room', (_, path) => {
    expect(last(film(hall, path)).estimate.count).toBe(18);
  });

  test('the total grows during a pan', () => {
    const seen = counts(film(hall, pan(0, 2)));
    expect([seen[0], seen[8], seen[16]]).toEqual([6, 12, 18]);
  });

  test('panning back and forth adds nobody', () => {
    const path = [...pan(0, 2), ...pan(2, 0, 0.17), ...pan(0, 2, 0.21), ...pan(2, 0, 0.09)];
    expect(new Set(counts(film(hall, path)).slice(17))).toEqual(new Set([18]));
  });

  test.each(['with', 'without'])(
    'people walking before a still camera count once, %s a gyroscope',
    (gyroscope) => {
      const walk = Array.from({ length: 30 }, (_, i) =>
        photograph({ people: crowd(9, 0.05, 0.35).map(({ x, y }) => ({ x: x + i * 0.02, y })) }, 0),
      );
      const headings = gyroscope === 'with' ? hold(10, 30) : undefined;
      expect(new Set(counts(walk, { headings }))).toEqual(new Set([9]));
    },
  );

  test('a stream of people filling the view does not turn a still gyroscope', () => {
    expect(
      Math.max(
        ...counts(film({ people: crowd(30, 0, 5) }, pan(0, 4, 0.1)), { headings: hold(10, 41) }),
      ),
    ).toBeLessThanOrEqual(7);
  });

  test('a blank wall is an empty room, and settles', () => {
    expect(last(Array(8).fill(plain(190, 185, 170)))).toMatchObject({
      estimate: { count: 0 },
      settled: true,
      hint: null,
    });
  });

  test.each(['with', 'without'])(
    'a long blank wall between two groups, crossed and recrossed %s a gyroscope',
    (gyroscope) => {
      const room = { people: [...crowd(5, 0.1, 0.9), ...crowd(7, 3.1, 3.9)], bare: [1, 3] };
      const path = [...pan(0, 3), ...pan(3, 0), ...pan(0, 3)];
      const seen = counts(film(room, path), {
        headings: gyroscope === 'with' ? headingsOf(path) : undefined,
      });
      expect([seen[24], seen[49], seen[74]]).toEqual([12, 12, 12]);
    },
  );

  test('a glance at the ceiling loses nobody', () => {
    const pictures = [
      ...film(hall, hold(0)),
      ...Array(20).fill(plain(200, 200, 200)),
      ...film(hall, hold(0)),
    ];
    expect(new Set(counts(pictures))).toEqual(new Set([6]));
  });

  test('views that never match do not add up', () => {
    const flashes = Array.from({ length: 20 }, (_, seed) => photograph({ ...hall, seed }, 0));
    expect(last(flashes)).toMatchObject({ estimate: { count: 6 }, hint: 'slower', settled: false });
  });

  test('a change of exposure does not move the view', () => {
    const flicker = film(hall, pan(0, 2)).map((pixels, i) => dim(pixels, i % 2 ? 0.25 : 1, 1, i));
    expect(last(flicker).estimate.count).toBe(18);
  });

  test('any wandering path counts the people in the stretch that it saw', () => {
    const steps = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 5, maxLength: 25 });
    fc.assert(
      fc.property(steps, fc.nat(1000), fc.boolean(), (moves, seed, gyroscope) => {
        let at = 10;
        const path = moves.map((move) => (at += move / 100));
        const room = { people: crowd(100, 0, 20), seed };
        const [from, to] = [Math.min(...path), Math.max(...path) + 1];
        const truth = room.people.filter(({ x }) => x > from && x < to).length;
        const { estimate } = last(film(room, path), {
          headings: gyroscope ? headingsOf(path) : undefined,
        });
        expect(Math.abs(estimate.count - truth)).toBeLessThanOrEqual(1);
      }),
      { seed: 4, numRuns: 20 },
    );
  });
});

describe('a full turn', () => {
  test.each([
    [45, 1],
    [52, -1],
    [65, 1],
  ])('ends the sweep by the gyroscope, through a lens of %i degrees', (lens, direction) => {
    const around = 360 / lens;
    const path = pan(0, direction * around * 1.3, 0.2);
    const all = readings(film({ people: crowd(40, 0, around), around }, path), {
      headings: headingsOf(path, lens),
    });
    const end = all.findIndex((reading) => reading.fullTurn);
    expect(Math.abs(path[end]) + 1 - around).toBeGreaterThan(-0.05);
    expect(Math.abs(path[end]) + 1 - around).toBeLessThan(0.25);
    expect(all[end]).toMatchObject({ coverage: 1, settled: true });
    expect(Math.abs(all[end].estimate.count - 40)).toBeLessThanOrEqual(1);
    expect(all.at(-1)).toBe(all[end]);
  });

  test('is judged from the pictures when there is no gyroscope', () => {
    const around = 360 / 52;
    const reading = last(film({ people: crowd(40, 0, around), around }, pan(0, around * 2, 0.25)));
    expect(reading.fullTurn).toBe(true);
    expect(Math.abs(reading.estimate.count - 40)).toBeLessThanOrEqual(1);
  });

  test('is not reached by swinging to and fro', () => {
    const path = Array(5)
      .fill([...pan(0, 2, 0.25), ...pan(2, 0, 0.25)])
      .flat();
    const reading = last(film(hall, path), { headings: headingsOf(path) });
    expect(reading.fullTurn).toBe(false);
    expect(reading.coverage).toBeCloseTo((3 * 52) / 360, 1);
  });

  test('is not reached in the dark', () => {
    const turn = pan(0, 7, 0.25);
    const pictures = [...turn.map(() => BLACK), photograph(hall, 0)];
    const reading = last(pictures, { headings: headingsOf([...turn, 7]) });
    expect(reading.fullTurn).toBe(false);
    expect(reading.coverage).toBeLessThan(0.2);
  });

  test('is not reached with the lens covered for most of it', () => {
    const path = pan(0, 6.5, 0.25);
    const pictures = path.map((at) => (at > 0.5 && at < 6 ? BLACK : photograph(hall, at)));
    const reading = last(pictures, { headings: headingsOf(path) });
    expect(reading.fullTurn).toBe(false);
    expect(reading.coverage).toBeLessThan(0.5);
  });
});
