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

export function lookAt(frameNumber: number, frame: Size): Look {
  'worklet';
  const region = WHOLE;
  const crop = {
    x: Math.floor(region.x * frame.width),
    y: Math.floor(region.y * frame.height),
    width: Math.floor(region.width * frame.width),
    height: Math.floor(region.height * frame.height),
  };
  const model = crop.width > crop.height ? 'landscape' : 'portrait';
  return {
    zoom: 'wide',
    region,
    crop,
    mirrored: frameNumber % 2 === 1,
    model,
    input: MODELS[model],
  };
}
