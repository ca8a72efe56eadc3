import { type Frame, readWords, type Size } from './pixels';

export type LightProblem = 'too_dark' | 'lens_covered';

/** A glance at the whole frame, far too coarse to show a face. */
export interface Overview {
  /** Grey levels of THUMBNAIL's cells, row by row, after `gain`. */
  thumbnail: number[];
  /** What to multiply pixels by to make a dim frame look lit. */
  gain: number;
  /** There is nothing in view to follow, as on a bare wall. */
  blank: boolean;
  problem: LightProblem | null;
}

export const THUMBNAIL: Size = { width: 48, height: 32 };
/** Each cell is the mean of this many pixels a side, since phones scale without smoothing. */
const OVERSAMPLING = 2;

/** A few lamps in view must not pass for a lit room. */
const HIGHLIGHT_PERCENTILE = 0.95;
/** Of 255. Dimmer frames are lifted to this. */
const LIT_HIGHLIGHT = 180;
/** Of 255. Below this too few grey levels are left to show a person. */
const MIN_HIGHLIGHT = 8;
/** Of 255. A camera exposes a bare wall brighter than this; a palm or a pocket stays darker. */
const MIN_WALL_HIGHLIGHT = 60;
/** Light that has come through a finger is this many times redder than it is green or blue. */
const FINGER_REDNESS = 1.8;
/** A cell is an edge when it differs from the mean of its two neighbours by this many levels. */
const EDGE_LEVELS = 6;
const MIN_EDGE_SHARE = 0.02;

function edgeShare(thumbnail: number[]): number {
  'worklet';
  const { width } = THUMBNAIL;
  let edges = 0;
  for (let i = width; i < thumbnail.length - width; i++) {
    const twice = 2 * thumbnail[i]!;
    const down = thumbnail[i - width]! + thumbnail[i + width]!;
    const across = (i + 1) % width > 1 ? thumbnail[i - 1]! + thumbnail[i + 1]! : twice;
    if (Math.max(Math.abs(twice - down), Math.abs(twice - across)) > 2 * EDGE_LEVELS) edges++;
  }
  return edges / thumbnail.length;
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

export function takeOverview(frame: Frame): Overview {
  'worklet';
  const width = THUMBNAIL.width * OVERSAMPLING;
  const height = THUMBNAIL.height * OVERSAMPLING;
  const { words, wordsPerRow, red, green, blue } = readWords(frame, { width, height });

  // The brightest channel stands for grey, so that a room under coloured light is not called dark.
  const levels: number[] = [];
  let reds = 0;
  let others = 0;
  for (let top = 0; top < height; top += OVERSAMPLING) {
    for (let left = 0; left < width; left += OVERSAMPLING) {
      let r = 0;
      let g = 0;
      let b = 0;
      for (let y = top; y < top + OVERSAMPLING; y++) {
        for (let x = left; x < left + OVERSAMPLING; x++) {
          const word = words[y * wordsPerRow + x]!;
          r += (word >> red) & 255;
          g += (word >> green) & 255;
          b += (word >> blue) & 255;
        }
      }
      const other = g > b ? g : b;
      reds += r;
      others += other;
      levels.push((r > other ? r : other) / (OVERSAMPLING * OVERSAMPLING));
    }
  }

  const highlight = highlightOf(levels);
  const gain = Math.max(1, LIT_HIGHLIGHT / Math.max(highlight, MIN_HIGHLIGHT));
  const thumbnail = levels.map((level) => Math.min(255, Math.round(level * gain)));
  const blank = edgeShare(thumbnail) < MIN_EDGE_SHARE;
  const covered = blank && (highlight < MIN_WALL_HIGHLIGHT || reds > FINGER_REDNESS * others);
  const problem = highlight < MIN_HIGHLIGHT ? 'too_dark' : covered ? 'lens_covered' : null;
  return { thumbnail, gain, blank, problem };
}
