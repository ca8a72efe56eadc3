// A room painted in grey blotches, where each person is a magenta dot, and a stand-in model that
// finds the dots. Everything between the pixels and the reading is the real code.
import { frameOf } from '../frame-of';
import { MODELS } from '../models';
import { observeFrame, type RunModel } from '../observe';
import type { Pixels } from '../pixels';
import { addToSweep, NEW_SWEEP, type Sweep } from '../sweep/sweep';
import { FRAME_MS } from './pan';
import { seededRandom } from './random';

const WIDTH = 144;
const HEIGHT = 192;
const BLOTCH_PX = 8;
const DOT_PX = 4;
/** The anchors of either model, and the size of the first at each cell of its finest grid. */
export const ANCHORS = 3360;
const ANCHOR_PX = 30;

/** `x` is in frame widths along the wall, and `y` in frame heights. */
export interface Person {
  x: number;
  y: number;
}

export interface Room {
  people: Person[];
  seed?: number;
  /** The stretch of wall, in frame widths, that is painted plain. */
  bare?: [number, number];
  /** After this many frame widths the wall comes round again. */
  around?: number;
}

/** People spread evenly along a stretch of wall, in rows so that none touch. */
export function crowd(count: number, from: number, to: number): Person[] {
  return Array.from({ length: count }, (_, i) => ({
    x: from + ((i + 0.5) / count) * (to - from),
    y: 0.1 + (i % 9) * 0.1,
  }));
}

/** What a portrait camera sees with its left edge `position` frame widths along the wall. */
export function photograph(room: Room, position: number): Pixels {
  const { people, seed = 1, bare = [0, 0], around = 100 } = room;
  const wrapped = (at: number): number => ((at % around) + around) % around;
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let x = 0; x < WIDTH; x++) {
    const along = wrapped(position + x / WIDTH);
    const column = Math.floor((along * WIDTH) / BLOTCH_PX);
    const random = seededRandom(Math.floor(Math.abs(Math.sin(column + seed * 0.37)) * 1e8));
    const blotches = Array.from({ length: HEIGHT / BLOTCH_PX }, () => 60 + 160 * random());
    for (let y = 0; y < HEIGHT; y++) {
      const grey = along >= bare[0] && along < bare[1] ? 190 : blotches[Math.floor(y / BLOTCH_PX)]!;
      data.fill(grey, (y * WIDTH + x) * 3, (y * WIDTH + x + 1) * 3);
    }
  }
  for (const person of people) {
    const left = Math.round(wrapped(person.x - position) * WIDTH - DOT_PX / 2);
    const top = Math.round(person.y * HEIGHT - DOT_PX / 2);
    for (let x = Math.max(0, left); x < Math.min(WIDTH, left + DOT_PX); x++) {
      for (let y = top; y < top + DOT_PX; y++) data.set([255, 0, 255], (y * WIDTH + x) * 3);
    }
  }
  return { data, width: WIDTH, height: HEIGHT, format: 'RGB' };
}

/** A model that reports a box of the given logit round each dot. */
export function dotFinder(logit = 3): RunModel {
  return (model, rgb) => {
    const { width, height } = MODELS[model];
    const dots: { x: number; y: number; pixels: number }[] = [];
    for (let i = 0; i < width * height; i++) {
      if (rgb[i * 3]! - rgb[i * 3 + 1]! < 128) continue;
      const [x, y] = [i % width, Math.floor(i / width)];
      const dot = dots.find((one) => Math.hypot(one.x - x, one.y - y) < 14);
      if (!dot) dots.push({ x, y, pixels: 1 });
      else {
        dot.pixels++;
        dot.x += (x - dot.x) / dot.pixels;
        dot.y += (y - dot.y) / dot.pixels;
      }
    }

    const boxes = new Float32Array(ANCHORS * 4);
    const logits = new Float32Array(ANCHORS).fill(-9);
    for (const { x, y } of dots) {
      const [column, row] = [Math.floor(x / 16), Math.floor(y / 16)];
      const anchor = (row * (width / 16) + column) * 3;
      const offset = (at: number, cell: number): number => ((at - cell * 16 - 8) / ANCHOR_PX) * 10;
      boxes.set([offset(y, row), offset(x, column), -2, -2], anchor * 4);
      logits[anchor] = logit;
    }
    return [boxes.buffer, logits.buffer];
  };
}

export function plain(red: number, green: number, blue: number): Pixels {
  const data = new Uint8Array(WIDTH * HEIGHT * 3).map((_, i) => [red, green, blue][i % 3]!);
  return { data, width: WIDTH, height: HEIGHT, format: 'RGB' };
}

/** Positions from `from` to `to`, about `step` frame widths apart. */
export function pan(from: number, to: number, step = 0.125): number[] {
  const steps = Math.max(1, Math.round(Math.abs(to - from) / step));
  return Array.from({ length: steps + 1 }, (_, i) => from + ((to - from) * i) / steps);
}

export function hold(position: number, frames = 8): number[] {
  return Array<number>(frames).fill(position);
}

interface Playback {
  headings?: number[];
  frameMs?: number;
  run?: RunModel;
}

/** The sweep after each picture. */
export function play(pictures: Pixels[], playback: Playback = {}): Sweep[] {
  const { headings, frameMs = FRAME_MS, run = dotFinder() } = playback;
  let sweep = NEW_SWEEP;
  return pictures.map((pixels, i) => {
    const moment = { timeMs: i * frameMs, headingDegrees: headings?.[i] };
    return (sweep = addToSweep(sweep, observeFrame(frameOf(pixels), i, run), moment));
  });
}
