import { type Frame, readWords, type Size, type Words } from './pixels';

export type LightProblem = 'too_dark' | 'lens_covered';

/** A glance at the whole frame, far too coarse to show a face. */
export interface Overview {
  /** Grey levels of THUMBNAIL's cells, row by row, after `gain`. */
  thumbnail: number[];
  /** What to multiply pixels by to make a dim frame look lit. */
  gain: number;
  /** There is nothing in view to follow, as on a bare wall. */
  blank: boolean;
  /** So dim that finding nobody proves nothing. */
  murky: boolean;
  problem: LightProblem | null;
}

export const THUMBNAIL: Size = { width: 48, height: 32 };

/** A few lamps in view must not pass for a lit room. */
const HIGHLIGHT_PERCENTILE = 0.95;
/** Of 255. Dimmer frames are lifted to this. */
const LIT_HIGHLIGHT = 180;
/** Of 255. Below this too few grey levels are left to show a person. */
const MIN_HIGHLIGHT = 8;
/** Of 255. */
const MURKY_HIGHLIGHT = 24;
/** Of 255. A camera exposes a bare wall brighter than this; a palm or a pocket stays darker. */
const MIN_WALL_HIGHLIGHT = 60;
/** Light that has come through a finger is this many times redder than it is green or blue. */
const FINGER_REDNESS = 1.8;
/** A cell is an edge when it differs from the mean of its two neighbours by this many levels. */
const EDGE_LEVELS = 6;
/** An edge must also exceed the grain, which a covered lens has plenty of, this many times. */
const EDGE_OVER_GRAIN = 2.5;
const MIN_EDGE_SHARE = 0.02;

function edgeShare(levels: number[], threshold: number): number {
  'worklet';
  const { width } = THUMBNAIL;
  let edges = 0;
  for (let i = width; i < levels.length - width; i++) {
    const twice = 2 * levels[i]!;
    const down = levels[i - width]! + levels[i + width]!;
    const across = (i + 1) % width > 1 ? levels[i - 1]! + levels[i + 1]! : twice;
    if (Math.max(Math.abs(twice - down), Math.abs(twice - across)) > 2 * threshold) edges++;
  }
  return edges / levels.length;
}

function highlightOf(levels: number[]): number {
  'worklet';
  const histogram = new Uint16Array(256);
  for (let i = 0; i < levels.length; i++) histogram[levels[i]! | 0]!++;
  let level = 0;
  for (let seen = histogram[0]!; seen < levels.length * HIGHLIGHT_PERCENTILE;) {
    seen += histogram[++level]!;
  }
  return level;
}

interface Channel {
  /** Each cell is the mean of four pixels, since phones scale without smoothing. */
  cells: Float32Array;
  total: number;
  /** The deviation of the noise in one pixel, in levels. */
  grain: number;
}

function readChannel({ words, wordsPerRow, width, height }: Words, shift: number): Channel {
  'worklet';
  const cells = new Float32Array((width * height) / 4);
  let total = 0;
  let speckle = 0;
  for (let top = 0, cell = 0; top < height; top += 2) {
    for (let at = top * wordsPerRow, end = at + width; at < end; at += 2) {
      const below = at + wordsPerRow;
      const falling = ((words[at]! >> shift) & 255) + ((words[below + 1]! >> shift) & 255);
      const rising = ((words[at + 1]! >> shift) & 255) + ((words[below]! >> shift) & 255);
      cells[cell++] = (falling + rising) / 4;
      total += falling + rising;
      // One diagonal less the other cancels every slope and upright edge, and leaves noise.
      speckle += falling > rising ? falling - rising : rising - falling;
    }
  }
  return { cells, total, grain: (speckle / cells.length) * Math.sqrt(Math.PI / 8) };
}

function readCells(frame: Frame): { levels: number[]; redness: number; grain: number } {
  'worklet';
  const picture = readWords(frame, { width: THUMBNAIL.width * 2, height: THUMBNAIL.height * 2 });
  const red = readChannel(picture, picture.red);
  const green = readChannel(picture, picture.green);
  const blue = readChannel(picture, picture.blue);
  const levels: number[] = [];
  // The brightest colour stands for grey, so that a room under coloured light is not called dark.
  for (let i = 0; i < red.cells.length; i++) {
    levels.push(Math.max(red.cells[i]!, green.cells[i]!, blue.cells[i]!));
  }
  return {
    levels,
    redness: red.total / Math.max(green.total, blue.total),
    grain: Math.max(red.grain, green.grain, blue.grain),
  };
}

export function takeOverview(frame: Frame): Overview {
  'worklet';
  const { levels, redness, grain } = readCells(frame);
  const highlight = highlightOf(levels);
  const gain = Math.max(1, LIT_HIGHLIGHT / Math.max(highlight, MIN_HIGHLIGHT));
  const thumbnail = levels.map((level) => Math.min(255, Math.round(level * gain)));
  const edge = Math.max(EDGE_LEVELS / gain, EDGE_OVER_GRAIN * grain);
  const blank = edgeShare(levels, edge) < MIN_EDGE_SHARE;
  const covered = blank && (highlight < MIN_WALL_HIGHLIGHT || redness > FINGER_REDNESS);
  const murky = highlight < MURKY_HIGHLIGHT;
  const tooDark = highlight < MIN_HIGHLIGHT || (murky && blank);
  const problem = tooDark ? 'too_dark' : covered ? 'lens_covered' : null;
  return { thumbnail, gain, blank, murky, problem };
}
