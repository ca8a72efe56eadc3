import { FITTED } from './fitted';
import { type Look, lookAt } from './looks';
import type { ModelName, ModelOutputs } from './models';
import { type LightProblem, type Overview, takeOverview } from './overview';
import { type Frame, packRgb, readWords, type Rect } from './pixels';
import { candidatesIn, marksOf, type Sighting, weigh } from './soft-count';

/** `rgb` fills its whole buffer. The outputs are read before the next run, so may be reused. */
export type RunModel = (model: ModelName, rgb: Uint8Array<ArrayBuffer>) => ModelOutputs;
export type RunModelAsync = (...input: Parameters<RunModel>) => Promise<ModelOutputs>;

export interface View extends Pick<Overview, 'thumbnail' | 'blank'> {
  problem: null;
  /** The frame's width over its height. */
  aspect: number;
  sightings: Sighting[];
  marks: Rect[];
}

/** All that is kept of a frame: plain data, which can cross from a worklet or a worker. */
export type Observation = View | { problem: LightProblem };

function inputFor(frame: Frame, look: Look, { gain }: Overview): Uint8Array<ArrayBuffer> {
  'worklet';
  return packRgb(readWords(frame, look.picture), look.input, gain, look.mirrored);
}

function viewOf(frame: Frame, look: Look, overview: Overview, outputs: ModelOutputs): Observation {
  'worklet';
  const candidates = candidatesIn(outputs, look);
  const marks = marksOf(candidates);
  if (overview.murky && marks.length === 0) return { problem: 'too_dark' };
  return {
    problem: null,
    aspect: frame.width / frame.height,
    thumbnail: overview.thumbnail,
    blank: overview.blank && marks.length === 0,
    sightings: weigh(candidates, FITTED),
    marks,
  };
}

/**
 * Looks for people in one frame, with at most one run of a model. `frameNumber` must rise by one
 * with each call, since successive frames are looked at in different ways.
 */
export function observeFrame(frame: Frame, frameNumber: number, run: RunModel): Observation {
  'worklet';
  const overview = takeOverview(frame);
  if (overview.problem) return { problem: overview.problem };
  const look = lookAt(frameNumber, frame);
  return viewOf(frame, look, overview, run(look.model, inputFor(frame, look, overview)));
}

/** `observeFrame` for a runtime that answers later. The frame is read before this returns. */
export async function observeFrameAsync(
  frame: Frame,
  frameNumber: number,
  run: RunModelAsync,
): Promise<Observation> {
  const overview = takeOverview(frame);
  if (overview.problem) return { problem: overview.problem };
  const look = lookAt(frameNumber, frame);
  return viewOf(frame, look, overview, await run(look.model, inputFor(frame, look, overview)));
}
