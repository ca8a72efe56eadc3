import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { detect } from './detections';
import { frameOf, MODELS, observeFrame, observeFrameAsync } from './index';
import { packRgb, wordsOf } from './pixels';
import { ANCHORS, crowd, dotFinder, photograph, plain } from './testing/painted-room';
import { seededRandom } from './testing/random';

const room = frameOf(photograph({ people: crowd(5, 0, 1) }, 0));
const FORMATS = ['RGB', 'BGR', 'RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'BGRX', 'XRGB', 'XBGR'];

function noisyOutputs(seed) {
  const random = seededRandom(seed);
  const noise = (length, low, high) =>
    Float32Array.from({ length }, () => low + (high - low) * random()).buffer;
  return [noise(ANCHORS * 4, -6, 6), noise(ANCHORS, -12, 1)];
}

test('every byte order, row padding and buffer offset gives the model the same RGB', () => {
  const rgb = fc.uint8Array({ minLength: 18, maxLength: 18 });
  fc.assert(
    fc.property(
      rgb,
      fc.constantFrom(...FORMATS),
      fc.nat(8),
      fc.nat(4),
      (wanted, format, padding, offset) => {
        const rowBytes = 3 * format.length + padding;
        const data = new Uint8Array(offset + 2 * rowBytes).fill(255).subarray(offset);
        wanted.forEach((value, i) => {
          const pixel = Math.floor(i / 3);
          data[
            Math.floor(pixel / 3) * rowBytes +
              (pixel % 3) * format.length +
              format.indexOf('RGB'[i % 3])
          ] = value;
        });
        const size = { width: 3, height: 2 };
        expect(packRgb(wordsOf({ ...size, data, format }), size, 1, false)).toEqual(wanted);
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test('the input is mirrored, brightened without wrapping, and padded with grey', () => {
  const picture = wordsOf({
    width: 2,
    height: 1,
    format: 'RGB',
    data: Uint8Array.of(1, 2, 3, 10, 100, 200),
  });
  expect([...packRgb(picture, { width: 3, height: 1 }, 2, true)]).toEqual([
    20, 200, 255, 2, 4, 6, 128, 128, 128,
  ]);
});

test('a frame goes to the model of its own shape, in a buffer of exactly that size', () => {
  for (const [name, size] of Object.entries(MODELS)) {
    const run = vi.fn(dotFinder());
    observeFrame({ ...room, ...size }, 2, run);
    expect(run.mock.calls.map(([model, rgb]) => [model, rgb.buffer.byteLength])).toEqual([
      [name, size.width * size.height * 3],
    ]);
  }
});

test('the model is not run on a dark frame', () => {
  const run = vi.fn();
  expect(observeFrame(frameOf(plain(0, 0, 0)), 0, run)).toEqual({ problem: 'too_dark' });
  expect(run).not.toHaveBeenCalled();
});

test('a runtime that answers later gives the same observation, and it is plain data', async () => {
  const observation = await observeFrameAsync(room, 1, async (...input) => dotFinder()(...input));
  expect(JSON.parse(JSON.stringify(observation))).toEqual(observeFrame(room, 1, dotFinder()));
});

test.each([
  ['pixels of another size', (size) => room.read({ ...size, width: 10 }), /Asked for/],
  ['too few bytes', (size) => ({ ...room.read(size), data: new Uint8Array(64) }), /are not/],
  ['an unknown format', (size) => ({ ...room.read(size), format: 'unknown' }), /are not/],
])('a platform that gives %s is an error, not a count', (_, read, message) => {
  expect(() => observeFrame({ ...room, read }, 0, dotFinder())).toThrow(message);
});

test('outputs in the wrong order are an error, not a count', () => {
  expect(() => observeFrame(room, 0, () => noisyOutputs(1).reverse())).toThrow(/not the outputs/);
});

test('whatever the model says, weights are finite and marks lie inside the frame', () => {
  fc.assert(
    fc.property(fc.nat(1e6), fc.nat(5), (seed, frameNumber) => {
      const { sightings, marks } = observeFrame(room, frameNumber, () => noisyOutputs(seed));
      expect(marks.length).toBeGreaterThan(0);
      expect(
        sightings.every(({ x, people }) => x >= 0 && x <= 1 && people >= 0 && people < 10),
      ).toBe(true);
      expect(
        marks.every(
          ({ x, y, width, height }) =>
            Math.min(x, y, width, height) >= 0 && Math.max(x + width, y + height) < 1.000001,
        ),
      ).toBe(true);
    }),
    { seed: 3, numRuns: 20 },
  );
});

test('suppression agrees with comparing every pair of boxes', () => {
  const shared = (a, b, at, size) =>
    Math.max(0, Math.min(a[at] + a[size], b[at] + b[size]) - Math.max(a[at], b[at]));
  const overlap = (a, b) => {
    const both = shared(a, b, 'x', 'width') * shared(a, b, 'y', 'height');
    return both / (a.width * a.height + b.width * b.height - both);
  };
  fc.assert(
    fc.property(fc.nat(1e6), (seed) => {
      const keep = (maxOverlap) =>
        detect(noisyOutputs(seed), MODELS.landscape, { minLogit: -1, maxOverlap });
      const wanted = keep(Infinity).reduce(
        (kept, box) => (kept.some((other) => overlap(box, other) > 0.3) ? kept : [...kept, box]),
        [],
      );
      expect(keep(0.3)).toEqual(wanted);
    }),
    { seed: 5, numRuns: 10 },
  );
});
