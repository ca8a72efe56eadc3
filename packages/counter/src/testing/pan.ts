import type { Pixels } from '../pixels';
import { seededRandom } from './random';

/** A simulated phone counts five frames a second. */
export const FRAME_MS = 200;
/** An indoor shutter, 1/30 s. */
const EXPOSURE_MS = 33;
const WINDOW_ASPECT = 3 / 4;
/** The share of the photo's height that is left outside the window, as room to shake in. */
const SHAKE_ROOM = 0.04;
const MAX_ROLL_RADIANS = (1.5 * Math.PI) / 180;
const MAX_BLUR_TAPS = 8;

export interface PanOptions {
  seed?: number;
  /** The frames that one crossing takes. */
  frames?: number;
  /** The frames spent standing at each end. */
  rest?: number;
  /** Cross again, back to the start. */
  back?: boolean;
}

/** Where a hand holds the window. All in photo pixels, but for the roll in radians. */
export interface Pose {
  left: number;
  top: number;
  width: number;
  height: number;
  roll: number;
  blur: number;
}

/** Shares of the way across, at a speed that wanders between 0.3 and 1.7 times its mean. */
function crossing(frames: number, random: () => number): number[] {
  let travelled = 0;
  const marks = Array.from({ length: frames }, () => (travelled += 0.3 + 1.4 * random()));
  return marks.map((mark) => mark / travelled);
}

/** A hand-held pan over a wide photo by a portrait camera, from its left edge to its right. */
export function planPan(photo: Pixels, options: PanOptions = {}): Pose[] {
  const { seed = 1, frames = 12, rest = 3, back = false } = options;
  const random = seededRandom(seed);
  const height = 2 * Math.floor((photo.height * (1 - SHAKE_ROOM)) / 2);
  const width = 2 * Math.floor((height * WINDOW_ASPECT) / 2);
  const travel = photo.width - width;
  const standing = (at: number): number[] => Array<number>(rest).fill(at);
  const path = [...standing(0), ...crossing(frames, random), ...standing(1)];
  const shakes = path.map(() => [random(), random(), random()]);
  if (back) path.push(...crossing(frames, random).map((at) => 1 - at), ...standing(0));

  return path.map((at, i) => {
    const [across = random(), down = random(), roll = random()] = shakes[i] ?? [];
    return {
      left: at * travel + (across - 0.5) * width * 0.02,
      top: down * (photo.height - height),
      width,
      height,
      roll: (2 * roll - 1) * MAX_ROLL_RADIANS,
      blur: (Math.abs(at - (path[i - 1] ?? at)) * travel * EXPOSURE_MS) / FRAME_MS,
    };
  });
}

/** The RGB frame that a camera in `pose` takes of an RGB photo. */
export function shoot(photo: Pixels, { left, top, width, height, roll, blur }: Pose): Pixels {
  const taps = Math.max(1, Math.min(MAX_BLUR_TAPS, Math.round(blur)));
  const source = photo.data;
  const clamp = (value: number, size: number): number =>
    value < 0 ? 0 : value >= size ? size - 1 : value | 0;
  const data = new Uint8ClampedArray(width * height * 3);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++, to += 3) {
      const photoX = left + x + 0.5 - (y - height / 2) * roll;
      const row = clamp(top + y + 0.5 + (x - width / 2) * roll, photo.height) * photo.width;
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let tap = 0; tap < taps; tap++) {
        const from = 3 * (row + clamp(photoX + ((tap + 0.5) / taps - 0.5) * blur, photo.width));
        red += source[from]!;
        green += source[from + 1]!;
        blue += source[from + 2]!;
      }
      data[to] = red / taps;
      data[to + 1] = green / taps;
      data[to + 2] = blue / taps;
    }
  }
  return { data, width, height, format: 'RGB' };
}

/** Every frame of a pan with motion blur, shake and uneven speed, FRAME_MS apart. */
export function simulatePan(photo: Pixels, options?: PanOptions): Pixels[] {
  return planPan(photo, options).map((pose) => shoot(photo, pose));
}
