export { frameOf } from './frame-of';
export { CAMERA_RESOLUTION, MODELS } from './models';
export type { ModelName, ModelOutputs } from './models';
export { observeFrame, observeFrameAsync } from './observe';
export type { Observation, RunModel, RunModelAsync } from './observe';
export type { Frame, PixelFormat, Pixels, Rect, Size } from './pixels';
export type { Estimate } from './sweep/estimate';
export { addToSweep, NEW_SWEEP } from './sweep/sweep';
export type { Hint, Moment, Reading, Sweep } from './sweep/sweep';
