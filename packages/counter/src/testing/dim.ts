import type { Pixels } from '../pixels';
import { seededRandom } from './random';

export const DISPLAY_GAMMA = 2.2;

/** Scales every stored value by `factor` and adds sensor noise of deviation `noise`, in levels. */
export function dim(photo: Pixels, factor: number, noise: number, seed = 1): Pixels {
  const random = seededRandom(seed);
  const data = new Uint8ClampedArray(photo.data.length);
  for (let i = 0; i < data.length; i++) {
    data[i] = photo.data[i]! * factor + (random() - random()) * Math.sqrt(6) * noise;
  }
  return { ...photo, data };
}
