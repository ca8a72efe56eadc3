import { type Frame, type Pixels, type Size, type Words, wordsOf } from './pixels';

interface Taps {
  first: number;
  weights: number[];
}

/** For each of `to` output pixels, a triangle filter over the `from` source pixels. */
function triangleTaps(from: number, to: number): Taps[] {
  const step = from / to;
  const reach = Math.max(1, step);
  return Array.from({ length: to }, (_, i) => {
    const centre = (i + 0.5) * step - 0.5;
    const first = Math.max(0, Math.ceil(centre - reach));
    const last = Math.min(from - 1, Math.floor(centre + reach));
    const weights = Array.from(
      { length: last - first + 1 },
      (_, k) => 1 - Math.abs(first + k - centre) / reach,
    );
    const sum = weights.reduce((a, b) => a + b);
    return { first, weights: weights.map((weight) => weight / sum) };
  });
}

function resample(source: Words, { width, height }: Size): Pixels {
  const { words, wordsPerRow, red, green, blue } = source;
  const across = triangleTaps(source.width, width);
  const data = new Uint8ClampedArray(width * height * 4);
  const row = new Float32Array(source.width * 3);
  let to = 0;
  for (const down of triangleTaps(source.height, height)) {
    row.fill(0);
    down.weights.forEach((weight, k) => {
      for (let i = 0, from = (down.first + k) * wordsPerRow; i < row.length; i += 3, from++) {
        const word = words[from]!;
        row[i]! += ((word >> red) & 255) * weight;
        row[i + 1]! += ((word >> green) & 255) * weight;
        row[i + 2]! += ((word >> blue) & 255) * weight;
      }
    });
    for (const { first, weights } of across) {
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        for (let k = 0; k < weights.length; k++)
          sum += row[(first + k) * 3 + channel]! * weights[k]!;
        data[to + channel] = sum;
      }
      to += 4;
    }
  }
  return { data, width, height, format: 'RGBX' };
}

/** A frame over pixels in memory, for where no platform does the scaling. Too slow for a phone. */
export function frameOf(pixels: Pixels): Frame {
  const source = wordsOf(pixels);
  return { width: pixels.width, height: pixels.height, read: (size) => resample(source, size) };
}
