import type { Observation } from '@crowd/counter';
import type { ReactNode } from 'react';
import type { Pose } from './pose';

/** In milliseconds. Frames any closer together add heat and nothing else. */
export const MIN_FRAME_GAP = 100;

/** All that leaves the camera's thread about one frame. It holds no picture. */
export interface Sample {
  observation: Observation;
  /** When the frame was taken. */
  timeMs: number;
  /** Only where there is a gyroscope. */
  pose?: Pose;
}

export type CameraFailure = 'denied' | 'no_camera' | 'interrupted' | 'model_failed' | 'crashed';

/** In this order: permitted, loaded, then frames. It can stop at any point. */
export type FeedEvent =
  | { type: 'permitted' }
  | { type: 'loaded' }
  | ({ type: 'frame' } & Sample)
  | { type: 'stopped'; reason: CameraFailure };

/** The camera is on for as long as this is mounted. */
export interface LiveCameraProps {
  /** Must not change between renders, or the camera starts again. */
  report: (event: FeedEvent) => void;
  /** Laid exactly over the whole frame. */
  children: ReactNode;
}
