import { type ModelName, MODELS } from './models';
import type { Rect, Size } from './pixels';

/** A wide look takes in the whole frame. A close look magnifies a part, to find small people. */
export type Zoom = 'wide' | 'close';

/** What one frame shows the model. */
export interface Look {
  zoom: Zoom;
  /** In fractions of the frame. */
  region: Rect;
  /** The same, in whole pixels. */
  crop: Rect;
  mirrored: boolean;
  model: ModelName;
  input: Size;
}

const WHOLE: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** A still view has been seen in every way after this many frames. */
export const LOOKS_PER_CYCLE = 6;

/** The whole frame, then each half of its long side, and then all three again in a mirror. */
export function lookAt(frameNumber: number, frame: Size): Look {
  'worklet';
  const turn = frameNumber % 3;
  const start = turn === 1 ? 0 : 0.5;
  const half =
    frame.width > frame.height
      ? { x: start, y: 0, width: 0.5, height: 1 }
      : { x: 0, y: start, width: 1, height: 0.5 };
  const region = turn === 0 ? WHOLE : half;
  const crop = {
    x: Math.floor(region.x * frame.width),
    y: Math.floor(region.y * frame.height),
    width: Math.floor(region.width * frame.width),
    height: Math.floor(region.height * frame.height),
  };
  const model = crop.width > crop.height ? 'landscape' : 'portrait';
  const zoom = turn === 0 ? 'wide' : 'close';
  const mirrored = frameNumber % LOOKS_PER_CYCLE >= 3;
  return { zoom, region, crop, mirrored, model, input: MODELS[model] };
}
