import type { Size } from './pixels';

export const MODEL_NAMES = ['portrait', 'landscape'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

/**
 * A phone's runtime cannot resize an input, so each size is its own file. The shape of the frame
 * chooses between them.
 */
export const MODELS: Record<ModelName, Size & { file: string }> = {
  portrait: { width: 352, height: 480, file: 'people-portrait.tflite' },
  landscape: { width: 480, height: 352, file: 'people-landscape.tflite' },
};

/** What to ask of the camera. Anything from 640×480 up counts as well. */
export const CAMERA_RESOLUTION: Size = { width: 1280, height: 960 };

/** The model's two float32 outputs, in its own order: boxes, then logits. */
export type ModelOutputs = readonly ArrayBufferLike[];
