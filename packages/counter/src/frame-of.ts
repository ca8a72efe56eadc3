import { type Frame, layoutOf, type Pixels, type Rect, type Size } from './pixels';

interface Taps {
  first: number;
  weights: number[];
}

/** For each of `to` output pixels, a triangle filter over the `span` source pixels from `start`. */
function triangleTaps(start: number, span: number, to: number): Taps[] {
  const step = span / to;
  const reach = Math.max(1, step);
  return Array.from({ length: to }, (_, i) => {
    const centre = (i + 0.5) * step - 0.5;
    const first = Math.max(0, Math.ceil(centre - reach));
    const last = Math.min(span - 1, Math.floor(centre + reach));
    const weights = Array.from(
      { length: last - first + 1 },
      (_, k) => 1 - Math.abs(first + k - centre) / reach,
    );
    const sum = weights.reduce((a, b) => a + b);
    return { first: start + first, weights: weights.map((weight) => weight / sum) };
  });
}

function resample(source: Pixels, crop: Rect, { width, height }: Size): Pixels {
  const { red, green, blue, pixelBytes, rowBytes } = layoutOf(source);
  const channels = [red, green, blue];
  const across = triangleTaps(0, crop.width, width);
  const data = new Uint8ClampedArray(width * height * 3);
  const row = new Float32Array(crop.width * pixelBytes);
  let to = 0;
  for (const down of triangleTaps(crop.y, crop.height, height)) {
    row.fill(0);
    down.weights.forEach((weight, k) => {
      const from = (down.first + k) * rowBytes + crop.x * pixelBytes;
      for (let i = 0; i < row.length; i++) row[i]! += source.data[from + i]! * weight;
    });
    for (const { first, weights } of across) {
      for (const channel of channels) {
        let sum = 0;
        for (let k = 0; k < weights.length; k++) {
          sum += row[(first + k) * pixelBytes + channel]! * weights[k]!;
        }
        data[to++] = sum;
      }
    }
  }
  return { data, width, height, format: 'RGB' };
}

/** A frame over pixels in memory, for where no platform does the scaling. Too slow for a phone. */
export function frameOf(pixels: Pixels): Frame {
  return {
    width: pixels.width,
    height: pixels.height,
    read: (crop, size) => resample(pixels, crop, size),
  };
}
