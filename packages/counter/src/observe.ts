import { detect } from './detections';
import { type Look, lookAt, type Zoom } from './looks';
import type { ModelName, ModelOutputs } from './models';
import { type LightProblem, type Overview, takeOverview } from './overview';
import { type Frame, packRgb, readExactly, type Rect } from './pixels';
import { DETECTION_LIMITS, weigh } from './soft-count';

/** `rgb` fills its whole buffer. The outputs are read before the next run, so may be reused. */
export type RunModel = (model: ModelName, rgb: Uint8Array<ArrayBuffer>) => ModelOutputs;
export type RunModelAsync = (...input: Parameters<RunModel>) => Promise<ModelOutputs>;

/** Where a share of the count was seen, in fractions of the frame. */
export interface Sighting {
  x: number;
  y: number;
  people: number;
}

export interface View {
  problem: null;
  /** The frame's width over its height. */
  aspect: number;
  thumbnail: number[];
  blank: boolean;
  zoom: Zoom;
  region: Rect;
  sightings: Sighting[];
  marks: Rect[];
}

/** All that is kept of a frame: plain data, which can cross from a worklet or a worker. */
export type Observation = View | { problem: LightProblem };

/** Weaker boxes count for a little, but can span whole groups, so they are not drawn. */
const MIN_MARK_LOGIT = -0.6;
/** In people. Lighter boxes add nothing that shows in a count. */
const MIN_SIGHTING = 0.005;

function inputFor(frame: Frame, look: Look, overview: Overview): Uint8Array<ArrayBuffer> {
  'worklet';
  return packRgb(readExactly(frame, look.crop, look.input), overview.gain, look.mirrored);
}

function inFrame({ x, y, width, height }: Rect, { region, mirrored }: Look): Rect {
  'worklet';
  const left = Math.max(0, mirrored ? 1 - x - width : x);
  const right = Math.min(1, mirrored ? 1 - x : x + width);
  const top = Math.max(0, y);
  return {
    x: region.x + left * region.width,
    y: region.y + top * region.height,
    width: (right - left) * region.width,
    height: (Math.min(1, y + height) - top) * region.height,
  };
}

function viewOf(frame: Frame, look: Look, overview: Overview, outputs: ModelOutputs): View {
  'worklet';
  const detections = detect(outputs, look.input, DETECTION_LIMITS);
  const weights = weigh(detections);
  const sightings: Sighting[] = [];
  const marks: Rect[] = [];
  detections.forEach((detection, i) => {
    const people = weights[i]!;
    if (people < MIN_SIGHTING) return;
    const box = inFrame(detection, look);
    sightings.push({ x: box.x + box.width / 2, y: box.y + box.height / 2, people });
    if (detection.logit >= MIN_MARK_LOGIT) marks.push(box);
  });
  const { thumbnail, blank } = overview;
  const { zoom, region } = look;
  const aspect = frame.width / frame.height;
  return { problem: null, aspect, thumbnail, blank, zoom, region, sightings, marks };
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
