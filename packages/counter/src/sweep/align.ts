import { THUMBNAIL } from '../overview';
import type { Size } from '../pixels';

/** A thumbnail's local contrast, which a change of exposure or lighting leaves alone. */
interface Texture extends Size {
  cells: Float32Array;
}

export interface Fingerprint {
  fine: Texture;
  coarse: Texture;
}

export interface Alignment {
  /** How far the view has turned to the right, in frame widths. */
  shift: number;
  /** The correlation of the parts that overlap, from -1 to 1. */
  likeness: number;
}

/** In frame widths. Less overlap than this leaves could match by chance. */
const MAX_SHIFT = 0.72;
/** In coarse rows, about a fifth of the frame: how far a hand tilts between two views. */
const MAX_TILT = 3;
/** In grey levels. Contrast saturates here, so that a wall's edges outvote a bright passer-by. */
const CONTRAST_KNEE = 8;

function textureOf(levels: ArrayLike<number>, width: number, height: number): Texture {
  const cells = new Float32Array(width * height);
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const around = levels[i - 1]! + levels[i + 1]! + levels[i - width]! + levels[i + width]!;
      const contrast = levels[i]! - around / 4;
      cells[i] = contrast / (CONTRAST_KNEE + (contrast < 0 ? -contrast : contrast));
    }
  }
  return { cells, width, height };
}

export function fingerprintOf(thumbnail: number[]): Fingerprint {
  const { width, height } = THUMBNAIL;
  const halved: number[] = [];
  for (let y = 0; y < height; y += 2) {
    for (let i = y * width, end = i + width; i < end; i += 2) {
      const below = thumbnail[i + width]! + thumbnail[i + width + 1]!;
      halved.push((thumbnail[i]! + thumbnail[i + 1]! + below) / 4);
    }
  }
  return {
    fine: textureOf(thumbnail, width, height),
    coarse: textureOf(halved, width / 2, height / 2),
  };
}

function correlate(before: Texture, after: Texture, dx: number, dy: number): number {
  const { width, height, cells: a } = before;
  const b = after.cells;
  const offset = dy * width + dx;
  const left = 1 + Math.max(0, -dx);
  const right = width - 1 - Math.max(0, dx);
  let ab = 0;
  let aa = 0;
  let bb = 0;
  for (let y = 1 + Math.max(0, -dy), bottom = height - 1 - Math.max(0, dy); y < bottom; y++) {
    for (let i = y * width + left, end = y * width + right; i < end; i++) {
      const p = a[i + offset]!;
      const q = b[i]!;
      ab += p * q;
      aa += p * p;
      bb += q * q;
    }
  }
  return ab / (Math.sqrt(aa * bb) || 1);
}

function search(
  before: Texture,
  after: Texture,
  [fromX, toX]: [number, number],
  [fromY, toY]: [number, number],
): { dx: number; dy: number; likeness: number } {
  let best = { dx: fromX, dy: 0, likeness: 0 };
  let bestEvidence = -Infinity;
  for (let dy = fromY; dy <= toY; dy++) {
    for (let dx = fromX; dx <= toX; dx++) {
      const likeness = correlate(before, after, dx, dy);
      // A small overlap correlates well by chance more easily than a large one.
      const evidence = likeness * Math.sqrt(1 - Math.abs(dx) / before.width);
      if (evidence > bestEvidence) {
        bestEvidence = evidence;
        best = { dx, dy, likeness };
      }
    }
  }
  return best;
}

/** The best match between two views whose shift lies within `reach` of `expected`. */
export function align(
  before: Fingerprint,
  after: Fingerprint,
  expected: number,
  reach: number,
): Alignment {
  const from = Math.round(Math.max(-MAX_SHIFT, expected - reach) * before.coarse.width);
  const to = Math.round(Math.min(MAX_SHIFT, expected + reach) * before.coarse.width);
  if (from > to) return { shift: expected, likeness: 0 };

  const rough = search(before.coarse, after.coarse, [from, to], [-MAX_TILT, MAX_TILT]);
  const near = (cell: number): [number, number] => [2 * cell - 1, 2 * cell + 1];
  const { dx, dy, likeness } = search(before.fine, after.fine, near(rough.dx), near(rough.dy));

  // The peak of a parabola through three neighbours places the match between cells.
  const left = correlate(before.fine, after.fine, dx - 1, dy);
  const right = correlate(before.fine, after.fine, dx + 1, dy);
  const isPeak = likeness > left && likeness > right;
  const between = isPeak ? (right - left) / (2 * (2 * likeness - left - right)) : 0;
  return { shift: (dx + between) / before.fine.width, likeness };
}
