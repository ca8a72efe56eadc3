import { type ModelName, MODELS } from './models';
import type { Size } from './pixels';

/** How one frame is shown to the model. */
export interface Look {
  model: ModelName;
  input: Size;
  /** The size to which the frame is stretched, in the top left of the input. */
  picture: Size;
  mirrored: boolean;
}

/** The model errs differently at each scale and in a mirror, so its errors average out. */
const SCALES = [1, 0.9, 0.75];

/** A still view has been seen in every way after this many frames. */
export const LOOKS_PER_CYCLE = SCALES.length * 2;

export function lookAt(frameNumber: number, frame: Size): Look {
  'worklet';
  const model = frame.width > frame.height ? 'landscape' : 'portrait';
  const input = MODELS[model];
  const scale = SCALES[frameNumber % SCALES.length]!;
  const picture = {
    width: Math.round(input.width * scale),
    height: Math.round(input.height * scale),
  };
  return { model, input, picture, mirrored: frameNumber % 2 === 1 };
}
